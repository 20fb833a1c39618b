import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Badge } from '../../../../components';
import type { MealEntry } from '../../../../entries';
import { t } from '../../../../i18n';
import {
  applyMealValues,
  buildMealValues,
  MealFields,
  mealSchema,
  NutrientRow,
} from '../../../foods';
import type { EditorProps } from '../editorProps';
import { EntryForm } from '../EntryForm';
import { EntrySummaryCard } from '../EntrySummaryCard';

export function MealEditor(props: EditorProps<MealEntry>) {
  const { meal } = props.entry;
  const form = useForm({ resolver: zodResolver(mealSchema), defaultValues: buildMealValues(meal) });
  const editedMeal = useWatch({
    control: form.control,
    compute: (values) => applyMealValues(meal, values),
  });

  return (
    <EntryForm
      {...props}
      form={form}
      applyValues={(entry, values) => ({ ...entry, meal: applyMealValues(meal, values) })}
    >
      <EntrySummaryCard
        badge={editedMeal.estimated && <Badge label={t('foods.editor.estimated')} />}
      >
        <NutrientRow nutrients={editedMeal} />
      </EntrySummaryCard>
      <MealFields form={form} meal={meal} />
    </EntryForm>
  );
}
