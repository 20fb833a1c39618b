export { BarChart } from './BarChart';
export { describeChart, describeHeatmap } from './chartText';
export { EmptyPlot } from './EmptyPlot';
export { Heatmap } from './Heatmap';
export { LineChart } from './LineChart';
export { SeriesSwatch } from './SeriesSwatch';
export type { ChartData, ChartProps } from './types';
