import { z } from 'zod';

import type { Goal, GoalInputRequest, Metric } from '../../../api';
import { t } from '../../../i18n';
import { formatDecimalInput, parseDecimal } from '../../../lib';

export const GOAL_DIRECTIONS = ['atLeast', 'toward', 'atMost'] as const;
export const GOAL_PERIODS = ['day', 'week'] as const;

const TARGET_ERROR = t('progress.goals.targetInvalid');

export const goalFormSchema = z.object({
  metric: z
    .custom<Metric | null>()
    .transform((metric) => metric?.key)
    .pipe(z.string(t('progress.goals.metricRequired'))),
  target: z
    .string()
    .transform((text) => parseDecimal(text))
    .pipe(z.number(TARGET_ERROR).positive(TARGET_ERROR)),
  direction: z.enum(GOAL_DIRECTIONS),
  period: z.enum(GOAL_PERIODS),
  active: z.boolean(),
}) satisfies z.ZodType<GoalInputRequest>;

export type GoalFormValues = z.input<typeof goalFormSchema>;
export type GoalFormOutput = z.output<typeof goalFormSchema>;

/** Returns the direction and period that people usually mean for `metric`. */
export function getGoalDefaults(metric: Metric | null): Pick<Goal, 'direction' | 'period'> {
  const isWorkoutMetric = metric?.entryKind === 'workout';
  const isTowardTarget = metric?.key === 'kcal' || (metric?.isLevel && !isWorkoutMetric);
  return {
    direction: isTowardTarget ? 'toward' : 'atLeast',
    period: isWorkoutMetric && !metric.isLevel ? 'week' : 'day',
  };
}

export function buildNewGoalValues(metric: Metric | null): GoalFormValues {
  return { metric, target: '', active: true, ...getGoalDefaults(metric) };
}

export function toGoalFormValues({
  metricInfo,
  progress,
  direction,
  period,
  active,
}: Goal): GoalFormValues {
  return {
    metric: metricInfo,
    target: formatDecimalInput(progress.target),
    direction,
    period,
    active,
  };
}
