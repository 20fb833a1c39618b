import { combineReducers } from '@reduxjs/toolkit';

import { sessionsReducer } from './sessions/sessionsReducer';
import type { Workout } from './types';
import { workoutReducer } from './workout/workoutReducer';
import { isInProgress } from './workout/workoutStatus';
import type { RootState } from '../../store/hooks';

export const trainingSlice = {
  name: 'training',
  reducerPath: 'training',
  reducer: combineReducers({ workout: workoutReducer, sessions: sessionsReducer }),
} as const;

/** The workout in progress, or else the last one that ended on this phone. */
export function selectWorkout(state: RootState): Workout | null {
  return state.training.workout;
}

export function selectWorkoutInProgress(state: RootState): Workout | null {
  const workout = selectWorkout(state);
  return workout && isInProgress(workout) ? workout : null;
}

export function selectSessions(state: RootState): RootState['training']['sessions'] {
  return state.training.sessions;
}
