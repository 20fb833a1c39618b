import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiFailure } from '../../api';
import { entriesPulled } from '../cache/entryCacheSlice';
import {
  messageCanceled,
  messageRejected,
  messageRetried,
  messageSent,
} from '../outbox/outboxSlice';

interface SyncStatusState {
  hasSyncFailed: boolean;
  /** A pull has more pages to fetch, as it does on a new phone or after an import. */
  hasMorePages: boolean;
  isStorageFull: boolean;
  /** The retryable failure that has paused the message queue. */
  messageQueueFailure: ApiFailure | null;
  /** The upload in progress. `fraction` is from 0 to 1. */
  upload: { messageId: string; fraction: number } | null;
}

/** Runs every sync worker now, for example after the server reports a change. */
export const syncRequested = createAction('syncStatus/syncRequested');

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: (): SyncStatusState => ({
    hasSyncFailed: false,
    hasMorePages: false,
    isStorageFull: false,
    messageQueueFailure: null,
    upload: null,
  }),
  reducers: {
    /** Entries were pushed and pulled. `hasChanges` tells whether the server's data changed. */
    syncCompleted(state, _action: PayloadAction<{ hasChanges: boolean }>) {
      state.hasSyncFailed = false;
    },
    syncFailed(state) {
      state.hasSyncFailed = true;
    },
    storageStatusChanged(state, { payload }: PayloadAction<{ isFull: boolean }>) {
      state.isStorageFull = payload.isFull;
    },
    messageQueuePaused(state, { payload }: PayloadAction<ApiFailure>) {
      state.messageQueueFailure = payload;
      state.upload = null;
    },
    uploadProgressed(state, { payload }: PayloadAction<SyncStatusState['upload']>) {
      state.upload = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(entriesPulled, (state, { payload }) => {
        state.hasMorePages = payload.hasMore;
      })
      .addMatcher(
        isAnyOf(messageCanceled, messageRejected, messageRetried, messageSent),
        (state) => {
          state.messageQueueFailure = null;
          state.upload = null;
        },
      ),
  selectors: {
    selectHasMorePages: (state) => state.hasMorePages,
    selectHasSyncFailed: (state) => state.hasSyncFailed,
    selectIsStorageFull: (state) => state.isStorageFull,
  },
});

export const {
  messageQueuePaused,
  storageStatusChanged,
  syncCompleted,
  syncFailed,
  uploadProgressed,
} = syncStatusSlice.actions;
export const { selectHasMorePages, selectHasSyncFailed, selectIsStorageFull } =
  syncStatusSlice.selectors;
