import { listTrackedItems } from './trackedItems';
import { buildCustomEntry, buildHabitEntry } from '../../../../dev/testing/entryBuilders';

const TODAY = '2026-03-10';

function buildMood(value: number, localDate = TODAY) {
  return buildCustomEntry({ metricKey: 'mood', value }, { localDate });
}

test.each([
  ['sum', 10],
  ['avg', 5],
  ['last', 6],
] as const)('applies the %s aggregation to today’s values', (aggregation, value) => {
  const entries = [buildMood(6), buildMood(4), buildMood(9, '2026-03-09')];
  const metrics = [{ key: 'mood', label: 'Mood', unit: '', aggregation }];

  expect(listTrackedItems(entries, metrics, TODAY)).toMatchObject([
    { isLoggedToday: true, entry: { measurement: { value } } },
  ]);
});

test('marks a habit last done yesterday as not logged today', () => {
  const entries = [buildHabitEntry({}, { localDate: '2026-03-09' })];

  expect(listTrackedItems(entries, [], TODAY)).toMatchObject([{ isLoggedToday: false }]);
});
