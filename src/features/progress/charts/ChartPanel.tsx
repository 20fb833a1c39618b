import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeBadge } from './ChangeBadge';
import { describeChartPanel, getHeadline } from './chartModel';
import { ChartPlot } from './ChartPlot';
import { SeriesGrid, SeriesTable } from './SeriesValues';
import type { Chart } from '../../../api';
import {
  Card,
  MetricValue,
  preventQuantityBreaks,
  Row,
  SummaryCard,
  Text,
} from '../../../components';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

const VARIANTS = {
  compact: { Container: Card, valueSize: 'medium', plotHeight: 76 },
  wide: { Container: Card, valueSize: 'medium', plotHeight: 124 },
  summary: { Container: SummaryCard, valueSize: 'large', plotHeight: 112 },
  fullScreen: { Container: SummaryCard, valueSize: 'large', plotHeight: 220 },
} as const;

export type ChartPanelVariant = keyof typeof VARIANTS;

interface ChartPanelProps {
  chart: Chart;
  variant: ChartPanelVariant;
  /** Replaces the chart's title and range. */
  title?: string;
  /** Replaces the change beside a single series' value. */
  badge?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

function ChartValues({ chart, variant, badge }: ChartPanelProps) {
  const [series] = chart.series;
  if (chart.type === 'summary') return <SeriesTable chart={chart} />;
  if (!series || chart.series.length > 1) return <SeriesGrid chart={chart} />;

  const changeBadge = badge ?? <ChangeBadge change={series.change} />;
  if (chart.type === 'stat') {
    const label = `${t(`progress.aggregations.${series.aggregation}`)} · ${chart.rangeLabel}`;
    return (
      <Row wrap justify="space-between" gap="sm">
        <MetricValue
          {...getHeadline(series)}
          unit={series.value === null ? '' : series.valueUnit}
          size="large"
          label={label}
        />
        {changeBadge}
      </Row>
    );
  }
  return (
    <Row wrap justify="space-between" gap="xs">
      <MetricValue {...getHeadline(series)} size={VARIANTS[variant].valueSize} />
      {variant !== 'compact' && changeBadge}
    </Row>
  );
}

/** A chart of any type as a card: its title, headline values and plot. */
export function ChartPanel(props: ChartPanelProps) {
  const { chart, variant, title, onPress, onLongPress } = props;
  const { Container, plotHeight } = VARIANTS[variant];
  const isCompact = variant === 'compact';
  const isSingleStat = chart.type === 'stat' && chart.series.length === 1;
  const defaultTitle =
    isCompact || isSingleStat ? chart.title : `${chart.title} · ${chart.rangeLabel}`;

  return (
    <Container
      gap="xs"
      fill={isCompact}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityLabel={onPress && describeChartPanel(chart)}
    >
      <View style={styles.title}>
        <Text variant="overline" color="textSecondary" numberOfLines={4}>
          {preventQuantityBreaks(title ?? defaultTitle)}
        </Text>
      </View>
      <ChartValues {...props} />
      <ChartPlot
        chart={chart}
        variant={isCompact ? 'compact' : 'full'}
        height={plotHeight}
        isTapEnabled={!onPress}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  // Leaves the corner free for a widget's menu button.
  title: { paddingRight: spacing.xl },
});
