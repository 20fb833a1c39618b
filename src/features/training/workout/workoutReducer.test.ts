import type { UnknownAction } from '@reduxjs/toolkit';

import { buildStartEvent, buildWorkoutStep } from '../../../../dev/testing/workoutBuilders';
import type { Workout, WorkoutStep } from '../types';
import * as events from './workoutEvents';
import { workoutReducer } from './workoutReducer';
import { getCurrentStep, INACTIVITY_TIMEOUT_MS } from './workoutStatus';

const VALUES = { amount: 5, load: 100 };
const STEPS = [buildWorkoutStep('squat'), buildWorkoutStep('row')];
const SUPERSET = [buildWorkoutStep('squat', { isSupersetWithNext: true }), buildWorkoutStep('row')];

function applyEvents(steps: WorkoutStep[], ...actions: UnknownAction[]) {
  return [buildStartEvent(steps, 0), ...actions].reduce(workoutReducer, null) as Workout;
}

function completeSet(stepId: string, setIndex: number) {
  return events.setCompleted({ stepId, setIndex, values: VALUES }, 0);
}

test('rests after a set', () => {
  const workout = applyEvents(STEPS, completeSet('squat', 0));

  expect(workout).toMatchObject({ state: 'resting', rest: { endsAtMs: 90_000 } });
});

test.each([
  [89_999, 'resting'],
  [90_000, 'active'],
  [INACTIVITY_TIMEOUT_MS - 1, 'active'],
  [INACTIVITY_TIMEOUT_MS, 'abandoned'],
])('%d ms after a set, is %s', (atMs, expectedState) => {
  const workout = applyEvents(
    STEPS,
    completeSet('squat', 0),
    events.clockAdvanced(undefined, atMs),
  );

  expect(workout.state).toBe(expectedState);
});

test('logs one set for a double tap', () => {
  const workout = applyEvents(STEPS, completeSet('squat', 0), completeSet('squat', 0));

  expect(workout.steps[0]?.completedSets).toHaveLength(1);
});

test('keeps the rest deadline when a set is edited', () => {
  const edit = events.setEdited({ stepId: 'squat', setIndex: 0, values: VALUES }, 50_000);

  expect(applyEvents(STEPS, completeSet('squat', 0), edit).rest?.endsAtMs).toBe(90_000);
});

test('ends a rest that is shortened past the present', () => {
  const adjustment = events.restAdjusted({ changeSec: -15 }, 80_000);

  expect(applyEvents(STEPS, completeSet('squat', 0), adjustment).state).toBe('active');
});

test('goes straight to the second exercise of a superset', () => {
  expect(applyEvents(SUPERSET, completeSet('squat', 0))).toMatchObject({
    state: 'active',
    stepIndex: 1,
  });
});

test('rests after a round of a superset, then returns to its first exercise', () => {
  const workout = applyEvents(SUPERSET, completeSet('squat', 0), completeSet('row', 0));

  expect(workout).toMatchObject({ state: 'resting', stepIndex: 0 });
});

test('gives a swapped-in exercise only the remaining sets', () => {
  const swap = events.stepSwapped({ stepId: 'squat', replacement: buildWorkoutStep('lunge') }, 0);

  expect(applyEvents(STEPS, completeSet('squat', 0), swap).steps).toMatchObject([
    { exercise: 'squat', setCount: 1 },
    { exercise: 'lunge', setCount: 2 },
    { exercise: 'row' },
  ]);
});

test('moves past a skipped exercise', () => {
  const workout = applyEvents(STEPS, events.stepSkipped({ stepId: 'squat' }, 0));

  expect(getCurrentStep(workout)?.exercise).toBe('row');
});

test('has no rest after the last set', () => {
  const workout = applyEvents(
    [buildWorkoutStep('squat', { setCount: 1 })],
    completeSet('squat', 0),
  );

  expect(workout).toMatchObject({ state: 'active', rest: null });
});
