import { buildPlot } from './buildPlot';
import type { Chart, ChartChange } from '../../../api';
import { getSeriesColor } from '../../../components/charts';
import { MACRO_NAMES, type NutrientTargets, type NutrientTotals } from '../../../entries';
import { t } from '../../../i18n';
import {
  addLocalDays,
  countDaysBetween,
  formatDate,
  formatNumber,
  getWeekStart,
  type LocalDate,
} from '../../../lib';
import type { Palette } from '../../../theme';
import type { NutritionContent, Quantity, WidgetContent } from '../../../widgets/types';
import { formatChangeAmount, getHeadline, hasChartData } from '../charts/chartModel';

function buildAmount(total: number, target: number | undefined) {
  return { value: formatNumber(total, 0), progress: target ? Math.min(1, total / target) : 0 };
}

export function buildNutritionContent(
  totals: NutrientTotals,
  targets: NutrientTargets,
): NutritionContent {
  const calories = {
    ...buildAmount(totals.kcal, targets.kcal),
    label: t('chat.today.calories'),
    unit: targets.kcal
      ? t('chat.today.ofKcal', { target: formatNumber(targets.kcal, 0) })
      : t('chat.today.kcalToday'),
  };
  const macros = MACRO_NAMES.map((name) => {
    const target = targets[name];
    const suffix = target
      ? t('chat.today.ofGrams', { target: formatNumber(target, 0) })
      : t('chat.today.grams');
    return {
      ...buildAmount(totals[name], target),
      label: t(`chat.today.${name}`),
      unit: suffix.trim(),
    };
  });
  return { type: 'nutrition', calories, macros };
}

/** Moves the range of `chart` so that it ends on `endDate`. The days added have no points. */
function shiftChart(chart: Chart, endDate: LocalDate): Chart {
  if (endDate <= chart.endDate) return chart;
  const startDate = addLocalDays(chart.startDate, countDaysBetween(chart.endDate, endDate));
  const firstPointDate = chart.interval === 'week' ? getWeekStart(startDate) : startDate;
  const series = chart.series.map((item) => ({
    ...item,
    points: item.points.filter(({ date }) => date >= firstPointDate),
  }));
  return { ...chart, startDate, endDate, series };
}

function formatChange(change: ChartChange | null): string {
  if (!change || change.value === 0) return '';
  const key = change.value > 0 ? 'widgets.increase' : 'widgets.decrease';
  return t(key, { amount: formatChangeAmount(change) });
}

/** Only the server computes headline values, so on a later `date` the range says when they end. */
function formatRange({ rangeLabel, endDate }: Chart, date: LocalDate): string {
  if (date <= endDate) return rangeLabel;
  return t('widgets.staleRange', { range: rangeLabel, date: formatDate(endDate, 'short') });
}

/** Returns what `chart` looks like on the home screen on `date`. */
export function buildChartContent(chart: Chart, date: LocalDate, colors: Palette): WidgetContent {
  const [series] = chart.series;
  if (!series || !hasChartData(chart)) {
    return { type: 'message', title: chart.title, message: t('widgets.noData') };
  }
  const plot = buildPlot(shiftChart(chart, date), colors);
  const common = { range: formatRange(chart, date), ...(plot && { plot }) };
  if (chart.series.length === 1) {
    const change = formatChange(series.change);
    return { type: 'metric', ...common, ...getHeadline(series), label: chart.title, change };
  }
  const rows = chart.series.map((item, index) => ({
    label: item.metric.label,
    value: getHeadline(item).value,
    unit: item.value === null ? '' : item.metric.unit,
    color: getSeriesColor(colors, index),
  }));
  // Rows have no room for units such as "g a day", so the heading names the aggregation.
  const heading = `${t(`progress.aggregations.${series.aggregation}`)} · ${common.range}`;
  const hasOneAggregation = chart.series.every((item) => item.aggregation === series.aggregation);
  return { type: 'metricList', ...common, range: hasOneAggregation ? heading : common.range, rows };
}

function describeQuantity({ label, value, unit }: Quantity): string {
  return `${label}, ${value} ${unit}`;
}

function listPhrases(content: WidgetContent): string[] {
  switch (content.type) {
    case 'message':
      return [content.title, content.message];
    case 'nutrition':
      return [content.calories, ...content.macros].map(describeQuantity);
    case 'metric':
      return [describeQuantity(content), content.range];
    case 'metricList':
      return [...content.rows.map(describeQuantity), content.range];
  }
}

/** Returns what a screen reader says for `content`. */
export function describeContent(content: WidgetContent): string {
  return listPhrases(content).join('. ');
}
