import { z } from 'zod';

import { t } from '../../../i18n';

const BARCODE_PATTERN = /^\d{8,14}$/;

/** Removes the spaces and hyphens that packs print between groups of digits. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '');
}

export const barcodeSchema = z
  .string()
  .refine((text) => BARCODE_PATTERN.test(extractDigits(text)), {
    error: () => t('foods.barcode.invalid'),
  });

function hasValidGtinChecksum(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Returns the UPC-A that the eight-digit `code` abbreviates. Its seventh digit places the zeros. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  if (mode <= 2) return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${code[7]}`;
  if (mode <= 4) return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${code[7]}`;
  return `${code.slice(0, 6)}0000${code.slice(6)}`;
}

/** Tests whether `text` has a barcode's length but fails its check digit. */
export function hasInvalidCheckDigit(text: string): boolean {
  const digits = extractDigits(text);
  const candidates = /^[01]\d{7}$/.test(digits) ? [digits, expandUpcE(digits)] : [digits];
  return BARCODE_PATTERN.test(digits) && !candidates.some(hasValidGtinChecksum);
}
