import { scaleBand } from 'd3-scale';

import type { LocalDate } from '../../../lib';
import { formatDate, getWeekStart } from '../../../lib';
import type { AxisLabel, ChartData, ChartSeries, TouchTarget } from '../types';
import { buildDateLabels, DATE_LABEL_OFFSET, DAYS_PER_WEEK, listDates } from './dateAxis';
import type { ChartFrame, ChartSize } from './frame';
import { buildChartFrame } from './frame';
import { buildValueAxis, buildValueScale } from './valueAxis';

const BAND_PADDING_RATIO = 0.3;
/** Distinguishes a logged zero from a date with no entry. */
const MIN_BAR_HEIGHT = 2;

/** `x` is the bar's center and `y` is its top edge. */
interface Bar extends TouchTarget {
  height: number;
  isGoalMissed: boolean;
}

interface BarLayout extends ChartFrame {
  barWidth: number;
  barSeries: { bars: Bar[]; goalY: number | null }[];
  dateLabels: AxisLabel[];
}

function getDomainValues({ points, goal }: ChartSeries): number[] {
  return [0, goal ?? 0, ...points.map((point) => point.value)];
}

export function buildBarLayout(data: ChartData, size: ChartSize): BarLayout {
  const seriesAxes = data.series.map((series) => ({
    series,
    axis: buildValueAxis(series, data.series, getDomainValues),
  }));
  const frame = buildChartFrame(
    seriesAxes.map(({ axis }) => axis),
    size,
  );
  const { plot } = frame;

  const isWeekly = data.interval === 'week';
  const getBandDate = (date: LocalDate) => (isWeekly ? getWeekStart(date) : date);
  const bandDates = listDates(
    { ...data, startDate: getBandDate(data.startDate) },
    isWeekly ? DAYS_PER_WEEK : 1,
  );
  const bandScale = scaleBand(bandDates, [plot.left, plot.right]).paddingInner(BAND_PADDING_RATIO);
  const getBandLeft = (date: LocalDate) => bandScale(getBandDate(date)) ?? plot.left;
  const barWidth = bandScale.bandwidth() / Math.max(data.series.length, 1);

  const barSeries = seriesAxes.map(({ series: { points, goal = null }, axis }, seriesIndex) => {
    const getY = buildValueScale(axis, plot);
    const bars = points.map(({ date, value, isGoalMet }) => {
      const height = Math.max(Math.abs(getY(value) - getY(0)), MIN_BAR_HEIGHT);
      const x = getBandLeft(date) + barWidth * (seriesIndex + 0.5);
      return {
        date,
        x,
        y: getY(0) - (value < 0 ? 0 : height),
        height,
        isGoalMissed: isGoalMet === false,
      };
    });
    return { bars, goalY: goal === null ? null : getY(goal) };
  });

  const buildWeekdayLabel = (date: LocalDate): AxisLabel => ({
    text: formatDate(date, 'weekdayNarrow'),
    x: getBandLeft(date) + bandScale.bandwidth() / 2,
    y: plot.bottom + DATE_LABEL_OFFSET,
    anchor: 'middle',
  });
  const isSingleWeek = !isWeekly && bandDates.length <= DAYS_PER_WEEK;
  const dateLabels = isSingleWeek ? bandDates.map(buildWeekdayLabel) : buildDateLabels(data, plot);
  return {
    ...frame,
    barWidth,
    barSeries,
    dateLabels: size.variant === 'sparkline' ? [] : dateLabels,
  };
}
