import { formatFigures } from './figureForm';
import { applyItemValues, replaceItemFood } from './itemEdits';
import { WHITE_RICE } from '../../../../dev/testing/handlers/foods';
import { BLANK_ITEM } from '../meals/mealItems';

const ITEM = { ...BLANK_ITEM, name: 'Rice', phrase: 'rice', kcal: 203.82, estimated: true };

test('keeps an item as it is when no field was changed', () => {
  expect(applyItemValues(ITEM, { ...formatFigures(ITEM), name: 'Rice' })).toEqual(ITEM);
});

test('marks an item with typed calories as corrected and exact', () => {
  const item = applyItemValues(ITEM, { ...formatFigures(ITEM), name: 'Rice', kcal: '250' });

  expect(item).toMatchObject({ kcal: 250, corrected: true, estimated: false });
});

test('keeps the amount when the food is changed', () => {
  const item = replaceItemFood({ ...ITEM, quantity: 2, unit: 'bowl' }, WHITE_RICE);

  expect(item).toMatchObject({ quantity: 2, unit: 'bowl', grams: 400, kcal: 520 });
});

test.each([
  ['a kind of the same food', ITEM, true],
  ['an unknown food', { ...ITEM, phrase: 'gohan', kcal: null }, true],
  ['another food', { ...ITEM, phrase: 'pasta' }, false],
])('decides whether to remember a replacement for %s', (_description, item, isRemembered) => {
  expect(replaceItemFood(item, WHITE_RICE).corrected).toBe(isRemembered);
});
