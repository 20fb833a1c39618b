import { formatWeighedPortion } from './formatting';

test.each([
  [1, 'cup', 158, '1 cup, 158 g'],
  [2, 'slice', 56, '2 slices, 56 g'],
  [2, 'glass', 500, '2 glasses, 500 g'],
  [3, 'patty', null, '3 patties'],
  [2, 'tbsp', 32, '2 tbsp, 32 g'],
  [50, 'g', 50, '50 g'],
])('formats %d %s weighing %s as "%s"', (quantity, unit, grams, expected) => {
  expect(formatWeighedPortion({ quantity, unit, grams })).toBe(expected);
});
