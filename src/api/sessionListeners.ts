import { isAnyOf } from '@reduxjs/toolkit';

import { UNCACHED } from './baseApi';
import { appForegrounded, networkConnected } from './connectivitySlice';
import { api } from './generated';
import { selectNeedsOnboarding } from './profileSlice';
import {
  selectAccountId,
  selectSessionStatus,
  sessionExpired,
  sessionStarted,
} from './sessionSlice';
import { endSession, restoreSession } from './sessionThunks';
import { getTimeZone } from '../lib';
import type { AppStartListening, AppThunk } from '../store/hooks';

/** Fetches the profile, and moves its time zone to the phone's. */
function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { getProfile, updateProfile } = api.endpoints;
    const { data: profile, isSuccess } = await dispatch(getProfile.initiate(undefined, UNCACHED));
    const timezone = getTimeZone();
    if (!isSuccess || selectNeedsOnboarding(getState()) || profile.timezone === timezone) return;
    await dispatch(
      updateProfile.initiate({ profileChangesRequest: { timezone } }, { track: false }),
    );
  };
}

export function startSessionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionExpired,
    effect: (_action, { dispatch }) => dispatch(endSession({ keepOutbox: true })),
  });
  // iOS can launch the app in the background while its keychain is still locked.
  startListening({
    actionCreator: appForegrounded,
    async effect(_action, { dispatch, getState }) {
      if (selectSessionStatus(getState()) === 'restoreFailed') await dispatch(restoreSession());
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded, networkConnected),
    async effect(_action, { dispatch, getState }) {
      if (selectAccountId(getState())) await dispatch(refreshProfile());
    },
  });
}
