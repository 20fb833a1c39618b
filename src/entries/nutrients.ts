import type { Entry, Meal } from './entry';
import { sumBy } from '../lib';

export type NutrientName = keyof Pick<Meal, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

export type NutrientTotals = Record<NutrientName, number>;

export const MACRO_NAMES = ['proteinG', 'carbsG', 'fatG'] as const;

/** Adds up `meals`. An unknown nutrient adds nothing. */
export function sumNutrients(
  meals: readonly Record<NutrientName, number | null>[],
): NutrientTotals {
  const sum = (name: NutrientName) => sumBy(meals, (meal) => meal[name] ?? 0);
  return { kcal: sum('kcal'), proteinG: sum('proteinG'), carbsG: sum('carbsG'), fatG: sum('fatG') };
}

export function sumEntryNutrients(entries: readonly Entry[]): NutrientTotals {
  return sumNutrients(entries.flatMap((entry) => (entry.kind === 'meal' ? entry.meal : [])));
}
