import { useWindowDimensions, View } from 'react-native';

import { ListRow, SummaryCard, Text } from '../../components';
import type { ChartData } from '../../components/charts';
import { LineChart } from '../../components/charts';
import { t } from '../../i18n';
import { addLocalDays, formatNumber } from '../../lib';
import { createThemedStyles, radius, spacing } from '../../theme';

const MIN_WINDOW_HEIGHT_FOR_CHART = 760;
const START_DATE = '2027-01-01';
const LATEST_VALUE_KG = 116.7;
const VALUES_KG = [104, 106.5, 105.8, 110, 109.5, 113, LATEST_VALUE_KG];
const EXAMPLE_CHART: ChartData = {
  startDate: START_DATE,
  endDate: addLocalDays(START_DATE, VALUES_KG.length - 1),
  interval: 'day',
  series: [
    {
      label: t('auth.example.metric'),
      unit: 'kg',
      decimals: 1,
      isLevel: true,
      points: VALUES_KG.map((value, index) => ({ date: addLocalDays(START_DATE, index), value })),
    },
  ],
};

function NoteBubble() {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text>{t('auth.example.note')}</Text>
    </View>
  );
}

/** An illustration of a note becoming an entry and a trend. */
export function ExampleCard() {
  const styles = useStyles();
  const hasRoomForChart = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_CHART;
  return (
    <View aria-hidden style={styles.container}>
      <SummaryCard>
        <NoteBubble />
        <ListRow
          icon="barbell"
          title={t('auth.example.exercise')}
          subtitle={t('auth.example.metric')}
          value={formatNumber(LATEST_VALUE_KG)}
          unit="kg"
        />
        {hasRoomForChart && <LineChart data={EXAMPLE_CHART} variant="sparkline" height={64} />}
      </SummaryCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { pointerEvents: 'none' },
  bubble: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radius.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.surfaceInset,
  },
}));
