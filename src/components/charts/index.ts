export { BarChart } from './BarChart';
export { describeChart, describeHeatmap } from './chartText';
export { EmptyPlot } from './EmptyPlot';
export { DAYS_PER_WEEK, listDates } from './geometry/dateAxis';
export { getIntensitiesByDate } from './geometry/heatmapLayout';
export { Heatmap } from './Heatmap';
export { LineChart } from './LineChart';
export { getSeriesColor, SeriesSwatch } from './SeriesSwatch';
export type { ChartData, ChartProps } from './types';
