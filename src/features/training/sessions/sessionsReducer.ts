import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { WorkoutSession } from '../../../api';

interface SessionsState {
  unsyncedById: Record<string, WorkoutSession>;
  /** Keeps the plan rotation right before the server has heard of a completed session. */
  completedAtByPlanId: Record<string, string>;
}

const sessionsSlice = createSlice({
  name: 'workoutSessions',
  initialState: (): SessionsState => ({ unsyncedById: {}, completedAtByPlanId: {} }),
  reducers: {
    workoutSessionChanged(state, { payload: session }: PayloadAction<WorkoutSession>) {
      state.unsyncedById[session.id] = session;
      if (session.state === 'completed' && session.planId) {
        state.completedAtByPlanId[session.planId] = session.updatedAt;
      }
    },
    workoutSessionSynced(state, { payload: session }: PayloadAction<WorkoutSession>) {
      if (shallowEqual(state.unsyncedById[session.id], session))
        delete state.unsyncedById[session.id];
    },
  },
});

export const sessionsReducer = sessionsSlice.reducer;
export const { workoutSessionChanged, workoutSessionSynced } = sessionsSlice.actions;
