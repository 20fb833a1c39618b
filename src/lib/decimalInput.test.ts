import { formatDecimalInput, parseDecimal } from './decimalInput';

test.each([
  ['65.5', 65.5],
  ['65,5', 65.5],
  [' 80 ', 80],
  [',5', 0.5],
  ['80.', 80],
  ['0,125', 0.125],
  ['1,200', 1200],
  ['1 200', 1200],
  ['12,345.6', 12345.6],
  ['−3', -3],
  ['８０', 80],
])('parses %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['1,200', 1.2],
  ['1.200', 1200],
  ['65.5', 65.5],
])('parses %p as %p where the comma is the decimal separator', (text, expected) => {
  expect(parseDecimal(text, ',')).toBe(expected);
});

test.each(['', ' ', '.', 'abc', '1e3', '1.2.3', '0x10', 'Infinity'])('rejects %p', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('formats a field’s text without grouping', () => {
  expect(formatDecimalInput(12345.678)).toBe('12345.68');
});
