import type { Exercise, ExerciseTargets, WorkoutPlanStep } from '../../../api';
import type { WorkoutEntry } from '../../../entries';
import type { WeightUnit } from '../../../lib';
import type { Measure, PlannedStep } from '../types';
import { buildUnchangedTarget, chooseTarget, listUnsyncedSets } from './chooseTarget';
import { getTopSet, listPastSessions } from './history';
import { BAR_LOAD } from './loads';

/** What a step is built from. All of it is stored on the phone. */
export interface TrainingContext {
  entriesByExercise: Map<string, WorkoutEntry[]>;
  exerciseTargets: ExerciseTargets[];
  catalog: Exercise[];
  unit: WeightUnit;
}

const DEFAULT_SET_COUNT = 3;
export const DEFAULT_AMOUNTS: Record<Measure, number> = { reps: 10, seconds: 30 };
const DEFAULT_PACING = { restSec: 90, isSupersetWithNext: false };
const UNKNOWN_EXERCISE = { loadType: 'external', loadKind: 'other' } as const;

function buildStep(targets: ExerciseTargets, context: TrainingContext): PlannedStep {
  const { exercise, measure, loadKind, unit, setCount } = targets;
  const history = listPastSessions(context.entriesByExercise.get(exercise) ?? [], measure, unit);
  const unsyncedSets = listUnsyncedSets(targets, history);
  const target = chooseTarget(targets, unsyncedSets);
  const previousSets = unsyncedSets.length > 0 ? unsyncedSets : targets.previousSets;
  return { exercise, measure, loadKind, unit, setCount, target, previousSets, ...DEFAULT_PACING };
}

/** Builds a step for which the server has sent no target. It repeats the last session, if any. */
function buildStepWithoutTargets(exercise: string, context: TrainingContext): PlannedStep {
  const { unit } = context;
  const { loadType, loadKind } =
    context.catalog.find(({ name }) => name === exercise) ?? UNKNOWN_EXERCISE;
  const entries = context.entriesByExercise.get(exercise) ?? [];
  const lastSet = entries[0]?.sets.at(-1);
  const isTimed = lastSet ? lastSet.reps === null : ['timed', 'cardio'].includes(loadType);
  const measure = isTimed ? 'seconds' : 'reps';
  const previousSets = listPastSessions(entries, measure, unit).at(-1)?.sets ?? [];
  const topSet = getTopSet(previousSets);
  const firstLoad = loadKind === 'barbell' ? BAR_LOAD[unit] : 0;
  const target = topSet
    ? buildUnchangedTarget(topSet, 'repeated')
    : buildUnchangedTarget({ amount: DEFAULT_AMOUNTS[measure], load: firstLoad }, 'first');
  const setCount = previousSets.length || DEFAULT_SET_COUNT;
  return { exercise, measure, loadKind, unit, setCount, target, previousSets, ...DEFAULT_PACING };
}

export function buildPlanStep(
  { targets, restSec, isSupersetWithNext }: WorkoutPlanStep,
  context: TrainingContext,
): PlannedStep {
  return { ...buildStep(targets, context), restSec, isSupersetWithNext };
}

export function buildUnplannedStep(exercise: string, context: TrainingContext): PlannedStep {
  const targets = context.exerciseTargets.find((item) => item.exercise === exercise);
  return targets ? buildStep(targets, context) : buildStepWithoutTargets(exercise, context);
}
