import { scaleLinear } from 'd3-scale';

import type { Chart, ChartSeries } from '../../../api';
import {
  DAYS_PER_WEEK,
  getIntensitiesByDate,
  getSeriesColor,
  listDates,
} from '../../../components/charts';
import { addLocalDays, countDaysBetween, formatDate, getWeekStart } from '../../../lib';
import type { Palette } from '../../../theme';
import type { BarPlot, HeatmapPlot, LinePlot, WidgetPlot } from '../../../widgets/types';

/** Leaves room for the area below a line and the marker on it. */
const LINE_Y_RANGE = [0.15, 0.92];
/** Starts above 0, which distinguishes a logged zero from a date with no entry. */
const BAR_Y_RANGE = [0.03, 0.98];
const MISSED_GOAL_OPACITY = 0.3;
const EMPTY_CELL_OPACITY = 0.08;
const MAX_CALENDAR_WEEK_COUNT = 6;
const MAX_HEATMAP_WEEK_COUNT = 20;

function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function listGoalValues({ goal }: ChartSeries): number[] {
  return goal === null ? [] : [goal];
}

function listPointValues({ points }: ChartSeries): number[] {
  return points.map(({ value }) => value);
}

function buildScale(values: number[], range: number[]): (value: number) => number {
  return scaleLinear([Math.min(...values), Math.max(...values)], range);
}

/** Series in the same unit share a scale. A distant goal is omitted: it would flatten the line. */
function buildLinePlot(chart: Chart, colors: Palette): LinePlot {
  const spanDays = countDaysBetween(chart.startDate, chart.endDate);
  const getX = scaleLinear([0, spanDays], [0, 1]).clamp(true);
  const plot: LinePlot = { type: 'line', lines: [], goalYs: [] };

  chart.series.forEach((series, index) => {
    if (series.points.length === 0) return;
    const values = chart.series
      .filter(({ metric }) => metric.unit === series.metric.unit)
      .flatMap(listPointValues);
    const getY = buildScale(values, LINE_Y_RANGE);
    const points = series.points.map(({ date, value }) => ({
      x: getX(countDaysBetween(chart.startDate, date)),
      y: getY(value),
    }));
    plot.lines.push({ color: getSeriesColor(colors, index), points });
    if (chart.series.length > 1) return;
    plot.goalYs = listGoalValues(series)
      .filter((goal) => goal >= Math.min(...values) && goal <= Math.max(...values))
      .map(getY);
  });
  return plot;
}

function buildBarPlot(chart: Chart, series: ChartSeries, colors: Palette): BarPlot {
  const dates = chart.interval === 'week' ? listWeekStarts(chart) : listDates(chart);
  const goalValues = listGoalValues(series);
  const getY = buildScale(
    [0, Number.EPSILON, ...goalValues, ...listPointValues(series)],
    BAR_Y_RANGE,
  );
  const bars = dates.map((date) => {
    const point = series.points.find((candidate) => candidate.date === date);
    return {
      color: applyOpacity(colors.brand, point?.isGoalMet === false ? MISSED_GOAL_OPACITY : 1),
      y: point ? getY(point.value) : 0,
    };
  });
  const labeledDates = dates.length <= DAYS_PER_WEEK ? dates : [];
  const labels = labeledDates.map((date) => formatDate(date, 'weekdayNarrow'));
  return { type: 'bar', bars, goalYs: goalValues.map(getY), labels };
}

function listWeekStarts({ startDate, endDate }: Chart): string[] {
  return listDates({ startDate: getWeekStart(startDate), endDate }, DAYS_PER_WEEK);
}

/** Up to six weeks are rows, as in a calendar. More are columns, of which the latest are kept. */
function listHeatmapDates(chart: Chart): string[][] {
  if (countDaysBetween(chart.startDate, chart.endDate) < DAYS_PER_WEEK) return [listDates(chart)];
  const weekStarts = listWeekStarts(chart).slice(-MAX_HEATMAP_WEEK_COUNT);
  const dayOffsets = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index);
  return weekStarts.length <= MAX_CALENDAR_WEEK_COUNT
    ? weekStarts.map((weekStart) => dayOffsets.map((offset) => addLocalDays(weekStart, offset)))
    : dayOffsets.map((offset) => weekStarts.map((weekStart) => addLocalDays(weekStart, offset)));
}

function buildHeatmapPlot(chart: Chart, series: ChartSeries, colors: Palette): HeatmapPlot {
  const intensitiesByDate = getIntensitiesByDate({ ...series.metric, ...series });
  function getCellColor(date: string): string {
    if (date < chart.startDate || date > chart.endDate) return applyOpacity(colors.surface, 0);
    const intensity = intensitiesByDate.get(date);
    return intensity
      ? applyOpacity(colors.brand, intensity)
      : applyOpacity(colors.textPrimary, EMPTY_CELL_OPACITY);
  }
  const cellColors = listHeatmapDates(chart).map((dates) => dates.map(getCellColor));
  return { type: 'heatmap', cellColors };
}

/** A stat or summary has no plot. Grouped or negative bars do not fit, so they become lines. */
export function buildPlot(chart: Chart, colors: Palette): WidgetPlot | undefined {
  const [series] = chart.series;
  if (!series || chart.type === 'stat' || chart.type === 'summary') return undefined;
  if (chart.type === 'heatmap') return buildHeatmapPlot(chart, series, colors);
  const canDrawBars = chart.series.length === 1 && series.points.every(({ value }) => value >= 0);
  return chart.type === 'bar' && canDrawBars
    ? buildBarPlot(chart, series, colors)
    : buildLinePlot(chart, colors);
}
