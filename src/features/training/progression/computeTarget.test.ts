import { computeTarget, type Prescription } from './computeTarget';

const PRESCRIPTION: Prescription = {
  setCount: 3,
  amount: 5,
  measure: 'reps',
  load: null,
  loadKind: 'barbell',
  unit: 'kg',
  prescribedAtMs: 0,
};

/** A load, then the amount of each set. */
type Session = number[];

function getTarget(sessions: Session[], changes: Partial<Prescription> = {}) {
  const history = sessions.map(([load = 0, ...amounts], index) => ({
    occurredAtMs: index,
    sets: amounts.map((amount) => ({ load, amount })),
  }));
  return computeTarget({ ...PRESCRIPTION, ...changes }, history);
}

const MADE = [100, 5, 5, 5];
const MISSED = [100, 5, 5, 4];
const SINGLE_SET = [100, 5];
const MISSED_LIGHTER = [90, 5, 5, 4];
const SETS_OF_TEN = [75, 10, 10, 10];

test.each([
  ['starts with the empty bar', [], 20, 'first'],
  ['adds the smallest step when every rep was made', [MADE], 102.5, 'progressed'],
  ['holds after a missed rep', [MISSED], 100, 'missed'],
  ['holds after two failed sessions', [MISSED, MISSED], 100, 'missed'],
  ['drops 10% after three failed sessions', [MISSED, MISSED, MISSED], 90, 'deloaded'],
  ['counts failures anew after a drop', [MISSED, MISSED, MISSED, MISSED_LIGHTER], 90, 'missed'],
  ['does not count fewer sets as failure', [SINGLE_SET, SINGLE_SET, SINGLE_SET], 100, 'incomplete'],
  ['ignores a session in another rep range', [MADE, SETS_OF_TEN], 102.5, 'progressed'],
  ['estimates from another rep range when it has no other', [SETS_OF_TEN], 85, 'estimated'],
])('%s', (_title, sessions, load, reason) => {
  expect(getTarget(sessions)).toMatchObject({ load, amount: 5, reason });
});

test.each([
  ['barbell', 'lb', 225, 230],
  ['dumbbell', 'kg', 24, 26],
  ['dumbbell', 'kg', 22.5, 25],
  ['kettlebell', 'kg', 16, 20],
  ['assisted', 'kg', 20, 17.5],
] as const)('moves a %s load in %s from %d to %d', (loadKind, unit, load, expected) => {
  expect(getTarget([[load, 5, 5, 5]], { loadKind, unit }).load).toBe(expected);
});

test('prefers a load that was set after the last session', () => {
  expect(getTarget([MADE], { load: 80, prescribedAtMs: 1 }).load).toBe(80);
});

test('progresses a planned load that was far too light', () => {
  expect(getTarget([SETS_OF_TEN], { load: 75 }).load).toBe(77.5);
});

test('adds a rep to an exercise with no load', () => {
  expect(getTarget([[0, 5, 5, 5]], { loadKind: 'bodyweight' })).toMatchObject({
    amount: 6,
    load: 0,
  });
});

test('holds raised reps that were then missed', () => {
  const target = getTarget(
    [
      [0, 5, 5, 5],
      [0, 6, 6, 5],
    ],
    { loadKind: 'bodyweight' },
  );

  expect(target).toMatchObject({ amount: 6, reason: 'missed' });
});

test('adds five seconds to a hold', () => {
  const prescription = { loadKind: 'bodyweight', measure: 'seconds', amount: 30 } as const;

  expect(getTarget([[0, 30, 30, 30]], prescription).amount).toBe(35);
});
