import { selectNextPlan, selectTrainingDates } from './selectors';
import { useListWorkoutPlansQuery } from '../../../api';
import { Chip } from '../../../components';
import { t } from '../../../i18n';
import { useToday } from '../../../lib';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectWorkoutInProgress } from '../trainingSlice';
import { startPlanWorkout } from '../workout/workoutThunks';

/** Starts the plan that is up next. It shows until the user has trained today. */
export function NextPlanChip() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const plans = useListWorkoutPlansQuery().data?.results;
  const plan = useAppSelector((state) => plans && selectNextPlan(state, plans));
  const hasTrained = useAppSelector(
    (state) => Boolean(selectWorkoutInProgress(state)) || selectTrainingDates(state).has(today),
  );
  if (!plan || hasTrained) return null;

  return (
    <Chip
      label={t('chat.suggestions.startPlan', { title: plan.title })}
      onPress={() => dispatch(startPlanWorkout(plan))}
    />
  );
}
