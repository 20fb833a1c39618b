import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { applyStoredResponse, storedResponseLoaded } from './queryPersistence';
import { PERSISTED_SLICES, TRANSIENT_SLICES } from './slices';
import { sessionEnded, sessionStarted } from '../api';

const reduceSlices = combineSlices(...PERSISTED_SLICES, ...TRANSIENT_SLICES);

export type RootState = ReturnType<typeof reduceSlices>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!state) return reduceSlices(state, action);
  if (storedResponseLoaded.match(action)) return applyStoredResponse(state, action.payload);

  // Every other slice belongs to one account. `resetApiState` clears the `api` slice.
  const { api, connectivity, navigation } = state;
  const sharedState = { api, connectivity, navigation };
  if (sessionStarted.match(action)) {
    return reduceSlices({ ...action.payload.restoredState, ...sharedState }, action);
  }
  return reduceSlices(sessionEnded.match(action) ? sharedState : state, action);
}
