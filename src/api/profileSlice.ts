import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

import { getErrorCode } from './apiFailure';
import { api, type Profile, type ProfileChangesRequest } from './generated';
import { sessionStarted } from './sessionSlice';

interface ProfileState {
  /** Null until the first response, and before onboarding. */
  savedProfile: Profile | null;
  /** Changes that are shown while their request is in flight. */
  pendingChanges: ProfileChangesRequest;
  needsOnboarding: boolean;
}

const { getProfile, updateProfile } = api.endpoints;

export const profileSlice = createSlice({
  name: 'profile',
  initialState: (): ProfileState => ({
    savedProfile: null,
    pendingChanges: {},
    needsOnboarding: false,
  }),
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state) => {
        state.pendingChanges = {};
      })
      .addMatcher(updateProfile.matchPending, (state, { meta }) => {
        Object.assign(state.pendingChanges, meta.arg.originalArgs.profileChangesRequest);
      })
      .addMatcher(isAnyOf(updateProfile.matchFulfilled, updateProfile.matchRejected), (state) => {
        state.pendingChanges = {};
      })
      .addMatcher(
        isAnyOf(getProfile.matchFulfilled, updateProfile.matchFulfilled),
        (state, { payload }) => {
          state.savedProfile = payload;
          state.needsOnboarding = false;
        },
      )
      .addMatcher(getProfile.matchRejected, (state, { payload }) => {
        if (getErrorCode(payload) === 'not_found') state.needsOnboarding = true;
      }),
  selectors: {
    selectNeedsOnboarding: (state) => state.needsOnboarding,
    selectProfile: createSelector(
      [(state: ProfileState) => state.savedProfile, (state: ProfileState) => state.pendingChanges],
      (savedProfile, pendingChanges) => savedProfile && { ...savedProfile, ...pendingChanges },
    ),
    selectUnits: (state) => state.pendingChanges.units ?? state.savedProfile?.units ?? 'kg',
  },
});

export const { selectNeedsOnboarding, selectProfile, selectUnits } = profileSlice.selectors;
