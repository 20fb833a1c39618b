export { BarChart } from './BarChart';
export { describeChart, describeHeatmap, formatQuantity } from './chartText';
export { Heatmap } from './Heatmap';
export { LineChart } from './LineChart';
export { SeriesSwatch } from './SeriesSwatch';
export type { ChartData, ChartProps } from './types';
