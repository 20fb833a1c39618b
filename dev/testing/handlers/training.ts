import type { HttpHandler } from 'msw';

import type {
  ExerciseTargets,
  ExerciseTargetsPage,
  StarterPlanPage,
  Target,
  WorkoutPlanPage,
  WorkoutPlan,
  WorkoutPlanRequest,
  WorkoutSessionPage,
  WorkoutSession,
} from '../../../src/api';
import { createId, toLocalDate } from '../../../src/lib';
import { buildPage, handleRoute } from '../http';

interface TrainingBackend {
  plans: WorkoutPlan[];
  exerciseTargets: ExerciseTargets[];
  sessions: WorkoutSession[];
}

/** Tests may read and replace this data. */
export const trainingBackend: TrainingBackend = { plans: [], exerciseTargets: [], sessions: [] };

export function buildRaisedTarget(load: number, amount = 5): Target {
  return { load, amount, reason: 'progressed', change: { load: 2.5, amount: 0 } };
}

/** Builds three sets of 102.5 kg for 5 on the bench press, after a session today. */
export function buildExerciseTargets(overrides?: Partial<ExerciseTargets>): ExerciseTargets {
  return {
    exercise: 'bench press',
    setCount: 3,
    measure: 'reps',
    loadKind: 'barbell',
    unit: 'kg',
    target: buildRaisedTarget(102.5),
    followingTargets: [],
    previousSets: [{ load: 100, amount: 5 }],
    lastSession: { localDate: toLocalDate(Date.now()), setCount: 3 },
    ...overrides,
  };
}

export function buildWorkoutPlan(
  { title, steps }: WorkoutPlanRequest,
  id = createId(),
): WorkoutPlan {
  return {
    id,
    title,
    durationMin: 30,
    lastCompletedAt: null,
    steps: steps.map((step) => ({
      reps: null,
      durationSec: null,
      load: null,
      loadUnit: 'kg',
      restSec: 90,
      isSupersetWithNext: false,
      loadType: 'external',
      equipment: 'barbell',
      prescribedAt: new Date(0).toISOString(),
      targets: buildExerciseTargets({ exercise: step.exercise, setCount: step.sets }),
      ...step,
    })),
  };
}

function storeItem<Item extends { id: string }>(items: Item[], item: Item): Item {
  const index = items.findIndex(({ id }) => id === item.id);
  items[index === -1 ? items.length : index] = item;
  return item;
}

export function createTrainingHandlers(): HttpHandler[] {
  Object.assign(trainingBackend, { plans: [], exerciseTargets: [], sessions: [] });
  return [
    handleRoute<ExerciseTargetsPage>('get', '/exercise-targets', () =>
      buildPage(trainingBackend.exerciseTargets),
    ),
    handleRoute<WorkoutPlanPage>('get', '/workout-plans', () => buildPage(trainingBackend.plans)),
    handleRoute<StarterPlanPage>('get', '/workout-plans/starters', () =>
      buildPage([
        buildWorkoutPlan({
          title: 'Full body A',
          steps: [{ exercise: 'squat', sets: 3, reps: 5 }],
        }),
      ]),
    ),
    handleRoute<WorkoutPlan, WorkoutPlanRequest>('post', '/workout-plans', ({ body }) =>
      storeItem(trainingBackend.plans, buildWorkoutPlan(body)),
    ),
    handleRoute<WorkoutPlan, WorkoutPlanRequest>('put', '/workout-plans/:id', ({ body, params }) =>
      storeItem(trainingBackend.plans, buildWorkoutPlan(body, params.id)),
    ),
    handleRoute<void>('delete', '/workout-plans/:id', ({ params }) => {
      trainingBackend.plans = trainingBackend.plans.filter(({ id }) => id !== params.id);
    }),
    handleRoute<WorkoutSessionPage>('get', '/workout-sessions', ({ query }) =>
      buildPage(trainingBackend.sessions.filter(({ state }) => state === query.get('state'))),
    ),
    handleRoute<WorkoutSession, WorkoutSession>('put', '/workout-sessions/:id', ({ body }) =>
      storeItem(trainingBackend.sessions, body),
    ),
  ];
}
