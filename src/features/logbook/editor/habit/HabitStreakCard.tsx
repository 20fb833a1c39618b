import { shallowEqual } from 'react-redux';

import { Column, Icon, MetricValue, Row, Text } from '../../../../components';
import { t } from '../../../../i18n';
import { addLocalDays, formatDate, formatNumber } from '../../../../lib';
import { useAppSelector } from '../../../../store/hooks';
import { selectHabitStreak } from '../../summary/habitStreaks';
import { useEditedEntry } from '../EditedEntryContext';
import { EntrySummaryCard } from '../EntrySummaryCard';

const PREVIOUS_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1];

/** The streak and the week that end on the edited entry's date, as they will be once it is saved. */
export function HabitStreakCard({ habitKey, isDone }: { habitKey: string; isDone: boolean }) {
  const { localDate } = useEditedEntry();
  const previousDates = PREVIOUS_DAY_OFFSETS.map((offset) => addLocalDays(localDate, offset));
  const previousStreaks = useAppSelector(
    (state) => previousDates.map((date) => selectHabitStreak(state, habitKey, date)),
    shallowEqual,
  );
  const streak = isDone ? (previousStreaks.at(-1) ?? 0) + 1 : 0;
  const streaks = [...previousStreaks, streak];

  return (
    <EntrySummaryCard>
      <MetricValue
        size="large"
        value={formatNumber(streak)}
        unit={t('logbook.habit.streakUnit', { count: streak })}
      />
      <Row
        accessible
        role="img"
        aria-label={t('logbook.habit.week', { count: streaks.filter(Boolean).length })}
        gap="none"
        justify="space-between"
      >
        {[...previousDates, localDate].map((date, index) => (
          <Column key={date} align="center" gap="xxs">
            <Icon
              name={streaks[index] ? 'checkmark-circle' : 'ellipse'}
              color={streaks[index] ? 'brand' : 'surfaceInset'}
              size={32}
            />
            <Text variant="footnote" color="textSecondary">
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          </Column>
        ))}
      </Row>
    </EntrySummaryCard>
  );
}
