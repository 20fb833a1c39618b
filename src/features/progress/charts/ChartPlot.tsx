import { hasChartData, toChartData } from './chartModel';
import type { Chart } from '../../../api';
import type { ChartProps } from '../../../components/charts';
import { BarChart, EmptyPlot, Heatmap, LineChart } from '../../../components/charts';
import { t } from '../../../i18n';

interface ChartPlotProps extends Omit<ChartProps, 'data'> {
  chart: Chart;
}

/** Draws the line, bars or heatmaps of `chart`. A stat or summary has no plot. */
export function ChartPlot({ chart, ...chartProps }: ChartPlotProps) {
  const data = toChartData(chart);

  if (chart.type === 'stat' || chart.type === 'summary') return null;
  if (chart.type === 'heatmap') {
    return data.series.map((series, index) => (
      <Heatmap
        key={index}
        range={data}
        series={series}
        seriesIndex={index}
        isTapEnabled={chartProps.isTapEnabled}
      />
    ));
  }
  if (!hasChartData(chart)) {
    return (
      <EmptyPlot
        type={chart.type}
        height={chartProps.height}
        message={t('progress.chart.noData')}
      />
    );
  }
  const Plot = chart.type === 'bar' ? BarChart : LineChart;
  return <Plot data={data} {...chartProps} />;
}
