import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import type { Workout } from '../types';
import { workoutFinished } from '../workout/workoutEvents';
import { countSets } from '../workout/workoutStatus';

/** Returns a function that ends `workout`, after a question if sets remain. */
export function useFinishWorkout(workout: Workout): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { completedCount, totalCount } = countSets(workout);

  return async () => {
    const question = completedCount > 0 ? 'finishEarly' : 'discard';
    const isConfirmed =
      completedCount === totalCount ||
      (await confirm({
        title: t(`training.workout.${question}.title`, { count: totalCount - completedCount }),
        message: t(`training.workout.${question}.message`),
        confirmLabel: t(`training.workout.${question}.confirm`),
        cancelLabel: t('training.workout.keepGoing'),
        isDestructive: completedCount === 0,
      }));
    if (!isConfirmed) return;
    if (completedCount === 0) navigation.goBack();
    dispatch(workoutFinished());
  };
}
