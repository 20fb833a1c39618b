import { parseFigures } from './figureForm';
import type { Food } from '../../../api';
import type { MealItem } from '../../../entries';
import { normalizeSearchText } from '../../../lib';
import { buildFoodItem, type Figures, NUTRIENT_NAMES } from '../meals/mealItems';
import {
  getItemPortion,
  getReferencePortion,
  listPortions,
  resizePortion,
} from '../meals/portions';

export type ItemValues = Figures<string> & { name: string };

/** Returns `item` with typed `values`. The server remembers an item whose nutrients were changed. */
export function applyItemValues(item: MealItem, values: ItemValues): MealItem {
  const figures = parseFigures(values, item);
  const isCorrected = NUTRIENT_NAMES.some((name) => figures[name] !== item[name]);
  const flags = isCorrected && { corrected: true, estimated: false };
  return { ...item, ...figures, ...flags, name: values.name.trim() };
}

/** Returns `food` in the place of `item`, in the same amount where `food` has that unit. */
export function replaceItemFood(item: MealItem, food: Food): MealItem {
  const { quantity, unit } = getItemPortion(item);
  const portions = [...listPortions(food), getReferencePortion(food)];
  const portion = portions.find((other) => other.unit === unit);
  const replacement = buildFoodItem(food, portion && resizePortion(portion, quantity));

  // "Milk" can come to mean oat milk, but a meal of tofu must not change what "chicken" means.
  const isSameKind = normalizeSearchText(food.name).includes(normalizeSearchText(item.phrase));
  const isCorrection = item.phrase !== '' && (item.kcal === null || isSameKind);
  return isCorrection ? { ...replacement, phrase: item.phrase, corrected: true } : replacement;
}
