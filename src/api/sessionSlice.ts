import { createAction, createSlice } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  accountId: string | null;
}

/** The store exists and its listeners are running. */
export const appLaunched = createAction('session/appLaunched');

/** An account is signed in, at launch or after sign-in, and its persisted state is restored. */
export const sessionStarted = createAction<{
  accountId: string;
  restoredState: Record<string, unknown>;
}>('session/sessionStarted');

/** The server refused the refresh token. `sessionEnded` follows. */
export const sessionExpired = createAction('session/sessionExpired');

/** The user chose to sign out. `sessionEnded` follows. */
export const signOutRequested = createAction('session/signOutRequested');

/** The account is signed out, by the user or by expiry. Every slice is reset. */
export const sessionEnded = createAction('session/sessionEnded');

const SIGNED_OUT_STATE: SessionState = { status: 'signedOut', accountId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring', accountId: null }),
  reducers: {
    sessionNotFound: () => SIGNED_OUT_STATE,
    sessionRestoreFailed(state) {
      state.status = 'restoreFailed';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.status = 'signedIn';
        state.accountId = payload.accountId;
      })
      .addCase(sessionEnded, () => SIGNED_OUT_STATE),
  selectors: {
    selectAccountId: (state) => state.accountId,
    selectSessionStatus: (state) => state.status,
  },
});

export const { sessionNotFound, sessionRestoreFailed } = sessionSlice.actions;
export const { selectAccountId, selectSessionStatus } = sessionSlice.selectors;
