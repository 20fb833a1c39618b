import { WorkoutInProgress } from './WorkoutInProgress';
import { EmptyState, StackScreen } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { WorkoutSummary } from '../summary/WorkoutSummary';
import { selectWorkout } from '../trainingSlice';
import { countSets, isInProgress } from '../workout/workoutStatus';

export function GuidedWorkoutScreen({ navigation }: ScreenProps<'GuidedWorkout'>) {
  const workout = useAppSelector(selectWorkout);
  if (workout && isInProgress(workout)) return <WorkoutInProgress workout={workout} />;
  if (workout && countSets(workout).completedCount > 0) return <WorkoutSummary workout={workout} />;

  return (
    <StackScreen leading="close">
      <EmptyState
        icon="barbell"
        title={t('training.workout.none.title')}
        message={t('training.workout.none.message')}
        action={{
          label: t('training.workout.none.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Train' }),
        }}
      />
    </StackScreen>
  );
}
