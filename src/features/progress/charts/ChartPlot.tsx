import { hasChartData, toChartData } from './chartModel';
import type { Chart } from '../../../api';
import { Column, Text } from '../../../components';
import type { ChartProps } from '../../../components/charts';
import { BarChart, Heatmap, LineChart } from '../../../components/charts';
import { t } from '../../../i18n';
import { createThemedStyles, radius, spacing } from '../../../theme';

interface ChartPlotProps extends Omit<ChartProps, 'data'> {
  chart: Chart;
}

/** Draws the line, bars or heatmaps of `chart`. A stat or summary has no plot. */
export function ChartPlot({ chart, ...chartProps }: ChartPlotProps) {
  const styles = useStyles();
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
      <Column justify="center" style={[styles.placeholder, { minHeight: chartProps.height }]}>
        <Text variant="caption" color="textSecondary" align="center">
          {t('progress.chart.noData')}
        </Text>
      </Column>
    );
  }
  const Plot = chart.type === 'bar' ? BarChart : LineChart;
  return <Plot data={data} {...chartProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    padding: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
