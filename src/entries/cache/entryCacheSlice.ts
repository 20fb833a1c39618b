import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { type EntryMonths, mergeNewerEntries } from './entryMonths';
import type { EntryChanges } from '../../api';
import type { Entry } from '../entry';
import { entryWritesAcknowledged } from '../outbox/outboxSlice';

/** The server's entries, as last seen. Local writes stay in the outbox until acknowledged. */
interface EntryCacheState {
  months: EntryMonths;
  /** The cursor of the next pull. Null until the first page arrives. */
  nextSince: string | null;
  /** Whether every stored month has been read. */
  isLoaded: boolean;
  /** Entries received before `isLoaded`, whose months might not have been read yet. */
  unmergedEntries: Entry[];
}

function mergeEntries(state: EntryCacheState, entries: Entry[]): void {
  // The plain state is read so that Immer does not create a draft of every entry.
  if (state.isLoaded) state.months = mergeNewerEntries(original(state.months) ?? {}, entries);
  else state.unmergedEntries.push(...entries);
}

export const entryCacheSlice = createSlice({
  name: 'entryCache',
  initialState: (): EntryCacheState => ({
    months: {},
    nextSince: null,
    isLoaded: false,
    unmergedEntries: [],
  }),
  reducers: {
    monthsLoaded(state, { payload }: PayloadAction<EntryMonths>) {
      Object.assign(state.months, payload);
    },
    entryCacheLoaded(state, { payload }: PayloadAction<{ nextSince: string | null }>) {
      const entries = original(state.unmergedEntries) ?? [];
      Object.assign(state, { nextSince: payload.nextSince, isLoaded: true, unmergedEntries: [] });
      mergeEntries(state, entries);
    },
    /** The server returned entries outside a sync, for example with a chat reply. */
    entriesReceived(state, { payload }: PayloadAction<Entry[]>) {
      mergeEntries(state, payload);
    },
    entriesPulled(state, { payload }: PayloadAction<EntryChanges>) {
      mergeEntries(state, payload.entries);
      state.nextSince = payload.nextSince;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(entryWritesAcknowledged, (state, { payload }) => {
      mergeEntries(state, payload.entries);
    }),
  selectors: {
    selectIsEntryCacheLoaded: (state) => state.isLoaded,
    selectNextSince: (state) => state.nextSince,
  },
});

export const { entriesPulled, entriesReceived, entryCacheLoaded, monthsLoaded } =
  entryCacheSlice.actions;
export const { selectIsEntryCacheLoaded, selectNextSince } = entryCacheSlice.selectors;
