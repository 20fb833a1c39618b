import { useState } from 'react';

import { AmountPicker } from './AmountPicker';
import { NutrientRow } from './NutrientRow';
import { SourceCredit } from './SourceCredit';
import type { Food } from '../../../api';
import { Button, Card, Row, Sheet } from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, joinDetails } from '../../../lib';
import { formatPortion } from '../meals/formatting';
import { buildFoodItem } from '../meals/mealItems';
import { getReferencePortion, listPortions, type Portion } from '../meals/portions';

interface FoodSheetProps {
  food: Food;
  initialPortion: Portion;
  action: 'add' | 'log';
  onSubmit: (item: MealItem) => void;
  onEdit?: (item: MealItem) => void;
  onClose: () => void;
}

/** Shows a food's nutrients and asks how much of it was eaten. */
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
  const referencePortion = getReferencePortion(food);
  const referenceSource = food.barcode ? 'product' : 'food';

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={food.name}
      subtitle={joinDetails(
        food.brand,
        t('foods.amount.perPortion', { portion: formatPortion(referencePortion) }),
      )}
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
        <NutrientRow nutrients={buildFoodItem(food, referencePortion)} />
      </Card>
      <AmountPicker value={portion} onChange={setPortion} portions={listPortions(food)} />
      <SourceCredit source={food.dataSource === 'user' ? 'user' : referenceSource} />
    </Sheet>
  );
}
