import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { ChangeBadge } from './ChangeBadge';
import { getHeadline } from './chartModel';
import type { Chart } from '../../../api';
import { Column, Divider, MetricValue, Row, Text } from '../../../components';
import { SeriesSwatch } from '../../../components/charts';
import { spacing } from '../../../theme';

/** The headline values of several series, in two columns. Above a plot, this is its legend. */
export function SeriesGrid({ chart }: { chart: Chart }) {
  const hasPlot = chart.type !== 'stat';
  return (
    <Row wrap gap="xs" align="flex-start" style={styles.grid}>
      {chart.series.map((series, index) => (
        <Column
          key={series.metric.key}
          gap="xxs"
          style={chart.series.length === 3 && hasPlot ? styles.thirdWidth : styles.halfWidth}
        >
          <Row gap="xs">
            {hasPlot && <SeriesSwatch seriesIndex={index} />}
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {series.metric.label}
            </Text>
          </Row>
          <MetricValue {...getHeadline(series)} />
          {!hasPlot && (
            <Row>
              <ChangeBadge change={series.change} />
            </Row>
          )}
        </Column>
      ))}
    </Row>
  );
}

/** One row a series, for the summary widget. */
export function SeriesTable({ chart }: { chart: Chart }) {
  return chart.series.map((series, index) => (
    <Fragment key={series.metric.key}>
      {index > 0 && <Divider />}
      <Row style={styles.tableRow}>
        <Column fill>
          <Text variant="caption" color="textSecondary">
            {series.metric.label}
          </Text>
          <MetricValue {...getHeadline(series)} />
        </Column>
        <ChangeBadge change={series.change} />
      </Row>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  grid: { paddingVertical: spacing.xs },
  halfWidth: { flexBasis: '45%', flexGrow: 1 },
  thirdWidth: { maxWidth: '100%', flexGrow: 1 },
  tableRow: { paddingVertical: spacing.xs },
});
