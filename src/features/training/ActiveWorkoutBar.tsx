import { useNavigation } from '@react-navigation/native';

import { describeNextSet } from './format';
import { useListExerciseTargetsQuery, useListWorkoutPlansQuery } from '../../api';
import { Column, Icon, Text, Touchable } from '../../components';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, spacing, SummaryThemeProvider } from '../../theme';
import { ElapsedTime, RemainingRest } from './timers/Timers';
import { selectWorkoutInProgress } from './trainingSlice';
import type { Workout } from './types';

/** The minimized workout, above the tabs. */
export function ActiveWorkoutBar() {
  const workout = useAppSelector(selectWorkoutInProgress);
  // The bar is always mounted, so plans and targets stay current for offline use.
  useListWorkoutPlansQuery();
  useListExerciseTargetsQuery();
  return (
    workout && (
      <SummaryThemeProvider>
        <WorkoutBar workout={workout} />
      </SummaryThemeProvider>
    )
  );
}

function WorkoutBar({ workout }: { workout: Workout }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { exerciseName, detail } = describeNextSet(workout);

  return (
    <Touchable
      accessibilityLabel={`${t('training.workout.returnTo', { title: workout.title })}, ${exerciseName}, ${detail}`}
      onPress={() => navigation.navigate('GuidedWorkout')}
      style={styles.bar}
    >
      <Icon name="chevron-up" color="textSecondary" />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {exerciseName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
      {workout.rest ? (
        <RemainingRest rest={workout.rest} />
      ) : (
        <ElapsedTime variant="metricValue" startedAtMs={workout.startedAtMs} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
