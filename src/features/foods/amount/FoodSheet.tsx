import { useState } from 'react';

import { AmountPicker } from './AmountPicker';
import { NutrientRow } from './NutrientRow';
import { SourceCredit } from './SourceCredit';
import type { Food } from '../../../api';
import { Button, Card, Row, Sheet } from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, joinDetails } from '../../../lib';
import { buildFoodItem } from '../meals/mealItems';
import { type Portion, REFERENCE_PORTION } from '../meals/portions';

interface FoodSheetProps {
  food: Food;
  initialPortion: Portion;
  action: 'add' | 'log';
  onSubmit: (item: MealItem) => void;
  onEdit?: (item: MealItem) => void;
  onClose: () => void;
}

/** Shows a food per 100 g and asks how much of it was eaten. */
export function FoodSheet({
  food,
  initialPortion,
  action,
  onSubmit,
  onEdit,
  onClose,
}: FoodSheetProps) {
  const [portion, setPortion] = useState(initialPortion);
  const item = buildFoodItem(food, portion);
  const referenceSource = food.barcode ? 'product' : 'food';

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={food.name}
      subtitle={joinDetails(food.brand, t('foods.amount.per100'))}
      footer={
        <Row>
          {onEdit && (
            <Button variant="secondary" label={t('common.edit')} onPress={() => onEdit(item)} />
          )}
          <Button
            fill
            label={t(`foods.amount.${action}`, { value: formatNumber(item.kcal ?? 0, 0) })}
            onPress={() => onSubmit(item)}
          />
        </Row>
      }
    >
      <Card>
        <NutrientRow nutrients={buildFoodItem(food, REFERENCE_PORTION)} />
      </Card>
      <AmountPicker value={portion} onChange={setPortion} portions={food.portions} />
      <SourceCredit source={food.dataSource === 'user' ? 'user' : referenceSource} />
    </Sheet>
  );
}
