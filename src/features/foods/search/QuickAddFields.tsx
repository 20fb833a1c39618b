import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField, SummaryCard, Text } from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { NutrientRow } from '../amount/NutrientRow';
import { FigureFields } from '../editor/FigureFields';
import { figuresSchema, formatFigures, parseFigures } from '../editor/figureForm';
import { applyItemValues, type ItemValues } from '../editor/itemEdits';
import { BLANK_ITEM } from '../meals/mealItems';
import { MAX_NAME_LENGTH } from '../meals/meals';

const quickAddSchema = figuresSchema.extend({ name: z.string().trim() });

export function useQuickAddForm(): UseFormReturn<ItemValues> {
  return useForm({
    resolver: zodResolver(quickAddSchema),
    defaultValues: { ...formatFigures(BLANK_ITEM), name: '' },
  });
}

/** Only an item with a name is remembered as one of the user's own foods. */
export function buildQuickAddItem(values: ItemValues): MealItem {
  const item = applyItemValues(BLANK_ITEM, values);
  return item.name ? item : { ...item, name: t('foods.quickAdd.defaultName'), corrected: false };
}

export function QuickAddFields({ form }: { form: UseFormReturn<ItemValues> }) {
  const figures = useWatch({
    control: form.control,
    compute: (values) => parseFigures(values, BLANK_ITEM),
  });
  return (
    <FormProvider {...form}>
      <SummaryCard>
        <NutrientRow nutrients={figures} />
      </SummaryCard>
      <FigureFields />
      <FormTextField
        control={form.control}
        name="name"
        label={t('foods.form.name')}
        placeholder={t('foods.quickAdd.defaultName')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <Text variant="caption" color="textSecondary">
        {t('foods.quickAdd.hint')}
      </Text>
    </FormProvider>
  );
}
