import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { countDaysBetween } from '../../../lib';
import type {
  AxisLabel,
  ChartData,
  ChartPoint,
  ChartSeries,
  Plot,
  Position,
  TouchTarget,
} from '../types';
import { buildDateLabels, DAYS_PER_WEEK } from './dateAxis';
import type { ChartFrame, ChartSize } from './frame';
import { buildChartFrame } from './frame';
import type { ValueAxis } from './valueAxis';
import { buildValueAxis, buildValueScale } from './valueAxis';

export const END_MARKER_RADIUS = 8;
export const POINT_RADIUS = 2.5;
const MAX_LEVEL_GAP_DAYS = 21;

export interface LineGeometry {
  linePath: string;
  areaPath: string;
  /** Straight connectors across the dates with no value. */
  gapPath: string;
  points: TouchTarget[];
  /** Points with a gap on both sides, which `linePath` cannot show. */
  isolatedPoints: Position[];
  secondaryPoints: Position[];
  goalY: number | null;
}

interface LineLayout extends ChartFrame {
  lines: LineGeometry[];
  dateLabels: AxisLabel[];
}

function getDomainValues({ points, secondaryPoints = [], goal, isLevel }: ChartSeries): number[] {
  const values = [...points, ...secondaryPoints].map((point) => point.value);
  if (goal === null || goal === undefined) return values;
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  // A distant goal, such as a target weight, would flatten the line.
  const isGoalDistant = Math.max(lowest - goal, goal - highest) > (highest - lowest) / 2;
  return isLevel && isGoalDistant ? values : [...values, goal];
}

function splitAtGaps(points: TouchTarget[], maxGapDays: number): TouchTarget[][] {
  const segments: TouchTarget[][] = [];
  points.forEach((point, index) => {
    const previousPoint = points[index - 1];
    if (previousPoint && countDaysBetween(previousPoint.date, point.date) <= maxGapDays) {
      segments.at(-1)?.push(point);
    } else {
      segments.push([point]);
    }
  });
  return segments;
}

function buildPaths(segments: Position[][], baselineY: number) {
  const buildLine = line<Position>(
    ({ x }) => x,
    ({ y }) => y,
  ).curve(curveMonotoneX);
  const buildArea = area<Position>(
    ({ x }) => x,
    baselineY,
    ({ y }) => y,
  ).curve(curveMonotoneX);
  const connectedSegments = segments.filter((segment) => segment.length > 1);
  const gaps = segments
    .slice(1)
    .map((segment, index) => [...(segments[index] ?? []).slice(-1), ...segment.slice(0, 1)]);
  return {
    linePath: connectedSegments.map((segment) => buildLine(segment)).join(''),
    areaPath: buildArea(segments.flat()) ?? '',
    gapPath: gaps.map((gap) => buildLine(gap)).join(''),
  };
}

function buildLineGeometry(
  series: ChartSeries,
  axis: ValueAxis,
  data: ChartData,
  plot: Plot,
): LineGeometry {
  const getX = scaleLinear()
    .domain([0, countDaysBetween(data.startDate, data.endDate)])
    .range([plot.left + POINT_RADIUS, plot.right - END_MARKER_RADIUS])
    .clamp(true);
  const getY = buildValueScale(axis, plot);
  const projectPoint = ({ date, value }: ChartPoint) => ({
    date,
    x: getX(countDaysBetween(data.startDate, date)),
    y: getY(value),
  });

  const points = series.points.map(projectPoint);
  const intervalDays = data.interval === 'week' ? DAYS_PER_WEEK : 1;
  const segments = splitAtGaps(points, series.isLevel ? MAX_LEVEL_GAP_DAYS : intervalDays);
  const { goal = null, secondaryPoints = [] } = series;
  return {
    ...buildPaths(segments, plot.bottom),
    points,
    isolatedPoints: segments.filter((segment) => segment.length === 1).flat(),
    secondaryPoints: secondaryPoints.map(projectPoint),
    goalY: goal !== null && goal >= axis.ticks[0] && goal <= axis.ticks[2] ? getY(goal) : null,
  };
}

export function buildLineLayout(data: ChartData, size: ChartSize): LineLayout {
  const seriesAxes = data.series.map((series) => ({
    series,
    axis: buildValueAxis(series, data.series, getDomainValues),
  }));
  const frame = buildChartFrame(
    seriesAxes.map(({ axis }) => axis),
    size,
  );
  return {
    ...frame,
    lines: seriesAxes.map(({ series, axis }) => buildLineGeometry(series, axis, data, frame.plot)),
    dateLabels: size.variant === 'sparkline' ? [] : buildDateLabels(data, frame.plot),
  };
}
