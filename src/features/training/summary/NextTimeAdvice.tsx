import { useListWorkoutPlansQuery } from '../../../api';
import { Text } from '../../../components';
import { t } from '../../../i18n';
import { formatLoadOrAmount } from '../format';
import { buildPlanStep, buildUnplannedStep } from '../progression/buildSteps';
import { useTrainingContext } from '../progression/trainingContext';
import type { Workout } from '../types';
import { listPerformedSteps } from '../workout/workoutStatus';

const CHANGE_REASONS = ['progressed', 'deloaded'] as const;

/** Says which targets this workout has changed. */
export function NextTimeAdvice({ workout }: { workout: Workout }) {
  const context = useTrainingContext();
  const plan = useListWorkoutPlansQuery().data?.results.find(({ id }) => id === workout.planId);
  const exercises = new Set(listPerformedSteps(workout).map((step) => step.exercise));
  const nextSteps = [...exercises].map((exercise) => {
    const planStep = plan?.steps.find((step) => step.exercise === exercise);
    return planStep ? buildPlanStep(planStep, context) : buildUnplannedStep(exercise, context);
  });

  const sentences = CHANGE_REASONS.flatMap((reason) => {
    const targets = nextSteps
      .filter((step) => step.target.reason === reason)
      .map((step) =>
        t('training.summary.nextTarget', {
          exercise: step.exercise,
          target: formatLoadOrAmount(step.target, step),
        }),
      );
    return targets.length > 0
      ? t(`training.summary.${reason}`, { targets: targets.join(', ') })
      : [];
  });
  const isUnsynced = nextSteps.some((step) => step.target.reason === 'repeated');
  const fallback = t(isUnsynced ? 'training.summary.unsynced' : 'training.summary.unchanged');
  return <Text color="textSecondary">{sentences.join(' ') || fallback}</Text>;
}
