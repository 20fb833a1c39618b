import type { Exercise, WorkoutPlan, WorkoutPlanStep } from '../../../api';
import type { WorkoutEntry } from '../../../entries';
import type { WeightUnit } from '../../../lib';
import type { LoadKind, Measure, PlannedStep } from '../types';
import { computeTarget, hasSimilarAmount, type Prescription } from './computeTarget';
import { getTopSet, listPastSessions } from './history';
import { convertLoad } from './loads';

/** What a target is computed from. All of it is on the phone. */
export interface TrainingContext {
  entriesByExercise: Map<string, WorkoutEntry[]>;
  catalog: Exercise[];
  unit: WeightUnit;
}

type ExerciseTraits = Pick<WorkoutPlanStep, 'loadType' | 'equipment'>;

const DEFAULT_SET_COUNT = 3;
export const DEFAULT_AMOUNTS: Record<Measure, number> = { reps: 10, seconds: 30 };
const DEFAULT_REST_SEC = 90;
const UNKNOWN_TRAITS: ExerciseTraits = { loadType: 'external', equipment: 'other' };

function getLoadKind({ loadType, equipment }: ExerciseTraits): LoadKind {
  if (equipment === 'barbell' || equipment === 'dumbbell' || equipment === 'kettlebell')
    return equipment;
  if (loadType === 'external') return 'other';
  return loadType === 'assisted' ? 'assisted' : 'bodyweight';
}

function getHistory(
  exercise: string,
  measure: Measure,
  { entriesByExercise, unit }: TrainingContext,
) {
  return listPastSessions(entriesByExercise.get(exercise) ?? [], measure, unit);
}

function buildStep(
  exercise: string,
  prescription: Prescription,
  context: TrainingContext,
): PlannedStep {
  const { measure, loadKind, unit, setCount } = prescription;
  const history = getHistory(exercise, measure, context);
  const target = computeTarget(prescription, history);
  const previousSession =
    history.findLast(({ sets }) => sets.some((set) => hasSimilarAmount(set, target.amount))) ??
    history.at(-1);
  return {
    exercise,
    measure,
    loadKind,
    unit,
    setCount,
    target,
    previousSets: previousSession?.sets ?? [],
    restSec: DEFAULT_REST_SEC,
    isSupersetWithNext: false,
  };
}

export function buildPlanStep(planStep: WorkoutPlanStep, context: TrainingContext): PlannedStep {
  const { exercise, sets, reps, durationSec, load, loadUnit, restSec, isSupersetWithNext } =
    planStep;
  const { unit } = context;
  const prescription: Prescription = {
    setCount: sets,
    amount: reps ?? durationSec ?? 0,
    measure: reps === null ? 'seconds' : 'reps',
    load: load === null ? null : convertLoad(load, loadUnit ?? unit, unit),
    loadKind: getLoadKind(planStep),
    unit,
    prescribedAtMs: Date.parse(planStep.prescribedAt),
  };
  return { ...buildStep(exercise, prescription, context), restSec, isSupersetWithNext };
}

/** Builds a step for an exercise outside any plan, with its last session as the prescription. */
export function buildUnplannedStep(exercise: string, context: TrainingContext): PlannedStep {
  const traits = context.catalog.find(({ name }) => name === exercise) ?? UNKNOWN_TRAITS;
  const lastSet = context.entriesByExercise.get(exercise)?.[0]?.sets.at(-1);
  const isTimed = lastSet ? lastSet.reps === null : ['timed', 'cardio'].includes(traits.loadType);
  const measure = isTimed ? 'seconds' : 'reps';
  const history = getHistory(exercise, measure, context);
  const lastSession = history.at(-1);
  // Two sessions count, so that one cut short neither lowers the set count nor passes as complete.
  const setCounts = history.slice(-2).map(({ sets }) => sets.length);
  const prescription: Prescription = {
    setCount: lastSession ? Math.max(...setCounts) : DEFAULT_SET_COUNT,
    amount: getTopSet(lastSession?.sets ?? [])?.amount ?? DEFAULT_AMOUNTS[measure],
    measure,
    load: null,
    loadKind: getLoadKind(traits),
    unit: context.unit,
    prescribedAtMs: lastSession?.occurredAtMs ?? 0,
  };
  return buildStep(exercise, prescription, context);
}

/** Builds the step for `exercise` from the first of `plans` that has it, or else from its history. */
export function buildExerciseStep(
  exercise: string,
  plans: WorkoutPlan[],
  context: TrainingContext,
): PlannedStep {
  const planStep = plans.flatMap((plan) => plan.steps).find((step) => step.exercise === exercise);
  return planStep ? buildPlanStep(planStep, context) : buildUnplannedStep(exercise, context);
}
