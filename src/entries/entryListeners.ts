import { isAnyOf } from '@reduxjs/toolkit';

import { api, sessionStarted, signOutRequested } from '../api';
import { entriesPulled, entriesReceived } from './cache/entryCacheSlice';
import { loadEntryCache } from './cache/entryStorage';
import {
  entriesSaved,
  messageCanceled,
  messageQueued,
  messageRetried,
  selectOutboxMessages,
} from './outbox/outboxSlice';
import { syncEntries } from './sync/entrySync';
import { deleteAttachmentFiles, sendQueuedMessages } from './sync/messageSync';
import { startSyncWorker } from './sync/syncWorker';
import type { AppStartListening } from '../store/hooks';

/** The tags of the queries that the server computes from entries. */
const ENTRY_DERIVED_TAGS = [
  'customMetrics',
  'dashboards',
  'foods',
  'goals',
  'metrics',
  'records',
] as const;

export function startEntryListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { dispatch }) => dispatch(loadEntryCache()),
  });

  // Separate workers, so that entry writes never wait for a message.
  startSyncWorker(startListening, {
    isTrigger: isAnyOf(entriesSaved, entriesReceived),
    run: syncEntries,
  });
  startSyncWorker(startListening, {
    isTrigger: isAnyOf(messageQueued, messageRetried, messageCanceled),
    run: sendQueuedMessages,
  });

  startListening({
    actionCreator: entriesPulled,
    effect({ payload }, { dispatch }) {
      if (payload.entries.length === 0 || payload.hasMore) return;
      dispatch(api.util.invalidateTags([...ENTRY_DERIVED_TAGS]));
    },
  });
  startListening({
    actionCreator: signOutRequested,
    async effect(_action, { dispatch, getState }) {
      await dispatch(deleteAttachmentFiles(selectOutboxMessages(getState())));
    },
  });
}
