import { AGGREGATIONS } from './customMetricForm';
import {
  type CustomMetric,
  getErrorMessage,
  useListCustomMetricsQuery,
  useSaveCustomMetricMutation,
} from '../../../../api';
import { Field, SegmentedControl } from '../../../../components';
import { t } from '../../../../i18n';

type Aggregation = CustomMetric['aggregation'];

interface AggregationFieldProps {
  metricKey: string | undefined;
  value: Aggregation;
  onChange: (value: Aggregation) => void;
}

/** A new metric's aggregation is saved with its first entry; a defined metric's, at once. */
export function AggregationField({ metricKey, value, onChange }: AggregationFieldProps) {
  const definition = useListCustomMetricsQuery().data?.results.find(({ key }) => key === metricKey);
  const [saveMetric, { error }] = useSaveCustomMetricMutation();
  const label = t('logbook.metric.aggregation');

  function handleChange(aggregation: Aggregation) {
    if (definition) void saveMetric({ customMetricRequest: { ...definition, aggregation } });
    else onChange(aggregation);
  }

  return (
    <Field label={label} error={error && getErrorMessage(error)}>
      <SegmentedControl
        accessibilityLabel={label}
        options={AGGREGATIONS.map((option) => ({
          value: option,
          label: t(`logbook.metric.aggregations.${option}`),
        }))}
        value={definition?.aggregation ?? value}
        onChange={handleChange}
      />
    </Field>
  );
}
