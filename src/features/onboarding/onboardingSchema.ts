import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { BODY_WEIGHT_KG_BOUNDS } from '../../entries';
import { t } from '../../i18n';
import type { WeightUnit } from '../../lib';
import { convertWeight, formatNumber, parseDecimal } from '../../lib';

export const GOAL_TYPES = ['build_muscle', 'lose_fat', 'strength', 'health'] as const;
export const MAX_NAME_LENGTH = 60;

/** Parses a numeric field that may be left empty, which gives null. */
function buildOptionalNumberSchema(min: number, max: number, { isInteger = false } = {}) {
  const error = t(isInteger ? 'onboarding.integerRange' : 'onboarding.numberRange', {
    min: formatNumber(min),
    max: formatNumber(max),
  });
  const numberSchema = isInteger ? z.int(error) : z.number(error);
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseDecimal(text) ?? NaN)))
    .pipe(numberSchema.min(min, error).max(max, error).nullable());
}

function buildUnitSchema(units: WeightUnit) {
  const weightSchema = buildOptionalNumberSchema(
    Math.ceil(convertWeight(BODY_WEIGHT_KG_BOUNDS.minimum, 'kg', units)),
    Math.floor(convertWeight(BODY_WEIGHT_KG_BOUNDS.maximum, 'kg', units)),
  );
  return z.object({
    goalType: z.enum(GOAL_TYPES, t('onboarding.goal.required')),
    displayName: z.string().trim(),
    units: z.literal(units),
    currentWeight: weightSchema,
    targetWeight: weightSchema,
    kcal: buildOptionalNumberSchema(500, 10_000),
    proteinG: buildOptionalNumberSchema(10, 500),
    workoutsPerWeek: buildOptionalNumberSchema(1, 7, { isInteger: true }),
  });
}

export const onboardingSchema = z.discriminatedUnion('units', [
  buildUnitSchema('kg'),
  buildUnitSchema('lb'),
]);

export type OnboardingFormValues = z.input<typeof onboardingSchema>;
export type OnboardingAnswers = z.output<typeof onboardingSchema>;

export interface StepProps {
  control: Control<OnboardingFormValues, unknown, OnboardingAnswers>;
}
