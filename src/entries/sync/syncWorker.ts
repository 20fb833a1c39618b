import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { syncRequested } from './syncStatusSlice';
import {
  type ApiFailure,
  appForegrounded,
  isApiFailure,
  networkConnected,
  selectAccountId,
  selectIsOnline,
  sessionEnded,
} from '../../api';
import type { AppStartListening, AppThunk } from '../../store/hooks';
import { entryCacheLoaded } from '../cache/entryCacheSlice';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const REPORTED_FAILURE_KINDS: ApiFailure['kind'][] = ['rejected', 'server', 'timeout'];

interface SyncWorker {
  /** Matches the actions that add work. */
  isTrigger: (action: UnknownAction) => boolean;
  /** Does all the queued work, and rejects when some must be retried. */
  run: () => AppThunk<Promise<void>>;
}

const isLifecycleTrigger = isAnyOf(
  entryCacheLoaded,
  networkConnected,
  appForegrounded,
  syncRequested,
  sessionEnded,
);

/** Exponential, with jitter so that phones do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

function reportFailure(error: unknown): AppThunk {
  return (_dispatch, _getState, { crashReporter }) => {
    if (!isApiFailure(error)) crashReporter.captureError(error, 'sync');
    else if (REPORTED_FAILURE_KINDS.includes(error.kind)) {
      // A report keeps only an error's name and stack, because a message can quote user data.
      const syncError = Object.assign(new Error(), { name: `SyncError(${error.kind})` });
      crashReporter.captureError(syncError, 'sync');
    }
  };
}

/**
 * Calls `run` on each trigger, and at launch, reconnect and foreground. Runs never overlap, and
 * a failed run is retried with backoff while the phone is online.
 */
export function startSyncWorker(
  startListening: AppStartListening,
  { isTrigger, run }: SyncWorker,
): void {
  let lastRun = Promise.resolve(true);

  startListening({
    predicate: (action) => isTrigger(action) || isLifecycleTrigger(action),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, pause, signal }) {
      cancelActiveListeners();
      await pause(lastRun);

      for (let failureCount = 0; !signal.aborted; failureCount++) {
        if (!selectAccountId(getState()) || !selectIsOnline(getState())) return;
        lastRun = dispatch(run()).then(
          () => true,
          (error: unknown) => {
            if (failureCount === 0) dispatch(reportFailure(error));
            return false;
          },
        );
        const hasSucceeded = await pause(lastRun);
        if (hasSucceeded) return;
        await delay(getRetryDelayMs(failureCount));
      }
    },
  });
}
