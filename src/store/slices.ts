import { api, connectivitySlice, profileSlice, sessionSlice } from '../api';
import { entryCacheSlice, outboxSlice, syncStatusSlice } from '../entries';
import { composerSlice, threadSlice } from '../features/chat';
import { homeScreenSlice } from '../features/progress';
import { notificationsSlice } from '../features/reminders';
import { trainingSlice } from '../features/training';
import { navigationSlice } from '../navigation/navigationSlice';

/** Stored per account, in this order. A change to a state's shape needs a migration. */
export const PERSISTED_SLICES = [
  // The outbox is first: it holds the only copy of unsynced writes.
  outboxSlice,
  profileSlice,
  composerSlice,
  threadSlice,
  notificationsSlice,
  trainingSlice,
  homeScreenSlice,
] as const;

export const TRANSIENT_SLICES = [
  // These two have their own stored formats: see `queryPersistence` and `entryStorage`.
  api,
  entryCacheSlice,

  connectivitySlice,
  navigationSlice,
  sessionSlice,
  syncStatusSlice,
] as const;
