import { z } from 'zod';

import { type CustomMetric, useListCustomMetricsQuery, useUnits } from '../../../../api';
import { CUSTOM_VALUE_BOUNDS, type CustomEntry, selectCustomEntries } from '../../../../entries';
import { t } from '../../../../i18n';
import { parseDecimal, uniqueBy } from '../../../../lib';
import { useAppSelector } from '../../../../store/hooks';
import { formatKey, normalizeKey } from '../../summary/formatting';
import { BUILT_IN_METRIC_KEYS } from '../buildBlankEntry';
import { buildNumberTextSchema } from '../numberSchemas';

export const AGGREGATIONS = ['last', 'sum', 'avg'] as const;

export const customMetricFormSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, t('logbook.metric.nameRequired'))
    .refine(
      (label) => !Object.values(BUILT_IN_METRIC_KEYS).includes(normalizeKey(label)),
      t('logbook.metric.nameReserved'),
    ),
  value: buildNumberTextSchema({ label: t('logbook.metric.value'), bounds: CUSTOM_VALUE_BOUNDS }),
  unit: z.string().trim(),
  aggregation: z.enum(AGGREGATIONS),
});

export function findMetric(
  metrics: readonly CustomMetric[],
  label: string,
): CustomMetric | undefined {
  const key = normalizeKey(label);
  return metrics.find((metric) => metric.key === key || normalizeKey(metric.label) === key);
}

/** Returns the user's metrics, with those that have not synced yet, and then some examples. */
export function useMetricOptions(): CustomMetric[] {
  const definedMetrics = useListCustomMetricsQuery().data?.results ?? [];
  const measurements = useAppSelector(selectCustomEntries).map((entry) => entry.measurement);
  const lengthUnit = useUnits() === 'kg' ? 'cm' : 'in';

  const loggedMetrics = uniqueBy(measurements, ({ metricKey }) => metricKey).map(
    ({ metricKey: key, unit }): CustomMetric => ({
      key,
      label: formatKey(key),
      unit,
      aggregation: 'last',
    }),
  );
  const examples: CustomMetric[] = [
    { key: 'steps', label: t('logbook.metric.examples.steps'), unit: '', aggregation: 'sum' },
    {
      key: 'waist',
      label: t('logbook.metric.examples.waist'),
      unit: lengthUnit,
      aggregation: 'last',
    },
    { key: 'mood', label: t('logbook.metric.examples.mood'), unit: '', aggregation: 'avg' },
  ];
  return uniqueBy([...definedMetrics, ...loggedMetrics, ...examples], ({ key }) => key);
}

/** The server defines a metric from the `label` and `aggregation` of its first entry. */
export function applyCustomMetricValues(
  entry: CustomEntry,
  values: z.infer<typeof customMetricFormSchema>,
  metrics: readonly CustomMetric[],
): CustomEntry {
  const metricKey = findMetric(metrics, values.label)?.key ?? normalizeKey(values.label);
  const value = parseDecimal(values.value) ?? 0;
  return { ...entry, measurement: { ...entry.measurement, ...values, metricKey, value } };
}
