import { formatByteCount, formatPrice } from './formatting';

test.each([
  [0, '0 MB'],
  [20_000, '1 MB'],
  [38_000_000, '38 MB'],
  [1_500_000_000, '1.5 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test('rounds a discounted price down', () => {
  expect(formatPrice({ amount: 9.99, currency: 'GBP' }, 50)).toBe('£4.99');
});
