import type { Meal } from './entry';
import { sumBy } from '../lib';

type NutrientName = keyof Pick<Meal, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;

export type NutrientTotals = Record<NutrientName, number>;

/** Adds up `meals`. An unknown nutrient adds nothing. */
export function sumNutrients(
  meals: readonly Record<NutrientName, number | null>[],
): NutrientTotals {
  const sum = (name: NutrientName) => sumBy(meals, (meal) => meal[name] ?? 0);
  return { kcal: sum('kcal'), proteinG: sum('proteinG'), carbsG: sum('carbsG'), fatG: sum('fatG') };
}
