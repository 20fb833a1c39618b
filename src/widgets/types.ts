import type { Palette } from '../theme';

// iOS stores these props as a property list, which cannot hold null or undefined.

/** Plot coordinates are fractions from 0 to 1, with the origin at the bottom left. */
export interface PlotPoint {
  x: number;
  y: number;
}

export interface LinePlot {
  type: 'line';
  lines: { color: string; points: PlotPoint[] }[];
  goalYs: number[];
}

export interface BarPlot {
  type: 'bar';
  bars: { color: string; y: number }[];
  goalYs: number[];
  /** One for each bar, or none when they would not fit. */
  labels: string[];
}

export interface HeatmapPlot {
  type: 'heatmap';
  /** The color of each cell, by row and then column. */
  cellColors: string[][];
}

export type WidgetPlot = LinePlot | BarPlot | HeatmapPlot;

export interface Quantity {
  label: string;
  value: string;
  unit: string;
}

export interface MessageContent {
  type: 'message';
  title: string;
  message: string;
}

export interface NutritionContent {
  type: 'nutrition';
  calories: Quantity & { progress: number };
  macros: (Quantity & { progress: number })[];
}

/** A chart of one metric. */
export interface MetricContent extends Quantity {
  type: 'metric';
  change: string;
  range: string;
  plot?: WidgetPlot;
}

/** A chart of several metrics. A small widget omits the plot. */
export interface MetricListContent {
  type: 'metricList';
  range: string;
  rows: (Quantity & { color: string })[];
  plot?: WidgetPlot;
}

export type WidgetContent = MessageContent | NutritionContent | MetricContent | MetricListContent;

/** Everything that a home screen widget shows. Text is translated and in the user's units. */
export interface HomeWidgetProps {
  content: WidgetContent;
  colors: Palette;
  accessibilityLabel: string;
  /** The deep link that a tap opens. */
  url: string;
}
