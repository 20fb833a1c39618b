import { calculatePlates, convertLoad } from './loads';

test.each([
  [102.5, 'kg', [20, 20, 1.25]],
  [185, 'lb', [45, 25]],
  [20, 'kg', []],
  [15, 'kg', null],
  [61, 'kg', null],
] as const)('loads each side for %d %s with %j', (load, unit, expected) => {
  expect(calculatePlates(load, unit)).toEqual(expected);
});

test('converts a load to one that the other unit’s plates can make', () => {
  expect(convertLoad(100, 'kg', 'lb')).toBe(220);
});
