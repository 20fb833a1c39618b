import { View } from 'react-native';

import { selectTrainingDates } from './selectors';
import { Card, Column, Icon, Row, Text, useIsNarrowWindow } from '../../../components';
import { t } from '../../../i18n';
import {
  addLocalDays,
  formatDate,
  getWeekStart,
  type LocalDate,
  parseLocalDate,
  useToday,
} from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { createThemedStyles, radius } from '../../../theme';

interface TrainingDay {
  localDate: LocalDate;
  isToday: boolean;
  hasWorkout: boolean;
}

export function useTrainingWeek(): TrainingDay[] {
  const today = useToday();
  const trainingDates = useAppSelector(selectTrainingDates);
  return Array.from({ length: 7 }, (_, index) => {
    const localDate = addLocalDays(getWeekStart(today), index);
    return { localDate, isToday: localDate === today, hasWorkout: trainingDates.has(localDate) };
  });
}

export function WeekCard({ days }: { days: TrainingDay[] }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <Card>
      <Row gap="none" justify="space-between">
        {days.map(({ localDate, isToday, hasWorkout }) => (
          <Column
            key={localDate}
            gap="xs"
            align="center"
            accessible
            aria-label={t(hasWorkout ? 'training.week.trained' : 'training.week.notTrained', {
              day: formatDate(localDate, 'weekday'),
            })}
          >
            <Text variant="caption" color="textSecondary">
              {formatDate(localDate, 'weekdayNarrow')}
            </Text>
            <View
              style={[
                styles.day,
                isNarrow && styles.smallDay,
                hasWorkout && styles.trained,
                isToday && styles.today,
              ]}
            >
              {hasWorkout ? (
                <Icon name="checkmark" size={16} color="onPrimary" />
              ) : (
                <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
                  {parseLocalDate(localDate).getDate()}
                </Text>
              )}
            </View>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceInset,
  },
  smallDay: { width: 30, height: 30 },
  trained: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.brand },
}));
