import type { UnknownAction } from '@reduxjs/toolkit';

import type { WorkoutStep } from '../../src/features/training/types';
import { workoutStarted } from '../../src/features/training/workout/workoutEvents';
import { createId, toLocalDate } from '../../src/lib';

/** Builds three sets of 100 kg for 5. The step's ID is `exercise`. */
export function buildWorkoutStep(exercise: string, overrides?: Partial<WorkoutStep>): WorkoutStep {
  return {
    id: exercise,
    exercise,
    measure: 'reps',
    loadKind: 'barbell',
    unit: 'kg',
    setCount: 3,
    restSec: 90,
    isSupersetWithNext: false,
    isSkipped: false,
    target: { amount: 5, load: 100, reason: 'planned', change: { amount: 0, load: 0 } },
    previousSets: [],
    completedSets: [],
    ...overrides,
  };
}

export function buildStartEvent(steps: WorkoutStep[], startedAtMs: number): UnknownAction {
  const localDate = toLocalDate(startedAtMs);
  return workoutStarted(
    { id: createId(), planId: null, title: 'Workout', steps, startedAtMs, localDate },
    startedAtMs,
  );
}
