import type { WorkoutEntry, WorkoutSet } from './entry';
import { convertWeight, sumBy, type WeightUnit } from '../lib';

/** Returns the canonical name of the one exercise that `entry` holds. */
export function getExerciseName(entry: WorkoutEntry): string {
  return entry.sets[0]?.exercise ?? '';
}

export function getWorkingSets(sets: readonly WorkoutSet[]): WorkoutSet[] {
  return sets.filter((set) => set.setType !== 'warmup');
}

export function getSetLoad(set: WorkoutSet, unit: WeightUnit): number {
  return convertWeight(set.load, set.loadUnit, unit);
}

export function getTopLoad(sets: readonly WorkoutSet[], unit: WeightUnit): number {
  return sets.reduce((topLoad, set) => Math.max(topLoad, getSetLoad(set, unit)), 0);
}

/** Returns the sum of load times reps over the working sets. */
export function calculateVolume(sets: readonly WorkoutSet[], unit: WeightUnit): number {
  return sumBy(getWorkingSets(sets), (set) => getSetLoad(set, unit) * (set.reps ?? 0));
}

/** Returns the best Epley estimate among the working sets, or 0 when none has reps and a load. */
export function estimateOneRepMax(sets: readonly WorkoutSet[], unit: WeightUnit): number {
  const estimates = getWorkingSets(sets).map((set) =>
    set.reps ? getSetLoad(set, unit) * (1 + set.reps / 30) : 0,
  );
  return Math.max(0, ...estimates);
}
