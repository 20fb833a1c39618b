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

/** Returns the household portions of `food`, without the nominal grams of an unweighed one. */
export function listPortions(food: Food): Portion[] {
  return food.portions.map((portion) => (food.isWeighed ? portion : { ...portion, grams: null }));
}

/** Returns one serving of `food`, or 100 g if its serving size is unknown. */
export function getUsualPortion(food: Food): Portion {
  return listPortions(food)[0] ?? REFERENCE_PORTION;
}

/** Returns the amount that the `kcal100` and other per-100 g figures of `food` describe. */
export function getReferencePortion(food: Food): Portion {
  return food.isWeighed ? REFERENCE_PORTION : getUsualPortion(food);
}

/** Returns `portion` in grams, or unchanged if it has no weight. */
export function convertToGrams(portion: Portion): Portion {
  return portion.grams ? buildGramPortion(portion.grams) : portion;
}

export function getItemPortion({ quantity, unit, grams }: MealItem): Portion {
  if (!quantity && grams) return buildGramPortion(grams);
  return { quantity: quantity || 1, unit: unit || SERVING_UNIT, grams: grams || null };
}

export function resizePortion(portion: Portion, quantity: number): Portion {
  const grams = portion.grams && (portion.grams * quantity) / portion.quantity;
  return { ...portion, quantity, grams };
}
