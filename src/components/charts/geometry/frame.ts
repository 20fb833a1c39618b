import type { AxisLabel, ChartProps, Plot } from '../types';
import { DATE_AXIS_HEIGHT } from './dateAxis';
import type { ValueAxis } from './valueAxis';
import { buildValueLabels, getValueAxisWidth } from './valueAxis';

/** Keeps a line's end marker and the highest tick's label inside the chart. */
const EDGE_INSET = 8;
const UNIT_LABEL_HEIGHT = 14;

export interface ChartSize {
  width: number;
  height: number;
  variant: NonNullable<ChartProps['variant']>;
}

export interface ChartFrame {
  plot: Plot;
  gridLineYs: number[];
  valueLabels: AxisLabel[];
}

/** Places the plot between its axes: the first unit's at the right, a second unit's at the left. */
export function buildChartFrame(
  axes: readonly ValueAxis[],
  { width, height, variant }: ChartSize,
): ChartFrame {
  const rightAxis = variant === 'full' ? axes[0] : undefined;
  const leftAxis = rightAxis && axes.find((axis) => axis.unit !== rightAxis.unit);
  const plot = {
    left: leftAxis ? getValueAxisWidth(leftAxis) : 0,
    right: width - (rightAxis ? getValueAxisWidth(rightAxis) : 0),
    top: EDGE_INSET + (leftAxis ? UNIT_LABEL_HEIGHT : 0),
    bottom: height - (variant === 'sparkline' ? EDGE_INSET : DATE_AXIS_HEIGHT),
  };
  const unitLabels: AxisLabel[] = leftAxis
    ? [
        { text: rightAxis.unit, x: width, y: EDGE_INSET, anchor: 'end' },
        { text: leftAxis.unit, x: 0, y: EDGE_INSET, anchor: 'start' },
      ]
    : [];
  return {
    plot,
    gridLineYs: rightAxis ? [plot.top, (plot.top + plot.bottom) / 2, plot.bottom] : [],
    valueLabels: [
      ...(rightAxis ? buildValueLabels(rightAxis, plot, width, 'end') : []),
      ...(leftAxis ? buildValueLabels(leftAxis, plot, 0, 'start') : []),
      ...unitLabels,
    ],
  };
}
