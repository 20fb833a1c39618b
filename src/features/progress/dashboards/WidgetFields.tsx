import { useState } from 'react';

import type { ChartConfigRequest, Metric } from '../../../api';
import { useListMetricsQuery } from '../../../api';
import { Chip, ChipRow, Column, Field, SegmentedControl } from '../../../components';
import { t } from '../../../i18n';
import { MISSING_VALUE } from '../../../lib';
import { CHART_TYPE_ICONS } from '../charts/chartModel';
import { RangeControl } from '../charts/RangeControl';
import { MetricPicker } from '../shared/MetricPicker';

const MAX_METRIC_COUNT = 6;
const CHART_TYPES = ['line', 'bar', 'heatmap', 'stat', 'summary'] as const;
const AGGREGATION_OPTIONS = (['avg', 'sum', 'last', 'max'] as const).map((value) => ({
  value,
  label: t(`progress.aggregations.${value}`),
}));

interface WidgetFieldsProps {
  config: ChartConfigRequest;
  /** The saved widget's metrics, which the user's list omits when they have no entries. */
  savedMetrics: Metric[];
  onChange: (changes: Partial<ChartConfigRequest>) => void;
}

function MetricsField({ config: { metricKeys, type }, savedMetrics, onChange }: WidgetFieldsProps) {
  const metrics = [...savedMetrics, ...(useListMetricsQuery().data?.results ?? [])];
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addMetric({ key, defaultAggregation, isDayCount }: Metric) {
    if (metricKeys.length > 0) return onChange({ metricKeys: [...metricKeys, key] });
    // A line through days that each count 1 is flat.
    const firstType = isDayCount && type === 'line' ? 'heatmap' : type;
    onChange({ metricKeys: [key], aggregation: defaultAggregation, type: firstType });
  }

  return (
    <Field label={t('progress.widgets.metrics')}>
      <ChipRow variant="wrap">
        {metricKeys.map((key) => {
          const label = metrics.find((metric) => metric.key === key)?.label ?? MISSING_VALUE;
          return (
            <Chip
              key={key}
              icon="close"
              label={label}
              accessibilityLabel={t('progress.widgets.removeMetric', { label })}
              isSelected
              onPress={() =>
                onChange({ metricKeys: metricKeys.filter((otherKey) => otherKey !== key) })
              }
            />
          );
        })}
        {metricKeys.length < MAX_METRIC_COUNT && (
          <Chip
            icon="add"
            label={t('progress.widgets.addMetric')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ChipRow>
      {isPickerOpen && (
        <MetricPicker
          excludedKeys={metricKeys}
          onSelect={addMetric}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

export function WidgetFields(props: WidgetFieldsProps) {
  const { config, onChange } = props;
  return (
    <Column gap="page">
      <MetricsField {...props} />
      <Field label={t('progress.widgets.type')}>
        <ChipRow variant="wrap">
          {CHART_TYPES.map((type) => (
            <Chip
              key={type}
              icon={CHART_TYPE_ICONS[type]}
              label={t(`progress.types.${type}`)}
              isSelected={type === config.type}
              onPress={() => onChange({ type })}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('progress.chart.range')}>
        <RangeControl value={config.range} onChange={(range) => onChange({ range })} />
      </Field>
      <Field label={t('progress.widgets.aggregation')}>
        <SegmentedControl
          accessibilityLabel={t('progress.widgets.aggregation')}
          options={AGGREGATION_OPTIONS}
          value={config.aggregation}
          onChange={(aggregation) => onChange({ aggregation })}
        />
      </Field>
    </Column>
  );
}
