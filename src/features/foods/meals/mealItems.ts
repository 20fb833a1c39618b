import { getItemPortion, getReferencePortion, getUsualPortion, type Portion } from './portions';
import type { Food } from '../../../api';
import { MACRO_NAMES, type MealItem, type NutrientName } from '../../../entries';

export const NUTRIENT_NAMES = ['kcal', ...MACRO_NAMES] as const;

export type FigureName = NutrientName | 'grams';
export type Figures<Value = number | null> = Record<FigureName, Value>;

export const BLANK_ITEM: MealItem = {
  ...mapFigures(() => null),
  name: '',
  quantity: null,
  unit: '',
  foodId: null,
  barcode: null,
  phrase: '',
  estimated: false,
  corrected: false,
};

export function mapFigures<Value>(getValue: (name: FigureName) => Value): Figures<Value> {
  return {
    grams: getValue('grams'),
    kcal: getValue('kcal'),
    proteinG: getValue('proteinG'),
    carbsG: getValue('carbsG'),
    fatG: getValue('fatG'),
  };
}

export function scaleFigures(figures: Figures, factor: number): Figures {
  return mapFigures((name) => figures[name] && figures[name] * factor);
}

/** Returns `item` at another amount. Nothing is rounded, so repeated changes do not drift. */
export function resizeItem(item: MealItem, portion: Portion): MealItem {
  const { grams, quantity } = getItemPortion(item);
  const factor = grams && portion.grams ? portion.grams / grams : portion.quantity / quantity;
  return { ...item, ...scaleFigures(item, factor), ...portion };
}

export function buildFoodItem(food: Food, portion: Portion = getUsualPortion(food)): MealItem {
  const referenceItem: MealItem = {
    ...BLANK_ITEM,
    ...getReferencePortion(food),
    name: food.name,
    foodId: food.id,
    barcode: food.barcode,
    kcal: food.kcal100,
    proteinG: food.protein100,
    carbsG: food.carbs100,
    fatG: food.fat100,
    // Only a label or the user's own figures are exact.
    estimated: !food.barcode && food.dataSource !== 'user',
  };
  return resizeItem(referenceItem, portion);
}
