import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { MeasurementCard } from './MeasurementCard';
import { RecentWeights } from './RecentWeights';
import {
  applyWeightValues,
  formatWeightInput,
  getBodyWeightBounds,
  weightFormSchema,
} from './weightForm';
import { useUnits } from '../../../../api';
import { Badge, Button, SegmentedControl } from '../../../../components';
import {
  findLikelyValue,
  isWithinBounds,
  selectWeightEntries,
  type WeightEntry,
} from '../../../../entries';
import { t } from '../../../../i18n';
import {
  formatDecimalInput,
  formatQuantity,
  formatSignedNumber,
  parseDecimal,
  WEIGHT_UNITS,
  type WeightUnit,
} from '../../../../lib';
import { useAppSelector } from '../../../../store/hooks';
import { getBodyWeight } from '../../summary/describeEntry';
import { usePreviousEntry } from '../EditedEntryContext';
import type { EditorProps } from '../editorProps';
import { EntryForm } from '../EntryForm';
import { useFormField } from '../useFormField';

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

function WeightChangeBadge({ weight, unit }: { weight: number; unit: WeightUnit }) {
  const previousEntry = usePreviousEntry(useAppSelector(selectWeightEntries));
  if (!previousEntry || !isWithinBounds(weight, getBodyWeightBounds(unit))) return null;

  const change = weight - getBodyWeight(previousEntry.measurement, unit);
  return <Badge label={`${formatSignedNumber(change)} ${unit}`} />;
}

export function WeightEditor(props: EditorProps<WeightEntry>) {
  const units = useUnits();
  const history = useAppSelector(selectWeightEntries);
  const isNew = props.mode === 'new';
  const form = useForm({
    resolver: zodResolver(weightFormSchema),
    defaultValues: { value: isNew ? '' : formatWeightInput(props.entry, units), unit: units },
  });
  const valueField = useFormField(form, 'value');
  const { value: unit, onChange: changeUnit } = useFormField(form, 'unit');
  const weight = parseDecimal(valueField.value) ?? 0;
  const likelyWeight = findLikelyValue(weight, getBodyWeightBounds(unit));

  return (
    <EntryForm {...props} form={form} applyValues={applyWeightValues}>
      <MeasurementCard
        {...valueField}
        label={t('logbook.kinds.weight')}
        unit={unit}
        autoFocus={isNew}
        history={history}
        badge={<WeightChangeBadge weight={weight} unit={unit} />}
      />
      {likelyWeight !== undefined && (
        <Button
          label={t('logbook.editor.useValue', { value: formatQuantity(likelyWeight, unit, 2) })}
          variant="secondary"
          size="small"
          onPress={() => valueField.onChange(formatDecimalInput(likelyWeight))}
        />
      )}
      <SegmentedControl
        accessibilityLabel={t('logbook.weight.unit')}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={changeUnit}
      />
      <RecentWeights history={history} unit={unit} />
    </EntryForm>
  );
}
