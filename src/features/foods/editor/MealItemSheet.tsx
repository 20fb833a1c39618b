import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';

import { FigureFields } from './FigureFields';
import { figuresSchema, formatFigures, nameSchema } from './figureForm';
import { applyItemValues, type ItemValues } from './itemEdits';
import { useSearchFoodsQuery } from '../../../api';
import {
  Button,
  FormTextField,
  Row,
  Sheet,
  TextButton,
  useGuardedClose,
} from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { AmountPicker } from '../amount/AmountPicker';
import { resizeItem } from '../meals/mealItems';
import { MAX_NAME_LENGTH } from '../meals/meals';
import { getItemPortion, listPortions, type Portion } from '../meals/portions';
import { MAX_QUERY_LENGTH } from '../search/useFoodSearch';

const itemSchema = figuresSchema.extend({ name: nameSchema });

interface MealItemSheetProps {
  initialItem: MealItem;
  onSubmit: (item: MealItem) => void;
  onChangeFood: () => void;
  onRemove: () => void;
  onClose: () => void;
}

function buildItemValues(item: MealItem): ItemValues {
  return { ...formatFigures(item), name: item.name };
}

/** Returns the item's own portion and, when online, the other household portions of its food. */
function useItemPortions(item: MealItem): Portion[] {
  const { data } = useSearchFoodsQuery(
    { q: item.name.slice(0, MAX_QUERY_LENGTH) },
    { skip: !item.foodId || !item.grams },
  );
  const food = data?.results.find(({ id }) => id === item.foodId);
  return [getItemPortion(item), ...(food ? listPortions(food) : [])];
}

export function MealItemSheet({
  initialItem,
  onSubmit,
  onChangeFood,
  onRemove,
  onClose,
}: MealItemSheetProps) {
  const portions = useItemPortions(initialItem);
  const [item, setItem] = useState(initialItem);
  const form = useForm({ resolver: zodResolver(itemSchema), values: buildItemValues(item) });
  const { isDirty } = useFormState({ control: form.control });
  const hasNutrients = initialItem.kcal !== null;

  function handlePortionChange(portion: Portion) {
    setItem(resizeItem(applyItemValues(item, form.getValues()), portion));
  }

  const handleClose = useGuardedClose(isDirty || item !== initialItem, onClose);

  return (
    <Sheet
      isVisible
      onClose={handleClose}
      title={initialItem.name || t('foods.editor.newFood')}
      footer={
        <Button
          label={t('common.done')}
          onPress={form.handleSubmit((values) => onSubmit(applyItemValues(item, values)))}
        />
      }
    >
      {hasNutrients ? (
        <AmountPicker
          value={getItemPortion(item)}
          onChange={handlePortionChange}
          portions={portions}
        />
      ) : (
        <FormTextField
          control={form.control}
          name="name"
          label={t('foods.editor.foodName')}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      <FormProvider {...form}>
        <FigureFields hasWeightField={!hasNutrients} />
      </FormProvider>
      <Row justify="space-between">
        <TextButton icon="search" label={t('foods.editor.changeFood')} onPress={onChangeFood} />
        <TextButton
          icon="trash-outline"
          color="danger"
          label={t('foods.editor.remove')}
          onPress={onRemove}
        />
      </Row>
    </Sheet>
  );
}
