import { View } from 'react-native';

import { t } from '../../i18n';
import { formatDate, formatPastDate } from '../../lib';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Row } from '../layout/Flex';
import { Text } from '../Text';
import { formatSeriesValue } from './chartText';
import { SeriesSwatch } from './SeriesSwatch';
import type { ChartData, TouchTarget } from './types';

interface ChartTooltipProps {
  data: ChartData;
  target: TouchTarget;
  chartWidth: number;
}

export function ChartTooltip({ data, target: { date, x }, chartWidth }: ChartTooltipProps) {
  const styles = useStyles();
  const isLeftOfTarget = x > chartWidth / 2;
  // The spacer shrinks when the tooltip would otherwise overflow a narrow chart.
  const spacerWidth = (isLeftOfTarget ? chartWidth - x : x) + spacing.card;

  return (
    <View style={[styles.container, { flexDirection: isLeftOfTarget ? 'row-reverse' : 'row' }]}>
      <View style={[styles.spacer, { width: spacerWidth }]} />
      <View style={styles.tooltip}>
        <Text variant="footnote" color="textSecondary">
          {data.interval === 'week'
            ? t('charts.weekOf', { date: formatDate(date, 'short') })
            : formatPastDate(date)}
        </Text>
        {data.series.map((series, index) => {
          const point = series.points.find((candidate) => candidate.date === date);
          return (
            <Row key={index} gap="xs">
              {data.series.length > 1 && <SeriesSwatch seriesIndex={index} />}
              <Text variant="label">
                {point ? formatSeriesValue(point.value, series) : t('charts.notLogged')}
              </Text>
            </Row>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  spacer: { flexShrink: 1 },
  tooltip: {
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radius.small,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceInset,
  },
}));
