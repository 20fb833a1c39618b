import type { AppStartListening, AppThunk, RootState } from './hooks';
import { appLaunched, selectAccountId, selectSessionStatus } from '../api';
import { selectIsEntryCacheLoaded, sendQueuedMessages, syncEntries } from '../entries';
import { refreshHomeWidgets } from '../features/progress';
import { syncNotifications } from '../features/reminders';

/** These run in order, and one that fails stops no other. */
const SYNC_STEPS: (() => AppThunk<Promise<unknown>>)[] = [
  syncEntries,
  sendQueuedMessages,
  syncNotifications,
  refreshHomeWidgets,
];

function selectIsLaunchFinished(state: RootState): boolean {
  const status = selectSessionStatus(state);
  return status === 'signedIn' ? selectIsEntryCacheLoaded(state) : status !== 'restoring';
}

function runSyncSteps(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor }) => {
    if (!selectAccountId(getState())) return;
    const errors: unknown[] = [];
    for (const runStep of SYNC_STEPS) {
      await dispatch(runStep()).catch((error: unknown) => errors.push(error));
    }
    // The system can suspend the process as soon as the task settles.
    await persistor.flush();
    if (errors.length > 0) throw errors[0];
  };
}

/** Syncs whenever the system wakes the app, which can be a launch with no screen mounted. */
export function startBackgroundSync(startListening: AppStartListening): void {
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { condition, dispatch, extra }) {
      const launch = condition((_nextAction, state) => selectIsLaunchFinished(state));
      const runTask = () => launch.then(() => dispatch(runSyncSteps()));
      await Promise.all([launch, extra.backgroundTask.register(runTask)]);
    },
  });
}
