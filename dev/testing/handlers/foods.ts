import type { HttpHandler } from 'msw';

import type { Food, FoodPage } from '../../../src/api';
import { buildErrorResponse, buildPage, handleRoute } from '../http';

export const OAT_BAR_BARCODE = '5000000000017';

const OAT_BAR: Food = {
  id: `product-${OAT_BAR_BARCODE}`,
  barcode: OAT_BAR_BARCODE,
  name: 'Oat bar',
  brand: '',
  dataSource: 'off',
  servingG: 40,
  isWeighed: true,
  kcal100: 410,
  protein100: 8,
  carbs100: 62,
  fat100: 14,
  portions: [{ quantity: 1, unit: 'serving', grams: 40 }],
};

export const WHITE_RICE: Food = {
  id: 'common-white-rice',
  barcode: null,
  name: 'White rice',
  brand: '',
  dataSource: 'usda',
  servingG: 150,
  isWeighed: true,
  kcal100: 130,
  protein100: 3,
  carbs100: 28,
  fat100: 0,
  portions: [
    { quantity: 1, unit: 'cup', grams: 150 },
    { quantity: 1, unit: 'bowl', grams: 200 },
  ],
};

const FOODS = [WHITE_RICE, OAT_BAR];

export function createFoodHandlers(): HttpHandler[] {
  return [
    handleRoute<FoodPage>('get', '/foods', ({ query }) => {
      const text = query.get('q')?.toLowerCase() ?? '';
      return buildPage(FOODS.filter(({ name }) => name.toLowerCase().includes(text)));
    }),
    handleRoute<Food>(
      'get',
      '/foods/:barcode',
      ({ params }) =>
        FOODS.find(({ barcode }) => barcode === params.barcode) ??
        buildErrorResponse(404, 'not_found'),
    ),
  ];
}
