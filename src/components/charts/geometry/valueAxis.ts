import type { ScaleLinear } from 'd3-scale';
import { scaleLinear } from 'd3-scale';

import { formatNumber, roundTo } from '../../../lib';
import type { AxisLabel, ChartSeries, Plot } from '../types';

const TARGET_STEP_COUNT = 5;
const FLAT_PADDING_RATIO = 0.02;
const CHARACTER_WIDTH = 6.4;
const LABEL_MARGIN = 12;

/** The lowest, middle and highest values of an axis. Every axis has three, so they share a grid. */
export type ValueTicks = [number, number, number];

/** Returns round ticks that enclose `values` and have at most `decimals` fraction digits. */
export function getValueTicks(values: readonly number[], decimals: number): ValueTicks {
  const lowest = values.length > 0 ? Math.min(...values) : 0;
  const highest = values.length > 0 ? Math.max(...values) : 0;
  const resolution = 10 ** -decimals;
  const padding =
    highest - lowest < resolution ? Math.max(1, Math.abs(highest) * FLAT_PADDING_RATIO) : 0;
  const min = lowest < 0 ? lowest - padding : Math.max(0, lowest - padding);
  const max = highest + padding;

  const [firstTick = 0, secondTick = 1] = scaleLinear().domain([min, max]).ticks(TARGET_STEP_COUNT);
  const step = Math.max(roundTo(secondTick - firstTick, decimals), resolution);
  const start = Math.floor(min / step) * step;
  const halfSpan = Math.ceil((max - start) / step / 2) * step;
  const getTick = (index: number) => roundTo(start + halfSpan * index, decimals);
  return [getTick(0), getTick(1), getTick(2)];
}

export interface ValueAxis {
  unit: string;
  ticks: ValueTicks;
}

/** Returns the axis that `series` shares with every member of `allSeries` in the same unit. */
export function buildValueAxis(
  { unit }: ChartSeries,
  allSeries: readonly ChartSeries[],
  getDomainValues: (series: ChartSeries) => number[],
): ValueAxis {
  const members = allSeries.filter((series) => series.unit === unit);
  const decimals = Math.max(...members.map((series) => series.decimals));
  return { unit, ticks: getValueTicks(members.flatMap(getDomainValues), decimals) };
}

export function buildValueScale({ ticks }: ValueAxis, plot: Plot): ScaleLinear<number, number> {
  return scaleLinear().domain([ticks[0], ticks[2]]).range([plot.bottom, plot.top]);
}

function formatTick(tick: number): string {
  return formatNumber(tick, 2);
}

export function getValueAxisWidth({ ticks }: ValueAxis): number {
  return Math.max(...ticks.map((tick) => formatTick(tick).length)) * CHARACTER_WIDTH + LABEL_MARGIN;
}

export function buildValueLabels(
  axis: ValueAxis,
  plot: Plot,
  x: number,
  anchor: AxisLabel['anchor'],
): AxisLabel[] {
  const getY = buildValueScale(axis, plot);
  return axis.ticks.map((tick) => ({ text: formatTick(tick), x, y: getY(tick), anchor }));
}
