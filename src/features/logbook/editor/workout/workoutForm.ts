import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  DISTANCE_BOUNDS,
  DURATION_SEC_BOUNDS,
  LOAD_BOUNDS,
  REPS_BOUNDS,
  RPE_BOUNDS,
  type WorkoutSet,
} from '../../../../entries';
import { t } from '../../../../i18n';
import { formatDuration, parseDecimal, parseDuration, WEIGHT_UNITS } from '../../../../lib';
import { buildNumberTextSchema, type NumberRule } from '../numberSchemas';

export type SetField = 'load' | 'reps' | 'rpe' | 'duration' | 'distance';

export const SET_TYPES = ['working', 'warmup', 'drop', 'failure'] as const;
export const TRACKING_MODES = ['reps', 'duration', 'distance', 'carry'] as const;

export type TrackingMode = (typeof TRACKING_MODES)[number];

/** The columns of the set table. */
export const TRACKED_FIELDS: Record<TrackingMode, SetField[]> = {
  reps: ['load', 'reps', 'rpe'],
  duration: ['load', 'duration', 'rpe'],
  distance: ['distance', 'duration', 'rpe'],
  carry: ['load', 'distance', 'duration'],
};

export function inferTrackingMode(sets: readonly WorkoutSet[]): TrackingMode {
  if (sets.some((set) => set.distanceM)) return sets.some((set) => set.load) ? 'carry' : 'distance';
  return sets.some((set) => set.reps === null) ? 'duration' : 'reps';
}

function buildSetFieldSchema(field: SetField, rule: Omit<NumberRule, 'label'>) {
  return buildNumberTextSchema(
    { label: t(`logbook.workout.fields.${field}`), ...rule },
    { isOptional: true },
  );
}

const setSchema = z
  .object({
    setType: z.enum(SET_TYPES),
    load: buildSetFieldSchema('load', { bounds: LOAD_BOUNDS }),
    reps: buildSetFieldSchema('reps', { bounds: REPS_BOUNDS, isInteger: true }),
    rpe: buildSetFieldSchema('rpe', { bounds: RPE_BOUNDS }),
    duration: buildSetFieldSchema('duration', {
      bounds: DURATION_SEC_BOUNDS,
      parse: parseDuration,
      formatBound: formatDuration,
      invalidMessage: t('logbook.validation.duration'),
    }),
    distance: buildSetFieldSchema('distance', { bounds: DISTANCE_BOUNDS }),
    /** The stored set that the row was filled from. */
    sourceSet: z.custom<WorkoutSet>().nullable(),
  })
  .refine(
    ({ reps, duration, distance }) => reps.trim() || duration.trim() || parseDecimal(distance),
    {
      path: ['reps'],
      message: t('logbook.workout.emptySet'),
    },
  );

export const workoutFormSchema = z.object({
  exercise: z.string().min(1, t('logbook.workout.exerciseRequired')),
  trackingMode: z.enum(TRACKING_MODES),
  unit: z.enum(WEIGHT_UNITS),
  sets: z.array(setSchema),
});

export type SetValues = z.infer<typeof setSchema>;
export type WorkoutValues = z.infer<typeof workoutFormSchema>;
export type WorkoutForm = UseFormReturn<WorkoutValues>;

/** A row shows one message for all its cells. */
export function findSetError(set: SetValues): string | undefined {
  return setSchema.safeParse(set).error?.issues[0]?.message;
}
