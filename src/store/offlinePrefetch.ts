import type { AppStartListening, AppThunk } from './hooks';
import { api, sessionStarted } from '../api';
import { syncCompleted } from '../entries';

/**
 * Waits for `request`, then ends its subscription. Without one, a pending invalidation would remove
 * the response as it arrives, before it is stored.
 */
function completeRequest<Result>(request: Promise<Result> & { unsubscribe: () => void }) {
  return request.finally(() => request.unsubscribe());
}

function prefetchResponses(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { endpoints } = api;
    const [dashboards] = await Promise.all([
      completeRequest(dispatch(endpoints.listDashboards.initiate())),
      completeRequest(dispatch(endpoints.listCustomMetrics.initiate())),
      completeRequest(dispatch(endpoints.listExercises.initiate())),
      completeRequest(dispatch(endpoints.listGoals.initiate())),
      completeRequest(dispatch(endpoints.listReminders.initiate())),
      completeRequest(dispatch(endpoints.getRecordsOverview.initiate())),
    ]);
    // Each dashboard makes the server compute its charts, so only the one shown first is fetched.
    const id = dashboards.data?.results[0]?.id;
    if (id) await completeRequest(dispatch(endpoints.getDashboard.initiate({ id })));
  };
}

/** Fetches, and thereby stores, the responses that screens need when first opened offline. */
export function startOfflinePrefetch(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect(_action, { cancelActiveListeners, condition, dispatch }) {
      cancelActiveListeners();
      await condition(syncCompleted.match);
      await dispatch(prefetchResponses());
    },
  });
}
