import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BarcodeLookup, EntryWrite, OutboxMessage } from './outboxItems';
import type { ApiFailure, RejectedEntry, SendMessageApiResponse } from '../../api';
import type { Entry } from '../entry';

interface OutboxState {
  /** The latest unacknowledged version of each entry, by ID. */
  entryWrites: Record<string, EntryWrite>;
  /** Oldest first. */
  messages: OutboxMessage[];
  barcodeLookups: BarcodeLookup[];
}

interface Acknowledgement {
  sentEntries: Entry[];
  entries: Entry[];
  rejected: RejectedEntry[];
}

function findMessage(state: OutboxState, id: string): OutboxMessage | undefined {
  return state.messages.find((message) => message.id === id);
}

function removeMessage(state: OutboxState, id: string): void {
  state.messages = state.messages.filter((message) => message.id !== id);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): OutboxState => ({ entryWrites: {}, messages: [], barcodeLookups: [] }),
  reducers: {
    entriesSaved(state, { payload }: PayloadAction<Entry[]>) {
      for (const entry of payload) state.entryWrites[entry.id] = { entry };
    },
    entryWritesAcknowledged(state, { payload }: PayloadAction<Acknowledgement>) {
      for (const { id, updatedAt, deleted } of payload.sentEntries) {
        const write = state.entryWrites[id];
        // A later edit has replaced the version that was sent.
        if (write?.entry.updatedAt !== updatedAt) continue;
        const rejection = payload.rejected.find((rejected) => rejected.id === id);
        // A rejected deletion has no row on which the user could fix it.
        if (rejection && !deleted) write.rejectionMessage = rejection.message;
        else delete state.entryWrites[id];
      }
    },
    entryWriteDiscarded(state, { payload: id }: PayloadAction<string>) {
      delete state.entryWrites[id];
    },

    messageQueued(state, { payload }: PayloadAction<OutboxMessage>) {
      state.messages.push(payload);
    },
    attachmentUploaded(state, { payload }: PayloadAction<{ messageId: string; fileId: string }>) {
      findMessage(state, payload.messageId)?.uploadedFileIds.push(payload.fileId);
    },
    messageSent(
      state,
      { payload }: PayloadAction<{ message: OutboxMessage; response: SendMessageApiResponse }>,
    ) {
      removeMessage(state, payload.message.id);
    },
    messageRejected(state, { payload }: PayloadAction<{ id: string; failure: ApiFailure }>) {
      const message = findMessage(state, payload.id);
      if (message) message.failure = payload.failure;
    },
    messageRetried(state, { payload: id }: PayloadAction<string>) {
      delete findMessage(state, id)?.failure;
    },
    messageCanceled(state, { payload: id }: PayloadAction<string>) {
      removeMessage(state, id);
    },

    barcodeLookupQueued(state, { payload }: PayloadAction<BarcodeLookup>) {
      state.barcodeLookups.push(payload);
    },
    barcodeLookupNotFound(state, { payload: id }: PayloadAction<string>) {
      const lookup = state.barcodeLookups.find((candidate) => candidate.id === id);
      if (lookup) lookup.status = 'notFound';
    },
    barcodeLookupRemoved(state, { payload: id }: PayloadAction<string>) {
      state.barcodeLookups = state.barcodeLookups.filter((lookup) => lookup.id !== id);
    },
  },
  selectors: {
    selectBarcodeLookups: (state) => state.barcodeLookups,
    selectEntryWrite: (state, id: string) => state.entryWrites[id],
    selectEntryWrites: (state) => state.entryWrites,
    selectOutboxMessages: (state) => state.messages,
    /** The number of items that exist only on this phone. */
    selectUnsyncedCount: (state) =>
      Object.keys(state.entryWrites).length + state.messages.length + state.barcodeLookups.length,
  },
});

export const {
  attachmentUploaded,
  barcodeLookupNotFound,
  barcodeLookupQueued,
  barcodeLookupRemoved,
  entriesSaved,
  entryWriteDiscarded,
  entryWritesAcknowledged,
  messageCanceled,
  messageQueued,
  messageRejected,
  messageRetried,
  messageSent,
} = outboxSlice.actions;

export const {
  selectBarcodeLookups,
  selectEntryWrite,
  selectEntryWrites,
  selectOutboxMessages,
  selectUnsyncedCount,
} = outboxSlice.selectors;
