import { createReducer } from '@reduxjs/toolkit';

import type { SetValues, Workout, WorkoutStep } from '../types';
import { countRemainingSets, findNextStep } from './stepOrder';
import * as events from './workoutEvents';
import { countSets, getCurrentStep, INACTIVITY_TIMEOUT_MS, isInProgress } from './workoutStatus';

function endRest(workout: Workout, state: Workout['state'] = 'active'): void {
  workout.state = state;
  workout.rest = null;
}

function applyClock(workout: Workout, atMs: number): void {
  if (!isInProgress(workout)) return;
  if (atMs - workout.lastActionAtMs >= INACTIVITY_TIMEOUT_MS) endRest(workout, 'abandoned');
  else if (workout.rest && atMs >= workout.rest.endsAtMs) endRest(workout);
}

/** Moves on from a step that has no set left. With none left anywhere, there is no rest either. */
function leaveFinishedStep(workout: Workout): void {
  if (getCurrentStep(workout)) return;
  const next = findNextStep(workout.steps, workout.stepIndex);
  if (next) workout.stepIndex = next.index;
  else if (workout.rest) endRest(workout);
}

/** Builds the case reducer of a user's action, which applies only to a workout in progress. */
function handleAction<Payload>(apply: (workout: Workout, payload: Payload) => void) {
  return (
    workout: Workout | null,
    { payload, meta }: { payload: Payload; meta: { atMs: number } },
  ) => {
    if (!workout) return;
    applyClock(workout, meta.atMs);
    if (!isInProgress(workout)) return;
    workout.lastActionAtMs = meta.atMs;
    apply(workout, payload);
    leaveFinishedStep(workout);
  };
}

function handleStepAction<Payload>(
  apply: (workout: Workout, step: WorkoutStep, payload: Payload) => void,
) {
  return handleAction<Payload & { stepId: string }>((workout, payload) => {
    const step = workout.steps.find(({ id }) => id === payload.stepId);
    if (step) apply(workout, step, payload);
  });
}

interface SetChange {
  setIndex: number;
  values: SetValues;
}

function completeSet(workout: Workout, step: WorkoutStep, { setIndex, values }: SetChange): void {
  // A double tap sends the same position twice.
  if (setIndex !== step.completedSets.length || countRemainingSets(step) === 0) return;
  const atMs = workout.lastActionAtMs;
  step.completedSets.push({ ...values, completedAtMs: atMs });

  const next = findNextStep(workout.steps, workout.steps.indexOf(step));
  workout.stepIndex = next?.index ?? workout.stepIndex;
  if (!next || next.isSameRound || step.restSec === 0) return endRest(workout);
  workout.state = 'resting';
  workout.rest = { stepId: step.id, startedAtMs: atMs, endsAtMs: atMs + step.restSec * 1000 };
}

function editSet(_workout: Workout, step: WorkoutStep, { setIndex, values }: SetChange): void {
  const completedSet = step.completedSets[setIndex];
  if (completedSet) Object.assign(completedSet, values);
}

function removeSet(_workout: Workout, step: WorkoutStep, { setIndex }: events.SetPosition): void {
  if (setIndex >= step.setCount) return;
  step.completedSets.splice(setIndex, 1);
  step.setCount -= 1;
}

function addSet(workout: Workout, step: WorkoutStep): void {
  step.setCount = step.completedSets.length + countRemainingSets(step) + 1;
  selectStep(workout, step);
}

function selectStep(workout: Workout, step: WorkoutStep): void {
  step.isSkipped = false;
  workout.stepIndex = workout.steps.indexOf(step);
}

function skipStep(_workout: Workout, step: WorkoutStep): void {
  step.isSkipped = true;
}

/** The replacement takes over the remaining sets. Completed sets stay with their exercise. */
function swapStep(
  workout: Workout,
  step: WorkoutStep,
  { replacement }: { replacement: WorkoutStep },
): void {
  const { restSec, isSupersetWithNext, completedSets } = step;
  const setCount = Math.max(1, countRemainingSets(step));
  const keptSteps = completedSets.length > 0 ? [step] : [];
  const index = workout.steps.indexOf(step);
  step.setCount = completedSets.length;
  workout.steps.splice(index, 1, ...keptSteps, {
    ...replacement,
    setCount,
    restSec,
    isSupersetWithNext,
  });
  workout.stepIndex = index + keptSteps.length;
}

function addStep(workout: Workout, step: WorkoutStep): void {
  workout.steps.push(step);
}

function adjustRest(workout: Workout, { changeSec }: { changeSec: number }): void {
  if (workout.rest) workout.rest.endsAtMs += changeSec * 1000;
  applyClock(workout, workout.lastActionAtMs);
}

function finishWorkout(workout: Workout): void {
  endRest(workout, countSets(workout).completedCount > 0 ? 'completed' : 'abandoned');
}

/** The workout state machine. Null is the idle state. */
export const workoutReducer = createReducer<Workout | null>(null, (builder) =>
  builder
    .addCase(events.workoutStarted, (workout, { payload, meta }) => {
      if (workout && isInProgress(workout)) return workout;
      return { ...payload, state: 'active', stepIndex: 0, rest: null, lastActionAtMs: meta.atMs };
    })
    .addCase(events.clockAdvanced, (workout, { meta }) => {
      if (workout) applyClock(workout, meta.atMs);
    })
    .addCase(events.setCompleted, handleStepAction(completeSet))
    .addCase(events.setEdited, handleStepAction(editSet))
    .addCase(events.setRemoved, handleStepAction(removeSet))
    .addCase(events.setAdded, handleStepAction(addSet))
    .addCase(events.stepSelected, handleStepAction(selectStep))
    .addCase(events.stepSkipped, handleStepAction(skipStep))
    .addCase(events.stepSwapped, handleStepAction(swapStep))
    .addCase(events.stepAdded, handleAction(addStep))
    .addCase(events.restAdjusted, handleAction(adjustRest))
    .addCase(
      events.restSkipped,
      handleAction((workout) => endRest(workout)),
    )
    .addCase(events.workoutFinished, handleAction(finishWorkout)),
);
