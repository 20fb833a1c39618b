import { findWorkoutWarning } from './workoutWarning';
import { buildWorkoutEntry } from '../../../../../dev/testing/entryBuilders';

function buildHistory(sessionCount: number) {
  return Array.from({ length: sessionCount }, (_, index) =>
    buildWorkoutEntry([{ load: 100 }], { daysAgo: index + 1 }),
  );
}

test.each([
  { set: { reps: 100 }, sessionCount: 0, expected: false },
  { set: { reps: 101 }, sessionCount: 0, expected: true },
  { set: { load: 1000 }, sessionCount: 0, expected: false },
  { set: { load: 1001 }, sessionCount: 0, expected: true },
  { set: { load: 200 }, sessionCount: 3, expected: false },
  { set: { load: 201 }, sessionCount: 3, expected: true },
  { set: { load: 201 }, sessionCount: 2, expected: false },
  { set: { load: 315, loadUnit: 'lb' }, sessionCount: 3, expected: false },
])(
  '$set after $sessionCount sessions needs confirmation: $expected',
  ({ set, sessionCount, expected }) => {
    const warning = findWorkoutWarning(buildWorkoutEntry([set]), buildHistory(sessionCount));

    expect(warning !== undefined).toBe(expected);
  },
);

test('offers the load with its missed decimal point', () => {
  const warning = findWorkoutWarning(buildWorkoutEntry([{ load: 1025 }]), buildHistory(3));

  expect(warning?.correction?.entry.sets).toMatchObject([{ load: 102.5 }]);
});

test('does not ask again about a saved set', () => {
  const entry = buildWorkoutEntry([{ reps: 150 }]);

  expect(findWorkoutWarning({ ...entry, note: 'Edited' }, [entry])).toBeUndefined();
});
