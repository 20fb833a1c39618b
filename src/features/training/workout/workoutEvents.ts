import { type ActionCreatorWithPreparedPayload, createAction } from '@reduxjs/toolkit';

import type { SetValues, Workout, WorkoutStep } from '../types';

type EventCreator<Payload> = ActionCreatorWithPreparedPayload<
  [payload: Payload, atMs?: number],
  Payload,
  string,
  never,
  { atMs: number }
>;

/** Each event carries its time, so that the reducer reads no clock. */
function defineEvent<Payload = void>(name: string): EventCreator<Payload> {
  return createAction(`workout/${name}`, (payload: Payload, atMs: number = Date.now()) => ({
    payload,
    meta: { atMs },
  }));
}

export interface SetPosition {
  stepId: string;
  setIndex: number;
}

export const workoutStarted =
  defineEvent<Pick<Workout, 'id' | 'planId' | 'title' | 'steps' | 'localDate' | 'startedAtMs'>>(
    'workoutStarted',
  );
export const workoutFinished = defineEvent('workoutFinished');
/** Ends a rest whose deadline has passed, and abandons an inactive workout. */
export const clockAdvanced = defineEvent('clockAdvanced');

export const setCompleted = defineEvent<SetPosition & { values: SetValues }>('setCompleted');
export const setEdited = defineEvent<SetPosition & { values: SetValues }>('setEdited');
export const setRemoved = defineEvent<SetPosition>('setRemoved');
export const setAdded = defineEvent<{ stepId: string }>('setAdded');

export const restAdjusted = defineEvent<{ changeSec: number }>('restAdjusted');
export const restSkipped = defineEvent('restSkipped');

export const stepSelected = defineEvent<{ stepId: string }>('stepSelected');
export const stepSkipped = defineEvent<{ stepId: string }>('stepSkipped');
export const stepSwapped = defineEvent<{ stepId: string; replacement: WorkoutStep }>('stepSwapped');
export const stepAdded = defineEvent<WorkoutStep>('stepAdded');
