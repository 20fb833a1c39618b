import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { AggregationField } from './AggregationField';
import {
  applyCustomMetricValues,
  customMetricFormSchema,
  findMetric,
  useMetricOptions,
} from './customMetricForm';
import { MeasurementCard } from './MeasurementCard';
import { Card, TextField } from '../../../../components';
import { type CustomEntry, MAX_KEY_LENGTH, selectCustomEntries } from '../../../../entries';
import { t } from '../../../../i18n';
import { formatDecimalInput } from '../../../../lib';
import { useAppSelector } from '../../../../store/hooks';
import { formatKey } from '../../summary/formatting';
import type { EditorProps } from '../editorProps';
import { EntryForm } from '../EntryForm';
import { NameField } from '../NameField';
import { useFormField } from '../useFormField';

const VALUE_FRACTION_DIGITS = 6;

export function CustomMetricEditor(props: EditorProps<CustomEntry>) {
  const { metricKey, value, unit } = props.entry.measurement;
  const metrics = useMetricOptions();
  const entries = useAppSelector(selectCustomEntries);
  const initialMetric = findMetric(metrics, metricKey);
  const form = useForm({
    resolver: zodResolver(customMetricFormSchema),
    defaultValues: {
      label: initialMetric?.label ?? formatKey(metricKey),
      value: props.mode === 'new' ? '' : formatDecimalInput(value, VALUE_FRACTION_DIGITS),
      unit,
      aggregation: initialMetric?.aggregation ?? 'last',
    },
  });
  const labelField = useFormField(form, 'label');
  const valueField = useFormField(form, 'value');
  const unitField = useFormField(form, 'unit');
  const aggregationField = useFormField(form, 'aggregation');
  const valueInputRef = useRef<TextInput>(null);
  const selectedKey = findMetric(metrics, labelField.value)?.key;

  function handleLabelChange(label: string) {
    labelField.onChange(label);
    const metric = findMetric(metrics, label);
    if (!metric) return;
    unitField.onChange(metric.unit);
    aggregationField.onChange(metric.aggregation);
  }

  return (
    <EntryForm
      {...props}
      form={form}
      applyValues={(entry, values) => applyCustomMetricValues(entry, values, metrics)}
    >
      <MeasurementCard
        {...valueField}
        label={t('logbook.metric.value')}
        unit={unitField.value}
        autoFocus={props.mode === 'draft'}
        inputRef={valueInputRef}
        history={entries.filter((entry) => entry.measurement.metricKey === selectedKey)}
      />
      <Card gap="lg">
        <NameField
          {...labelField}
          onChange={handleLabelChange}
          label={t('logbook.metric.name')}
          placeholder={t('logbook.metric.placeholder')}
          suggestions={metrics.map((metric) => metric.label)}
          onSuggestionPress={() => !valueField.value && valueInputRef.current?.focus()}
        />
        <TextField
          label={t('logbook.metric.unit')}
          placeholder={t('logbook.metric.unitPlaceholder')}
          size="small"
          value={unitField.value}
          onChangeText={unitField.onChange}
          autoCapitalize="none"
          maxLength={MAX_KEY_LENGTH}
        />
        <AggregationField {...aggregationField} metricKey={selectedKey} />
      </Card>
    </EntryForm>
  );
}
