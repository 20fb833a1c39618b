import type { AppStartListening, AppThunk } from './hooks';
import { api, sessionStarted } from '../api';
import { syncCompleted } from '../entries';

const ENDPOINT_NAMES = [
  'listCustomMetrics',
  'listExercises',
  'listGoals',
  'listReminders',
  'getRecordsOverview',
] as const;

function prefetchDashboards(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { getDashboard, listDashboards } = api.endpoints;
    const { data } = await dispatch(listDashboards.initiate(undefined, { subscribe: false }));
    // Each dashboard makes the server compute its charts, so only the one shown first is fetched.
    const id = data?.results[0]?.id;
    if (id) await dispatch(getDashboard.initiate({ id }, { subscribe: false }));
  };
}

/** Fetches, and thereby stores, the responses that screens need when first opened offline. */
export function startOfflinePrefetch(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect(_action, { cancelActiveListeners, condition, dispatch }) {
      cancelActiveListeners();
      await condition(syncCompleted.match);
      for (const name of ENDPOINT_NAMES) dispatch(api.util.prefetch(name, undefined));
      await dispatch(prefetchDashboards());
    },
  });
}
