import { z } from 'zod';

import { api } from './generated';
import {
  sessionEnded,
  sessionNotFound,
  sessionRestoreFailed,
  sessionStarted,
  signOutRequested,
} from './sessionSlice';
import type { AuthTokens } from '../services/tokenStorage';
import type { AppThunk } from '../store/hooks';

const tokenClaimsSchema = z.object({ user_id: z.string() });

/** Reads the account ID from the token itself, so that a launch needs no network. */
function readAccountId({ refreshToken }: AuthTokens): string {
  const [, encodedClaims = ''] = refreshToken.split('.');
  const claimsJson = atob(encodedClaims.replaceAll('-', '+').replaceAll('_', '/'));
  return tokenClaimsSchema.parse(JSON.parse(claimsJson)).user_id;
}

function startSession(tokens: AuthTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor }) => {
    const accountId = readAccountId(tokens);
    dispatch(sessionStarted({ accountId, restoredState: await persistor.open(accountId) }));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { crashReporter, tokenStorage }) => {
    try {
      const tokens = await tokenStorage.getTokens();
      if (tokens) await dispatch(startSession(tokens));
      else dispatch(sessionNotFound());
    } catch (error) {
      crashReporter.captureError(error, 'sync');
      dispatch(sessionRestoreFailed());
    }
  };
}

export function signIn({ accessToken, refreshToken }: AuthTokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStorage }) => {
    const tokens = { accessToken, refreshToken };
    await tokenStorage.setTokens(tokens);
    await dispatch(startSession(tokens));
  };
}

/** Signs out on this phone and erases the account's stored data, apart from a kept outbox. */
export function endSession(options: { keepOutbox: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor, tokenStorage }) => {
    await tokenStorage.clearTokens();
    await persistor.close(options);
    dispatch(sessionEnded());
    dispatch(api.util.resetApiState());
  };
}

/** Revokes the session on the server where it is reachable, then clears the phone. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(signOutRequested());
    await dispatch(api.endpoints.signOut.initiate());
    await dispatch(endSession({ keepOutbox: false }));
  };
}
