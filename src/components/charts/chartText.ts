import type { ChartData, ChartSeries, DateRange } from './types';
import { t } from '../../i18n';
import { countDaysBetween, formatDate, formatQuantity } from '../../lib';

export function formatSeriesValue(value: number, { unit, decimals }: ChartSeries): string {
  return formatQuantity(value, unit, decimals);
}

function describeSeries(series: ChartSeries): string {
  const { label, points, goal = null } = series;
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return t('charts.summary.empty', { label });

  const values = points.map((point) => point.value);
  const summary = t(points.length === 1 ? 'charts.summary.single' : 'charts.summary.range', {
    label,
    first: formatSeriesValue(firstPoint.value, series),
    firstDate: formatDate(firstPoint.date, 'dayMonth'),
    last: formatSeriesValue(lastPoint.value, series),
    lastDate: formatDate(lastPoint.date, 'dayMonth'),
    lowest: formatSeriesValue(Math.min(...values), series),
    highest: formatSeriesValue(Math.max(...values), series),
  });
  if (goal === null) return summary;
  return `${summary} ${t('charts.summary.goal', { goal: formatSeriesValue(goal, series) })}`;
}

/** Returns the screen reader's summary of a line or bar chart. */
export function describeChart(data: ChartData): string {
  return data.series.map(describeSeries).join(' ');
}

export function describeHeatmap(range: DateRange, { label, points }: ChartSeries): string {
  return t('charts.summary.heatmap', {
    label,
    loggedCount: points.filter((point) => point.value !== 0).length,
    dayCount: countDaysBetween(range.startDate, range.endDate) + 1,
  });
}
