import type { WorkoutPlan } from '../../../api';
import { t } from '../../../i18n';
import { createId, toLocalDate } from '../../../lib';
import type { AppThunk } from '../../../store/hooks';
import { buildPlanStep, buildUnplannedStep } from '../progression/buildSteps';
import { selectTrainingContext } from '../progression/trainingContext';
import type { PlannedStep, Workout, WorkoutStep } from '../types';
import { stepAdded, stepSwapped, workoutStarted } from './workoutEvents';

type SessionFields = Partial<Pick<Workout, 'id' | 'planId' | 'startedAtMs'>>;

function toWorkoutStep(step: PlannedStep): WorkoutStep {
  return { ...step, id: createId(), isSkipped: false, completedSets: [] };
}

/** Opens the workout screen. A workout that is already in progress is kept. */
function startWorkout(
  title: string,
  steps: PlannedStep[],
  { id = createId(), planId = null, startedAtMs = Date.now() }: SessionFields = {},
): AppThunk {
  return (dispatch, _getState, { navigate }) => {
    const localDate = toLocalDate(startedAtMs);
    dispatch(
      workoutStarted({
        id,
        planId,
        title,
        steps: steps.map(toWorkoutStep),
        startedAtMs,
        localDate,
      }),
    );
    navigate('GuidedWorkout');
  };
}

export function startPlanWorkout(plan: WorkoutPlan, session?: SessionFields): AppThunk {
  return (dispatch, getState) => {
    const steps = plan.steps.map((step) => buildPlanStep(step, selectTrainingContext(getState())));
    dispatch(startWorkout(plan.title, steps, { ...session, planId: plan.id }));
  };
}

export function startUnplannedWorkout(exercises: string[]): AppThunk {
  return (dispatch, getState) => {
    const steps = exercises.map((exercise) =>
      buildUnplannedStep(exercise, selectTrainingContext(getState())),
    );
    dispatch(startWorkout(t('training.workout.defaultTitle'), steps));
  };
}

/** Adds `exercise` to the workout: at the end, or in place of the step `replacedStepId`. */
export function addExercise(exercise: string, replacedStepId?: string): AppThunk {
  return (dispatch, getState) => {
    const step = toWorkoutStep(buildUnplannedStep(exercise, selectTrainingContext(getState())));
    dispatch(
      replacedStepId ? stepSwapped({ stepId: replacedStepId, replacement: step }) : stepAdded(step),
    );
  };
}
