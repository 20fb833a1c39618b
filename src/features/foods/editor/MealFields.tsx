import { FormProvider, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { FigureFields } from './FigureFields';
import { applyMealValues, buildMealValues, type MealValues } from './mealForm';
import { MealItemList } from './MealItemList';
import { Banner, FormTextField, SegmentedControl } from '../../../components';
import type { Meal, MealItem } from '../../../entries';
import { t } from '../../../i18n';
import { buildMeal, buildMealName, copyMealItems, MAX_NAME_LENGTH } from '../meals/meals';
import { BarcodeField } from '../scanner/BarcodeField';
import { hasInvalidCheckDigit } from '../scanner/barcodes';

interface MealFieldsProps {
  form: UseFormReturn<MealValues>;
  /** The meal from which the form's default values were built. */
  meal: Meal;
}

function SingleFoodFields({ form, meal }: MealFieldsProps) {
  const [basis, barcode] = useWatch({ control: form.control, name: ['basis', 'barcode'] });
  const hasLabel = meal.barcode !== null;
  return (
    <FormProvider {...form}>
      {hasLabel && <BarcodeField />}
      {hasInvalidCheckDigit(barcode) && <Banner title={t('foods.barcode.checkDigitWarning')} />}
      {hasLabel && (
        <SegmentedControl
          accessibilityLabel={t('foods.form.basis')}
          options={[
            { value: 'amount', label: t('foods.form.perAmount') },
            { value: 'per100', label: t('foods.amount.per100') },
          ]}
          value={basis}
          onChange={(value) => form.setValue('basis', value, { shouldDirty: true })}
        />
      )}
      <FigureFields />
    </FormProvider>
  );
}

export function MealFields({ form, meal }: MealFieldsProps) {
  const items = useWatch({ control: form.control, name: 'items' });
  const { errors } = useFormState({ control: form.control });
  const isUnknownProduct = meal.barcode !== null && meal.name === '' && items.length === 0;

  function handleItemsChange(changedItems: MealItem[]) {
    if (items.length === 0 && changedItems.length === 0) return;
    const current = applyMealValues(meal, form.getValues());
    // Figures that were typed for the whole meal become its first item.
    const typedMeal = { ...current, name: current.name || t('foods.quickAdd.defaultName') };
    const typedItems = items.length === 0 && current.kcal > 0 ? copyMealItems(typedMeal) : [];
    const isDefaultName = current.name.toLowerCase() === buildMealName(items).toLowerCase();
    const changed = buildMeal(
      [...typedItems, ...changedItems],
      isDefaultName ? undefined : current.name,
    );
    form.reset(buildMealValues(changed), { keepDefaultValues: true });
  }

  return (
    <>
      {isUnknownProduct && (
        <Banner
          tone="neutral"
          icon="barcode-outline"
          title={t('foods.barcode.unknownTitle')}
          message={t('foods.barcode.unknownMessage')}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('foods.form.name')}
        placeholder={buildMealName(items) || t('foods.search.startTitle')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {items.length === 0 && <SingleFoodFields form={form} meal={meal} />}
      {errors.items && <Banner tone="danger" title={t('foods.editor.nothingCounted')} />}
      <MealItemList items={items} onChange={handleItemsChange} />
    </>
  );
}
