import { getLanguageTag } from './locale';

const numberFormats = new Map<number, Intl.NumberFormat>();

export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Formats `value` for display, with the locale's separators and no trailing zeros. */
export function formatNumber(value: number, maximumFractionDigits = 1): string {
  // Constructing an Intl formatter is slow on Hermes, so each is reused.
  const numberFormat =
    numberFormats.get(maximumFractionDigits) ??
    new Intl.NumberFormat(getLanguageTag(), { maximumFractionDigits });
  numberFormats.set(maximumFractionDigits, numberFormat);
  // Adding 0 turns a negative zero, which would display as "-0", into 0.
  return numberFormat.format(roundTo(value, maximumFractionDigits) + 0);
}

/** Formats a change with its sign: "+2.5", "−0.4" or "0". */
export function formatSignedNumber(value: number, maximumFractionDigits = 1): string {
  const rounded = roundTo(value, maximumFractionDigits);
  const magnitude = formatNumber(Math.abs(rounded), maximumFractionDigits);
  if (rounded === 0) return magnitude;
  return `${rounded > 0 ? '+' : '−'}${magnitude}`;
}

/** Formats `value` with its `unit`, which can be empty: "81.4 kg". */
export function formatQuantity(value: number, unit: string, maximumFractionDigits = 1): string {
  return `${formatNumber(value, maximumFractionDigits)} ${unit}`.trim();
}
