import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import { formatTarget } from '../format';
import { buildUnplannedStep } from '../progression/buildSteps';
import { useTrainingContext } from '../progression/trainingContext';
import { addExercise } from '../workout/workoutThunks';

const MAX_EXERCISE_COUNT = 6;

/** The lifts done most recently, each with its target. A tap adds one to the workout. */
export function RecentExerciseList() {
  const dispatch = useAppDispatch();
  const context = useTrainingContext();
  const steps = [...context.entriesByExercise]
    .filter(([, [lastEntry]]) => lastEntry?.sets.some((set) => set.reps !== null))
    .slice(0, MAX_EXERCISE_COUNT)
    .map(([exercise]) => buildUnplannedStep(exercise, context));
  if (steps.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('training.exercise.recent')} />
      <ListGroup>
        {steps.map((step) => (
          <ListRow
            key={step.exercise}
            icon="add"
            title={capitalizeFirst(step.exercise)}
            subtitle={formatTarget(step)}
            onPress={() => dispatch(addExercise(step.exercise))}
          />
        ))}
      </ListGroup>
    </>
  );
}
