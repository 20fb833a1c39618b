import { sumBy } from '../../../lib';
import type { SetValues, Workout, WorkoutStep } from '../types';
import { countRemainingSets } from './stepOrder';

export const INACTIVITY_TIMEOUT_MS = 3 * 60 * 60 * 1000;

export function isInProgress({ state }: Workout): boolean {
  return state === 'active' || state === 'resting';
}

/** Returns the step whose set is next, or null when no set remains. */
export function getCurrentStep({ steps, stepIndex }: Workout): WorkoutStep | null {
  const step = steps[stepIndex];
  return step && countRemainingSets(step) > 0 ? step : null;
}

export function countSets({ steps }: Workout): { completedCount: number; totalCount: number } {
  const completedCount = sumBy(steps, (step) => step.completedSets.length);
  return { completedCount, totalCount: completedCount + sumBy(steps, countRemainingSets) };
}

/** Returns the prefilled values of the next set. A load that the user changed carries over. */
export function getNextSetValues({ target, completedSets }: WorkoutStep): SetValues {
  return { amount: target.amount, load: completedSets.at(-1)?.load ?? target.load };
}

/** Returns when the workout next changes state without an action from the user. */
export function getNextDeadlineMs({ rest, lastActionAtMs }: Workout): number {
  return rest?.endsAtMs ?? lastActionAtMs + INACTIVITY_TIMEOUT_MS;
}

export function listPerformedSteps({ steps }: Workout): WorkoutStep[] {
  return steps.filter((step) => step.completedSets.length > 0);
}
