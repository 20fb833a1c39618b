import type { Measure, PlannedStep, SetValues, Workout } from './types';
import { t } from '../../i18n';
import {
  capitalizeFirst,
  capitalizeProperNouns,
  formatNumber,
  formatSignedNumber,
} from '../../lib';
import { getCurrentStep, getNextSetValues } from './workout/workoutStatus';

type Units = Pick<PlannedStep, 'measure' | 'unit'>;

/** Plates come in quarters, so a load keeps two decimals. */
export function formatLoadNumber(load: number): string {
  return formatNumber(load, 2);
}

/** "5 reps", "45 s" */
export function formatAmount(amount: number, measure: Measure): string {
  return t(`training.amount.${measure}`, { count: amount });
}

/** "102.5 kg × 5", "24 kg × 45 s", "10 reps" */
export function formatSet({ amount, load }: SetValues, { measure, unit }: Units): string {
  if (load === 0) return formatAmount(amount, measure);
  return `${formatLoadNumber(load)} ${unit} × ${measure === 'reps' ? amount : formatAmount(amount, measure)}`;
}

/** "3 × 5 · 102.5 kg", "3 × 45 s" */
export function formatTarget({ setCount, target, measure, unit }: PlannedStep): string {
  const sets = `${setCount} × ${measure === 'reps' ? target.amount : formatAmount(target.amount, measure)}`;
  return target.load === 0 ? sets : `${sets} · ${formatLoadNumber(target.load)} ${unit}`;
}

/** Formats the load of `values`, or without one its amount, unsigned: "2.5 kg", "2 reps". */
export function formatLoadOrAmount({ amount, load }: SetValues, { measure, unit }: Units): string {
  return load === 0
    ? formatAmount(Math.abs(amount), measure)
    : `${formatLoadNumber(Math.abs(load))} ${unit}`;
}

/** "+2.5", "−1" */
export function formatChangeNumber({ amount, load }: SetValues): string {
  return formatSignedNumber(load || amount, 2);
}

export function formatExerciseList(exercises: string[]): string {
  return capitalizeFirst(capitalizeProperNouns(exercises.join(', ')));
}

/** Returns the coach's one line on why `step` has its target. */
export function explainTarget(step: PlannedStep): string {
  const { reason, change } = step.target;
  if (reason === 'first' && step.loadKind === 'bodyweight')
    return t('training.reason.firstUnloaded');
  const isAssistanceChanged = step.loadKind === 'assisted' && change.load !== 0;
  const assistanceReason = reason === 'progressed' ? 'lessHelp' : 'moreHelp';
  return t(`training.reason.${isAssistanceChanged ? assistanceReason : reason}`, {
    change: formatLoadOrAmount(change, step),
  });
}

export function describeNextSet(workout: Workout): { exerciseName: string; detail: string } {
  const step = getCurrentStep(workout);
  if (!step) {
    const detail = t(
      workout.steps.length > 0
        ? 'training.workout.allDone.status'
        : 'training.workout.empty.status',
    );
    return { exerciseName: workout.title, detail };
  }
  const position = t('training.set.position', {
    number: step.completedSets.length + 1,
    total: step.setCount,
  });
  return {
    exerciseName: capitalizeFirst(step.exercise),
    detail: `${position} · ${formatSet(getNextSetValues(step), step)}`,
  };
}
