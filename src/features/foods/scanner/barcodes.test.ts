import { hasInvalidCheckDigit } from './barcodes';

test.each([
  ['an EAN-13', '3017620422003'],
  ['an EAN-8', '20891091'],
  ['a UPC-A with spaces', '0 49000 02891 1'],
  ['a UPC-E that ends its maker code in 100', '04252614'],
  ['a UPC-E with a three-digit maker code', '01234531'],
  ['a UPC-E with a one-digit product code', '01234565'],
  ['a code that is still being typed', '30176'],
])('gives no check digit warning for %s', (_description, barcode) => {
  expect(hasInvalidCheckDigit(barcode)).toBe(false);
});

test('warns about a barcode with one wrong digit', () => {
  expect(hasInvalidCheckDigit('3017620422004')).toBe(true);
});
