import type { UnknownAction } from '@reduxjs/toolkit';

import { api, isApiFailure, UNCACHED, type WorkoutSession } from '../../../api';
import { selectIsEntryCacheLoaded } from '../../../entries';
import type { AppThunk } from '../../../store/hooks';
import { selectSessions, selectWorkout, selectWorkoutInProgress } from '../trainingSlice';
import type { Workout } from '../types';
import { workoutSessionSynced } from './sessionsReducer';
import { isInProgress } from '../workout/workoutStatus';
import { startPlanWorkout } from '../workout/workoutThunks';

export function toWorkoutSession(workout: Workout): WorkoutSession {
  const { id, planId, title, state, steps, stepIndex } = workout;
  const updatedAt = new Date(workout.lastActionAtMs).toISOString();
  return {
    id,
    planId,
    title,
    state,
    currentStep: stepIndex,
    currentSet: steps[stepIndex]?.completedSets.length ?? 0,
    startedAt: new Date(workout.startedAtMs).toISOString(),
    endedAt: isInProgress(workout) ? null : updatedAt,
    updatedAt,
  };
}

export function pushSessions(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const session of Object.values(selectSessions(getState()).unsyncedById)) {
      const request = { sessionId: session.id, workoutSessionRequest: session };
      const { error } = await dispatch(
        api.endpoints.saveWorkoutSession.initiate(request, { track: false }),
      );
      // A rejected session is dropped, so that it blocks no other. Its sets sync as entries.
      if (isApiFailure(error) && error.isRetryable) throw error;
      dispatch(workoutSessionSynced(session));
    }
  };
}

/** Matches the invalidation that follows a chat reply or an event from the server. */
export function isSessionInvalidation(action: UnknownAction): boolean {
  return api.util.invalidateTags.match(action) && action.payload.includes('workoutSessions');
}

/** Starts the workout that chat or the voice assistant asked for, if there is one. */
export function startRequestedWorkout(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectWorkoutInProgress(getState()) || !selectIsEntryCacheLoaded(getState())) return;
    const { listWorkoutPlans, listWorkoutSessions } = api.endpoints;
    const sessions = await dispatch(
      listWorkoutSessions.initiate({ state: 'idle' }, UNCACHED),
    ).unwrap();
    const [session] = sessions.results;
    if (!session || session.id === selectWorkout(getState())?.id) return;

    const plans = await dispatch(listWorkoutPlans.initiate(undefined, UNCACHED)).unwrap();
    const plan = plans.results.find(({ id }) => id === session.planId);
    const startedAtMs = Math.min(Date.parse(session.startedAt), Date.now());
    // A request that predates a workout on this phone has been superseded.
    const isSuperseded = startedAtMs < (selectWorkout(getState())?.lastActionAtMs ?? 0);
    if (plan && !isSuperseded) dispatch(startPlanWorkout(plan, { id: session.id, startedAtMs }));
  };
}
