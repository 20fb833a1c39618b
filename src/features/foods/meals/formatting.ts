import { buildGramPortion, GRAM_UNIT, type Portion } from './portions';
import type { Meal } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, joinDetails } from '../../../lib';

// Abbreviations, sizes and phrases such as "cup, sliced".
const INVARIANT_UNIT = /^(.{1,2}|tbsp|tsp|small|medium|large|whole|regular|.*\W.*)$/;

function pluralizeUnit(unit: string): string {
  if (INVARIANT_UNIT.test(unit) || /[^s]s$/.test(unit)) return unit;
  return /(ss|x|ch|sh|ato)$/.test(unit) ? `${unit}es` : `${unit.replace(/([^aeo])y$/, '$1ie')}s`;
}

export function formatPortion({ quantity, unit }: Portion): string {
  return `${formatNumber(quantity, 2)} ${quantity > 1 ? pluralizeUnit(unit) : unit}`;
}

/** Returns "2 slices, 56 g". */
export function formatWeighedPortion(portion: Portion): string {
  if (portion.unit === GRAM_UNIT || !portion.grams) return formatPortion(portion);
  const weight = buildGramPortion(Math.round(portion.grams) || portion.grams);
  return `${formatPortion(portion)}, ${formatPortion(weight)}`;
}

export function formatKcal(kcal: number): string {
  return t('foods.kcalValue', { value: formatNumber(kcal, 0) });
}

export function formatProtein(proteinG: number | null): string {
  return proteinG === null ? '' : t('foods.proteinValue', { value: formatNumber(proteinG, 0) });
}

export function describeMeal({ kcal, proteinG }: Meal): string {
  return joinDetails(formatKcal(kcal), formatProtein(proteinG));
}
