import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { syncRequested } from './syncStatusSlice';
import { getRetryDelayMs } from './syncWorker';
import {
  addTagTypes,
  api,
  selectAccountId,
  selectIsForeground,
  selectIsOnline,
  UNCACHED,
} from '../../api';
import { parseJson } from '../../lib';
import type { AppStartListening, AppThunk, RootState } from '../../store/hooks';

const serverEventSchema = z.object({ type: z.enum(addTagTypes) });

type ResourceTag = (typeof addTagTypes)[number];

/** Waits for `promise`, and rejects when the listener is canceled. */
type Pause = <Value>(promise: Promise<Value>) => Promise<Value>;

export const serverChangeReported = createAction<ResourceTag>('liveUpdates/serverChangeReported');

function selectIsConnectionNeeded(state: RootState): boolean {
  return selectAccountId(state) !== null && selectIsOnline(state) && selectIsForeground(state);
}

function refetchResource(tag: ResourceTag): AppThunk {
  return (dispatch) => {
    dispatch(tag === 'entries' ? syncRequested() : api.util.invalidateTags([tag]));
    dispatch(serverChangeReported(tag));
  };
}

/** Handles events until the socket closes, and resolves to whether it had opened. */
function receiveEvents(pause: Pause): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { apiUrl, socket, tokenStorage }) => {
    const tokens = await pause(tokenStorage.getTokens());
    if (!tokens) return false;

    let hasOpened = false;
    let disconnect: () => void;
    const closure = new Promise<boolean>((resolve) => {
      disconnect = socket.connect({
        url: `${apiUrl.replace(/^http/, 'ws')}/events`,
        protocols: ['bearer', tokens.accessToken],
        onOpen() {
          hasOpened = true;
          // The server does not replay the events that preceded the connection.
          dispatch(refetchResource('entries'));
          dispatch(refetchResource('messages'));
        },
        onMessage(text) {
          const event = serverEventSchema.safeParse(parseJson(text)).data;
          if (event) dispatch(refetchResource(event.type));
        },
        onClose: () => resolve(hasOpened),
      });
    });
    return pause(closure).finally(() => disconnect());
  };
}

/** Keeps a WebSocket open while the app is signed in, online and in the foreground. */
export function startLiveUpdates(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnectionNeeded(state) !== selectIsConnectionNeeded(previousState),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, pause }) {
      cancelActiveListeners();
      let failureCount = 0;
      while (selectIsConnectionNeeded(getState())) {
        const hasOpened = await dispatch(receiveEvents(pause));
        failureCount = hasOpened ? 0 : failureCount + 1;
        // A refused handshake has no status. This request renews an expired token or signs out.
        await pause(dispatch(api.endpoints.getCapabilities.initiate(undefined, UNCACHED)));
        await delay(getRetryDelayMs(failureCount));
      }
    },
  });
}
