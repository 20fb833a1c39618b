export { NutrientRow } from './amount/NutrientRow';
export { MealFields } from './editor/MealFields';
export { applyMealValues, buildMealValues, mealSchema } from './editor/mealForm';
export { copyMeal } from './meals/meals';
export { RecentMealList } from './meals/RecentMealList';
export { type FoodRoutes, foodScreens } from './routes';
export { startFoodListeners } from './scanner/barcodeLookups';
export { QueuedBarcodeList } from './scanner/QueuedBarcodeList';
