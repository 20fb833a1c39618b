import { entryCacheLoaded, monthsLoaded } from './entryCacheSlice';
import type { EntryMonths } from './entryMonths';
import type { AccountStorage } from '../../store/AccountStorage';
import type { AppThunk, RootState } from '../../store/hooks';
import type { Entry } from '../entry';

// Android cannot read an AsyncStorage row over 2 MB, so entries are sharded by month.
const MONTH_NAME_PREFIX = 'entries/';
const CURSOR_NAME = 'syncCursor';
const RECENT_MONTH_COUNT = 3;

/** Returns the cache as `[name, value]` documents in write order: the cursor after its entries. */
export function listEntryDocuments({ entryCache }: RootState): [string, unknown][] {
  if (!entryCache.isLoaded) return [];
  const monthDocuments = Object.entries(entryCache.months).map(
    ([month, entries]): [string, unknown] => [MONTH_NAME_PREFIX + month, entries],
  );
  return [...monthDocuments, [CURSOR_NAME, entryCache.nextSince]];
}

/** Omits each month that cannot be read. */
async function readMonths(storage: AccountStorage, names: string[]): Promise<EntryMonths> {
  const months: EntryMonths = {};
  for (const name of names) {
    const entries = await storage.read<Entry[]>(name).catch(() => undefined);
    if (entries) months[name.slice(MONTH_NAME_PREFIX.length)] = entries;
  }
  return months;
}

/** Reads the recent months and then the rest, while the app is already in use. */
export function loadEntryCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor }) => {
    const storage = persistor.accountStorage;
    if (!storage) return;
    const names = (await storage.listNames(MONTH_NAME_PREFIX)).sort().reverse();
    let nextSince = (await storage.read<string | null>(CURSOR_NAME)) ?? null;

    for (const batchNames of [
      names.slice(0, RECENT_MONTH_COUNT),
      names.slice(RECENT_MONTH_COUNT),
    ]) {
      const months = await readMonths(storage, batchNames);
      if (persistor.accountStorage !== storage) return;
      // Without a cursor, the next pull downloads the unreadable months again.
      if (Object.keys(months).length < batchNames.length) nextSince = null;
      dispatch(monthsLoaded(months));
    }
    if (persistor.accountStorage === storage) dispatch(entryCacheLoaded({ nextSince }));
  };
}
