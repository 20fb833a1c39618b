import { BarcodeScannerScreen } from './scanner/BarcodeScannerScreen';
import { AddMealScreen } from './search/AddMealScreen';
import type { ScreenList } from '../../navigation/types';

export type FoodRoutes = {
  AddMeal: undefined;
  BarcodeScanner: { mode: 'typed' } | undefined;
};

export const foodScreens = {
  AddMeal: { component: AddMealScreen, options: { animation: 'slide_from_bottom' } },
  BarcodeScanner: {
    component: BarcodeScannerScreen,
    options: { animation: 'slide_from_bottom' },
    path: 'scan',
  },
} satisfies ScreenList<FoodRoutes>;
