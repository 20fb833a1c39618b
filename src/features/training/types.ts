import type { ExerciseTargets } from '../../api';
import type { LocalDate, WeightUnit } from '../../lib';

/** What a set's `amount` counts. */
export type Measure = ExerciseTargets['measure'];

/** How an exercise is loaded. For `bodyweight` the load is added; for `assisted` it is help. */
export type LoadKind = ExerciseTargets['loadKind'];

export interface SetValues {
  amount: number;
  load: number;
}

export interface CompletedSet extends SetValues {
  completedAtMs: number;
}

export interface Target extends SetValues {
  /** `repeated` is the phone's own, for a last session that the server has no target after. */
  reason: ExerciseTargets['target']['reason'] | 'repeated';
  /** The difference from the last session. At most one of its two values is not zero. */
  change: SetValues;
}

/** An exercise with the target that the coach has set for it. */
export interface PlannedStep {
  exercise: string;
  measure: Measure;
  loadKind: LoadKind;
  unit: WeightUnit;
  setCount: number;
  restSec: number;
  isSupersetWithNext: boolean;
  target: Target;
  previousSets: SetValues[];
}

/** One exercise of a workout. Its `id` is also the ID of the entry that holds its sets. */
export interface WorkoutStep extends PlannedStep {
  id: string;
  isSkipped: boolean;
  completedSets: CompletedSet[];
}

export interface Rest {
  /** The step whose set began this rest. */
  stepId: string;
  startedAtMs: number;
  endsAtMs: number;
}

export interface Workout {
  id: string;
  planId: string | null;
  title: string;
  state: 'active' | 'resting' | 'completed' | 'abandoned';
  steps: WorkoutStep[];
  stepIndex: number;
  rest: Rest | null;
  /** The start date. Every set belongs to it, even one after midnight. */
  localDate: LocalDate;
  startedAtMs: number;
  lastActionAtMs: number;
}
