import { copyEntry, findUsualEntries } from './usualEntries';
import { buildMealEntry } from '../../../../dev/testing/entryBuilders';
import { BLANK_ITEM } from '../../foods/meals/mealItems';

const TODAY = '2027-01-08';

function buildMeals(name: string, time: string, localDates: string[]) {
  return localDates.map((localDate) =>
    buildMealEntry(
      { name },
      { localDate, occurredAt: new Date(`${localDate}T${time}`).toISOString() },
    ),
  );
}

test('lists the latest entry of the most frequent meal first', () => {
  const toast = buildMeals('Toast', '07:30', ['2027-01-07', '2027-01-06']);
  const oats = buildMeals('Oats', '08:10', ['2027-01-05', '2027-01-04', '2027-01-03']);

  expect(findUsualEntries([...toast, ...oats], TODAY, 8)).toEqual([oats[0], toast[0]]);
});

test.each([
  ['eaten once', '08:00', ['2027-01-07']],
  ['eaten at another hour', '19:00', ['2027-01-07', '2027-01-06']],
  ['already logged today', '08:00', [TODAY, '2027-01-07', '2027-01-06']],
  ['last eaten months ago', '08:00', ['2026-10-02', '2026-10-01']],
])('does not suggest a meal that was %s', (_description, time, localDates) => {
  expect(findUsualEntries(buildMeals('Oats', time, localDates), TODAY, 8)).toEqual([]);
});

test('a copied meal does not repeat an earlier correction', () => {
  const entry = buildMealEntry({ items: [{ ...BLANK_ITEM, kcal: 100, corrected: true }] });

  expect(copyEntry(entry)).toMatchObject({ meal: { items: [{ kcal: 100, corrected: false }] } });
});
