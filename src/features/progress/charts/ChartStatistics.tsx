import type { Chart } from '../../../api';
import { Card, Column, MetricValue, Row, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { formatNumber, sumBy } from '../../../lib';

/** The lowest, mean and highest points of a chart with one series. */
export function ChartStatistics({ chart }: { chart: Chart }) {
  const [series, ...otherSeries] = chart.series;
  if (!series || otherSeries.length > 0) return null;
  const { metric, points } = series;
  if (points.length < 2 || (metric.isDayCount && chart.interval === 'day')) return null;

  const values = points.map((point) => point.value);
  const statistics = [
    { label: t('progress.chart.lowest'), value: Math.min(...values) },
    {
      label: t('progress.chart.average'),
      value: sumBy(points, (point) => point.value) / points.length,
    },
    { label: t('progress.chart.highest'), value: Math.max(...values) },
  ];

  return (
    <>
      <SectionHeader
        title={t(`progress.chart.byInterval.${chart.interval}`)}
        detail={metric.unit}
      />
      <Card>
        <Row gap="xs">
          {statistics.map(({ label, value }) => (
            <Column key={label} fill>
              <MetricValue value={formatNumber(value, metric.decimals)} label={label} />
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}
