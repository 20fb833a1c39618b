import { formatNumber, roundTo } from './numbers';

const PLAIN_DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DECIMAL = {
  ',': /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  '.': /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

function getDecimalSeparator(): '.' | ',' {
  return formatNumber(0.5).includes(',') ? ',' : '.';
}

/**
 * Parses the text of a numeric field, or returns null when it is empty or not a number.
 * Both "." and "," are accepted as the decimal separator. The one that is not `decimalSeparator`
 * is a thousands separator where it has that shape: "1,200" is 1200 in English, "65,5" is 65.5.
 */
export function parseDecimal(
  text: string,
  decimalSeparator = getDecimalSeparator(),
): number | null {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const compactText = text.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
  const ungroupedText = GROUPED_DECIMAL[groupSeparator].test(compactText)
    ? compactText.replaceAll(groupSeparator, '')
    : compactText;
  return PLAIN_DECIMAL.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : null;
}

/** Formats `value` as the text of a numeric field: no grouping, and empty for null. */
export function formatDecimalInput(value: number | null | undefined, fractionDigits = 2): string {
  if (value === null || value === undefined) return '';
  return String(roundTo(value, fractionDigits)).replace('.', getDecimalSeparator());
}
