import { z } from 'zod';

import type { WorkoutPlan, WorkoutPlanRequest } from '../../../api';
import { t } from '../../../i18n';
import { joinDetails, WEIGHT_UNITS, type WeightUnit } from '../../../lib';
import { formatAmount, formatLoadNumber } from '../format';
import { convertLoad } from '../progression/loads';
import type { PlannedStep } from '../types';

// The steppers keep every number within its limits.
const stepSchema = z.object({
  exercise: z.string(),
  sets: z.number(),
  measure: z.enum(['reps', 'seconds']),
  amount: z.number(),
  /** Null lets the history set the load. */
  load: z.number().nullable(),
  loadUnit: z.enum(WEIGHT_UNITS),
  restSec: z.number(),
  isSupersetWithNext: z.boolean(),
});

export const planFormSchema = z.object({
  title: z.string().trim().min(1, t('training.editor.titleRequired')),
  steps: z.array(stepSchema).min(1, t('training.editor.stepRequired')),
});

export type StepFormValues = z.infer<typeof stepSchema>;
export type PlanFormValues = z.infer<typeof planFormSchema>;

export function toFormValues(plan: WorkoutPlan | undefined, unit: WeightUnit): PlanFormValues {
  const steps = plan?.steps.map(
    ({
      exercise,
      sets,
      reps,
      durationSec,
      load,
      loadUnit,
      restSec,
      isSupersetWithNext,
    }): StepFormValues => ({
      exercise,
      sets,
      measure: reps === null ? 'seconds' : 'reps',
      amount: reps ?? durationSec ?? 1,
      load,
      loadUnit: load && loadUnit ? loadUnit : unit,
      restSec,
      isSupersetWithNext,
    }),
  );
  return { title: plan?.title ?? '', steps: steps ?? [] };
}

export function toNewStepValues({
  exercise,
  setCount,
  measure,
  target,
  unit,
  restSec,
}: PlannedStep): StepFormValues {
  return {
    exercise,
    sets: setCount,
    measure,
    amount: target.amount,
    load: null,
    loadUnit: unit,
    restSec,
    isSupersetWithNext: false,
  };
}

export function toPlanRequest({ title, steps }: PlanFormValues): WorkoutPlanRequest {
  return {
    title,
    steps: steps.map(({ measure, amount, ...step }) => ({
      ...step,
      [measure === 'reps' ? 'reps' : 'durationSec']: amount,
    })),
  };
}

/** Converts for display only: saving a converted load would restart the step's progression. */
export function getStepLoad(step: StepFormValues, unit: WeightUnit): number {
  return convertLoad(step.load ?? 0, step.loadUnit, unit);
}

/** "3 × 5 reps · 100 kg · 90 s rest" */
export function describeStep(step: StepFormValues, unit: WeightUnit): string {
  const load = getStepLoad(step, unit);
  return joinDetails(
    `${step.sets} × ${formatAmount(step.amount, step.measure)}`,
    load > 0 && `${formatLoadNumber(load)} ${unit}`,
    step.isSupersetWithNext
      ? t('training.editor.supersetSummary')
      : t('training.editor.restSummary', { count: step.restSec }),
  );
}
