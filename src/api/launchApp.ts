import { setupListeners } from '@reduxjs/toolkit/query';

import {
  appBackgrounded,
  appForegrounded,
  networkConnected,
  networkDisconnected,
  selectIsOnline,
} from './connectivitySlice';
import { appLaunched } from './sessionSlice';
import { restoreSession } from './sessionThunks';
import type { AppThunk } from '../store/hooks';

/** Connects the store to the device's events for the life of the process, and restores sign-in. */
export function launchApp(): AppThunk<Promise<void>> {
  return (dispatch, getState, { appState, network }) => {
    setupListeners(dispatch, (_dispatch, queryActions) => {
      const unsubscribeNetwork = network.subscribe((isOnline) => {
        if (isOnline === selectIsOnline(getState())) return;
        dispatch(isOnline ? networkConnected() : networkDisconnected());
        dispatch(isOnline ? queryActions.onOnline() : queryActions.onOffline());
      });
      const unsubscribeAppState = appState.subscribe((isForeground) => {
        dispatch(isForeground ? appForegrounded() : appBackgrounded());
        dispatch(isForeground ? queryActions.onFocus() : queryActions.onFocusLost());
      });
      return () => {
        unsubscribeNetwork();
        unsubscribeAppState();
      };
    });
    dispatch(appLaunched());
    return dispatch(restoreSession());
  };
}
