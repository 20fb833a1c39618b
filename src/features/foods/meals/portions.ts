import type { Food, FoodPortion } from '../../../api';
import type { MealItem } from '../../../entries';

/** An amount of food. `grams` is the weight of all of it, or null if it was never weighed. */
export interface Portion {
  quantity: number;
  unit: string;
  grams: number | null;
}

export const GRAM_UNIT = 'g';
export const SERVING_UNIT = 'serving';
export const REFERENCE_PORTION = buildGramPortion(100);

export function buildGramPortion(grams: number): FoodPortion {
  return { quantity: grams, unit: GRAM_UNIT, grams };
}

/** Returns one serving of `food`, or 100 g if its serving size is unknown. */
export function getUsualPortion(food: Food): FoodPortion {
  return food.portions[0] ?? REFERENCE_PORTION;
}

export function getItemPortion({ quantity, unit, grams }: MealItem): Portion {
  if (!quantity && grams) return buildGramPortion(grams);
  return { quantity: quantity || 1, unit: unit || SERVING_UNIT, grams: grams || null };
}

export function resizePortion(portion: Portion, quantity: number): Portion {
  const grams = portion.grams && (portion.grams * quantity) / portion.quantity;
  return { ...portion, quantity, grams };
}
