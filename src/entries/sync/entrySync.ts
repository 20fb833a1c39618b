import { syncCompleted, syncFailed } from './syncStatusSlice';
import {
  api,
  getErrorCode,
  getErrorMessage,
  isApiFailure,
  type PullEntriesApiArg,
  type PullEntriesApiResponse,
} from '../../api';
import type { AppThunk } from '../../store/hooks';
import { entriesPulled, selectIsEntryCacheLoaded, selectNextSince } from '../cache/entryCacheSlice';
import type { Entry } from '../entry';
import { entryWritesAcknowledged, selectEntryWrites } from '../outbox/outboxSlice';

const MAX_PUSH_COUNT = 500;
const INVALID_BODY_STATUSES = [400, 413];

// The generated query would cache each page, and share a request that started before a push.
const { pullEntryPage } = api.injectEndpoints({
  endpoints: (build) => ({
    pullEntryPage: build.mutation<PullEntriesApiResponse, PullEntriesApiArg>({
      query: (params) => ({ url: '/entries', params }),
    }),
  }),
}).endpoints;

function isBodyRefused(error: unknown): boolean {
  return isApiFailure(error) && 'status' in error && INVALID_BODY_STATUSES.includes(error.status);
}

/** A batch that is refused as a whole is bisected, so that one bad write blocks no other. */
function pushBatch(entries: Entry[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      api.endpoints.syncEntries.initiate({ entryBatchRequest: { entries } }, { track: false }),
    );
    if (data) {
      dispatch(entryWritesAcknowledged({ sentEntries: entries, ...data }));
    } else if (!isBodyRefused(error)) {
      throw error;
    } else if (entries.length > 1) {
      const middleIndex = Math.floor(entries.length / 2);
      await dispatch(pushBatch(entries.slice(0, middleIndex)));
      await dispatch(pushBatch(entries.slice(middleIndex)));
    } else {
      const reason = {
        code: getErrorCode(error) ?? 'invalid_entry',
        message: getErrorMessage(error),
      };
      const rejected = entries.map(({ id }) => ({ id, ...reason }));
      dispatch(entryWritesAcknowledged({ sentEntries: entries, entries: [], rejected }));
    }
  };
}

export function pushEntryWrites(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entries = Object.values(selectEntryWrites(getState()))
      .filter((write) => !write.rejectionMessage)
      .map((write) => write.entry);
    while (entries.length > 0) await dispatch(pushBatch(entries.splice(0, MAX_PUSH_COUNT)));
  };
}

/** Resolves to the number of entries pulled. */
function pullEntries(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const since = selectNextSince(getState()) ?? undefined;
    const page = await dispatch(pullEntryPage.initiate({ since }, { track: false })).unwrap();
    dispatch(entriesPulled(page));
    return page.entries.length + (page.hasMore ? await dispatch(pullEntries()) : 0);
  };
}

/** Pushes the outbox's entry writes, then pulls every change. Safe to call at any time. */
export function syncEntries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(pushEntryWrites());
      // The cursor is unknown until the cache has loaded, which starts a sync of its own.
      if (!selectIsEntryCacheLoaded(getState())) return;
      const pulledCount = await dispatch(pullEntries());
      dispatch(syncCompleted({ hasChanges: pulledCount > 0 }));
    } catch (error) {
      dispatch(syncFailed());
      throw error;
    }
  };
}
