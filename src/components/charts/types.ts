import type { LocalDate } from '../../lib';

export interface ChartPoint {
  date: LocalDate;
  value: number;
  isGoalMet?: boolean | null;
}

export interface ChartSeries {
  label: string;
  unit: string;
  decimals: number;
  /** Whether the value persists between readings, as body weight does and calories do not. */
  isLevel: boolean;
  /** Known dates only, in ascending order. */
  points: readonly ChartPoint[];
  /** A line's raw readings, drawn as dots, or the values that shade a heatmap's cells. */
  secondaryPoints?: readonly ChartPoint[];
  goal?: number | null;
}

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export interface ChartData extends DateRange {
  interval: 'day' | 'week';
  series: readonly ChartSeries[];
}

export interface ChartProps {
  data: ChartData;
  /** `compact` has no value axis, and `sparkline` has no axes at all. */
  variant?: 'full' | 'compact' | 'sparkline';
  height?: number;
  /** Lets a tap read a value. Leave it off when a tap opens the chart; a drag always reads one. */
  isTapEnabled?: boolean;
}

export interface Position {
  x: number;
  y: number;
}

export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface AxisLabel extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

/** A position that a touch can select, to read the values of `date`. */
export interface TouchTarget extends Position {
  date: LocalDate;
}
