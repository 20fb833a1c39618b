import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { SummaryLayout } from './SummaryLayout';
import { useUnits } from '../../../api';
import { Column, Row, Text } from '../../../components';
import { calculateVolume, getWorkingSets, selectWorkoutEntries } from '../../../entries';
import { t } from '../../../i18n';
import { formatDate, formatNumber } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { createThemedStyles } from '../../../theme';
import { useTrainingWeek } from '../../training';

function DayCell({ hasWorkout }: { hasWorkout: boolean }) {
  const styles = useStyles();
  return <View style={[styles.day, hasWorkout && styles.trainedDay]} />;
}

export function TrainingSummary({ targetDayCount }: { targetDayCount: number | undefined }) {
  const navigation = useNavigation();
  const unit = useUnits();
  const days = useTrainingWeek();
  const trainedDates = days.filter((day) => day.hasWorkout).map((day) => day.localDate);
  const workouts = useAppSelector(selectWorkoutEntries).filter(({ localDate }) =>
    trainedDates.includes(localDate),
  );
  const sets = getWorkingSets(workouts.flatMap((workout) => workout.sets));
  const volume = calculateVolume(sets, unit);

  return (
    <SummaryLayout
      label={t('chat.today.trainingDays')}
      value={trainedDates.length}
      target={targetDayCount ?? days.length}
      caption={
        targetDayCount
          ? t('chat.today.ofDays', { count: targetDayCount })
          : t('chat.today.days', { count: trainedDates.length })
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Train' })}
    >
      <Column gap="xs">
        <Text variant="overline" color="textSecondary">
          {t('chat.today.thisWeek')}
        </Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{t('chat.today.sets', { count: sets.length })}</Text>
          {volume > 0 && t('chat.today.volume', { volume: formatNumber(volume, 0), unit })}
        </Text>
      </Column>
      <Row gap="xs" aria-hidden>
        {days.map(({ localDate, hasWorkout }) => (
          <Column key={localDate} fill gap="xs">
            <DayCell hasWorkout={hasWorkout} />
            <Text variant="footnote" color="textSecondary" align="center">
              {formatDate(localDate, 'weekdayNarrow')}
            </Text>
          </Column>
        ))}
      </Row>
    </SummaryLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { height: 24, borderRadius: 7, backgroundColor: colors.surfaceInset },
  trainedDay: { backgroundColor: colors.brand },
}));
