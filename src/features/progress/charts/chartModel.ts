import type { Chart, ChartChange, ChartConfigRequest, ChartSeries, Metric } from '../../../api';
import type { ChartData } from '../../../components/charts';
import { describeChart, describeHeatmap } from '../../../components/charts';
import { t } from '../../../i18n';
import { formatNumber, formatQuantity, MISSING_VALUE } from '../../../lib';

export const CHART_TYPE_ICONS = {
  line: 'analytics-outline',
  bar: 'stats-chart-outline',
  heatmap: 'grid-outline',
  stat: 'speedometer-outline',
  summary: 'list-outline',
} as const;

/** Drops a widget's other fields, so that equal configurations share a cache entry. */
export function getChartConfig({
  type,
  metricKeys,
  range,
  aggregation,
}: ChartConfigRequest): ChartConfigRequest {
  return { type, metricKeys, range, aggregation };
}

/** Returns the chart that best shows the last 30 days of `metric`. */
export function getRecentChartConfig({
  key,
  defaultAggregation,
  isDayCount,
  isLevel,
}: Metric): ChartConfigRequest {
  const plotType = isLevel ? 'line' : 'bar';
  return {
    type: isDayCount ? 'heatmap' : plotType,
    metricKeys: [key],
    range: '30d',
    aggregation: defaultAggregation,
  };
}

export function toChartData({ startDate, endDate, interval, series }: Chart): ChartData {
  return {
    startDate,
    endDate,
    interval,
    series: series.map(({ metric, points, secondaryPoints, goal }) => ({
      ...metric,
      points,
      secondaryPoints,
      goal,
    })),
  };
}

export function hasChartData(chart: Chart): boolean {
  return chart.series.some((series) => series.points.length > 0);
}

/** Returns the `value` and `unit` props of a series' headline MetricValue. */
export function getHeadline({ aggregation, value, valueUnit, metric }: ChartSeries): {
  value: string;
  unit: string;
} {
  if (value === null) return { value: MISSING_VALUE, unit: '' };
  // "85 kg" reads as the current weight, so an unusual aggregation is named.
  const isAmbiguous = aggregation !== metric.defaultAggregation && valueUnit === metric.unit;
  const unit = isAmbiguous
    ? t(`progress.aggregatedUnits.${aggregation}`, { unit: valueUnit })
    : valueUnit;
  return { value: formatNumber(value, metric.decimals), unit };
}

export function formatChangeAmount({ value, unit }: ChartChange): string {
  return formatQuantity(Math.abs(value), unit);
}

function describeHeadline(series: ChartSeries): string {
  const { value, unit } = getHeadline(series);
  const { change, metric } = series;
  if (series.value === null) return t('charts.summary.empty', { label: metric.label });
  if (!change || change.value === 0) return `${metric.label}, ${value} ${unit}.`;
  const changeKey = change.value > 0 ? 'progress.chart.increase' : 'progress.chart.decrease';
  return `${metric.label}, ${value} ${unit}, ${t(changeKey, { amount: formatChangeAmount(change) })}.`;
}

/** Returns the spoken summary of a whole chart card. */
export function describeChartPanel(chart: Chart): string {
  const data = toChartData(chart);
  const sentences = [...chart.series.map(describeHeadline), `${chart.rangeLabel}.`];
  if (chart.type === 'heatmap') {
    sentences.push(...data.series.map((series) => describeHeatmap(data, series)));
  } else if ((chart.type === 'line' || chart.type === 'bar') && hasChartData(chart)) {
    sentences.push(describeChart(data));
  }
  return sentences.join(' ');
}
