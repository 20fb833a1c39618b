export * from './bounds';
export {
  entriesReceived,
  entriesPulled,
  entryCacheSlice,
  selectIsEntryCacheLoaded,
  selectNextSince,
} from './cache/entryCacheSlice';
export { listEntryDocuments } from './cache/entryStorage';
export * from './entry';
export * from './entryListeners';
export * from './entrySelectors';
export * from './nutrients';
export type * from './outbox/outboxItems';
export {
  barcodeLookupNotFound,
  barcodeLookupQueued,
  barcodeLookupRemoved,
  entriesSaved,
  messageRetried,
  messageSent,
  outboxSlice,
  selectBarcodeLookups,
  selectEntryWrite,
  selectEntryWrites,
  selectUnsyncedCount,
} from './outbox/outboxSlice';
export * from './outbox/outboxThunks';
export { pushEntryWrites, syncEntries } from './sync/entrySync';
export * from './sync/liveUpdates';
export { cancelMessage, sendQueuedMessages } from './sync/messageSync';
export * from './sync/queuedMessages';
export * from './sync/syncStatusSlice';
export * from './sync/syncWorker';
export * from './targets';
export * from './workoutSets';
