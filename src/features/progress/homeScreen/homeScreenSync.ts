import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { buildTimeline, type WidgetData } from './buildTimeline';
import { selectAssignments } from './homeScreenSlice';
import {
  api,
  appBackgrounded,
  isApiFailure,
  selectProfile,
  selectSessionStatus,
  sessionEnded,
  sessionNotFound,
  UNCACHED,
} from '../../../api';
import {
  selectEntriesOnDate,
  selectIsEntryCacheLoaded,
  startSyncWorker,
  sumEntryNutrients,
} from '../../../entries';
import { getToday } from '../../../lib';
import { HOME_WIDGET_NAMES } from '../../../services/homeWidgets';
import type { AppStartListening, AppThunk, RootState } from '../../../store/hooks';
import { THEMES } from '../../../theme';

const DEBOUNCE_DELAY_MS = 300;

const { deleteDashboard, getDashboard, listGoals, updateDashboard } = api.endpoints;

function selectWidgetData(state: RootState): WidgetData {
  const themeName = selectProfile(state)?.theme ?? 'system';
  return {
    ...state.homeScreen,
    colors: THEMES[themeName === 'system' ? 'dark' : themeName].summaryColors,
    getNutrientTotals: (date) => sumEntryNutrients(selectEntriesOnDate(state, date)),
  };
}

/** Sends the store's data to every widget. They keep their last data until it has loaded. */
export function publishHomeWidgets(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { homeWidgets }) => {
    const state = getState();
    const isSignedOut = selectSessionStatus(state) === 'signedOut';
    if (!isSignedOut && !selectIsEntryCacheLoaded(state)) return;
    const data = isSignedOut ? null : selectWidgetData(state);
    await Promise.all(
      HOME_WIDGET_NAMES.map((name) =>
        homeWidgets.updateTimeline(name, buildTimeline(name, data, getToday())),
      ),
    );
  };
}

/** Fetches the goals and the assigned charts, which `homeScreenSlice` stores, and publishes. */
export function refreshHomeWidgets(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const dashboardIds = Object.values(selectAssignments(getState()))
      .filter(({ widget }) => widget)
      .map(({ dashboardId }) => dashboardId);
    const results = await Promise.all([
      dispatch(listGoals.initiate(undefined, UNCACHED)),
      ...[...new Set(dashboardIds)].map((id) => dispatch(getDashboard.initiate({ id }, UNCACHED))),
    ]);
    await dispatch(publishHomeWidgets());
    for (const { error } of results) {
      if (isApiFailure(error) && error.isRetryable) throw error;
    }
  };
}

/** Every change to entries, goals or units invalidates the `dashboards` tag. */
function isServerDataChange(action: UnknownAction): boolean {
  if (api.util.invalidateTags.match(action)) return action.payload.includes('dashboards');
  return isAnyOf(updateDashboard.matchFulfilled, deleteDashboard.matchFulfilled)(action);
}

function hasLocalDataChanged(state: RootState, previousState: RootState): boolean {
  const sliceNames = ['entryCache', 'outbox', 'homeScreen', 'profile'] as const;
  return sliceNames.some((name) => state[name] !== previousState[name]);
}

// Timers stop in the background, and an account's data must not outlast its session.
const needsImmediateUpdate = isAnyOf(appBackgrounded, sessionEnded, sessionNotFound);

export function startHomeScreenListeners(startListening: AppStartListening): void {
  startSyncWorker(startListening, { isTrigger: isServerDataChange, run: refreshHomeWidgets });
  startListening({
    predicate: (action, state, previousState) =>
      needsImmediateUpdate(action) || hasLocalDataChanged(state, previousState),
    async effect(action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      if (!needsImmediateUpdate(action)) await delay(DEBOUNCE_DELAY_MS);
      await dispatch(publishHomeWidgets());
    },
  });
}
