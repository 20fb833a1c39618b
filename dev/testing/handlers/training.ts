import type { HttpHandler } from 'msw';

import type {
  StarterPlanPage,
  WorkoutPlanPageRead,
  WorkoutPlanRead,
  WorkoutPlanRequest,
  WorkoutSessionPageRead,
  WorkoutSessionRead,
} from '../../../src/api';
import { createId } from '../../../src/lib';
import { buildPage, handleRoute } from '../http';

interface TrainingBackend {
  plans: WorkoutPlanRead[];
  sessions: WorkoutSessionRead[];
}

/** Tests may read and replace this data. */
export const trainingBackend: TrainingBackend = { plans: [], sessions: [] };

export function buildWorkoutPlan(
  { title, steps }: WorkoutPlanRequest,
  id = createId(),
): WorkoutPlanRead {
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
  Object.assign(trainingBackend, { plans: [], sessions: [] });
  return [
    handleRoute<WorkoutPlanPageRead>('get', '/workout-plans', () =>
      buildPage(trainingBackend.plans),
    ),
    handleRoute<StarterPlanPage>('get', '/workout-plans/starters', () =>
      buildPage([
        buildWorkoutPlan({
          title: 'Full body A',
          steps: [{ exercise: 'squat', sets: 3, reps: 5 }],
        }),
      ]),
    ),
    handleRoute<WorkoutPlanRead, WorkoutPlanRequest>('post', '/workout-plans', ({ body }) =>
      storeItem(trainingBackend.plans, buildWorkoutPlan(body)),
    ),
    handleRoute<WorkoutPlanRead, WorkoutPlanRequest>(
      'put',
      '/workout-plans/:id',
      ({ body, params }) => storeItem(trainingBackend.plans, buildWorkoutPlan(body, params.id)),
    ),
    handleRoute<void>('delete', '/workout-plans/:id', ({ params }) => {
      trainingBackend.plans = trainingBackend.plans.filter(({ id }) => id !== params.id);
    }),
    handleRoute<WorkoutSessionPageRead>('get', '/workout-sessions', ({ query }) =>
      buildPage(trainingBackend.sessions.filter(({ state }) => state === query.get('state'))),
    ),
    handleRoute<WorkoutSessionRead, WorkoutSessionRead>(
      'put',
      '/workout-sessions/:id',
      ({ body }) => storeItem(trainingBackend.sessions, body),
    ),
  ];
}
