import type { ReactNode } from 'react';

import type { Food } from '../../../api';
import { Badge, ListRow } from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { joinDetails } from '../../../lib';
import { formatKcal, formatPortion, formatWeighedPortion } from '../meals/formatting';
import { buildFoodItem } from '../meals/mealItems';
import { getItemPortion, SERVING_UNIT } from '../meals/portions';

interface FoodRowProps {
  food: Food;
  /** The chosen amount of `food`. The usual portion is shown without it. */
  item?: MealItem;
  control?: ReactNode;
  onPress: () => void;
}

export function FoodRow({ food, item, control, onPress }: FoodRowProps) {
  const shownItem = item ?? buildFoodItem(food);
  const portion = getItemPortion(shownItem);
  const formatAmount = portion.unit === SERVING_UNIT ? formatWeighedPortion : formatPortion;
  return (
    <ListRow
      title={food.name}
      titleAccessory={
        food.dataSource === 'user' && <Badge size="small" label={t('foods.search.ownFood')} />
      }
      subtitle={joinDetails(food.brand, formatAmount(portion), formatKcal(shownItem.kcal ?? 0))}
      control={control}
      hasChevron={!control}
      onPress={onPress}
    />
  );
}
