import type { HttpHandler } from 'msw';

import type {
  CustomMetricPage,
  EntryChanges,
  PersonalRecordPage,
  SyncResult,
} from '../../../src/api';
import type { Entry } from '../../../src/entries';
import { backend, storeEntries } from '../backend';
import { buildPage, handleRoute } from '../http';

const INITIAL_CURSOR = new Date(0).toISOString();

export function listEntryChanges(since: string | null, limit = 1_000): EntryChanges {
  const cursor = since ?? INITIAL_CURSOR;
  const changes = backend.entries.filter(({ changedAt }) => changedAt && changedAt > cursor);
  const entries = changes.slice(0, limit);
  return {
    entries,
    nextSince: entries.at(-1)?.changedAt ?? cursor,
    hasMore: changes.length > limit,
  };
}

export function createLogbookHandlers(): HttpHandler[] {
  return [
    handleRoute<EntryChanges>('get', '/entries', ({ query }) =>
      listEntryChanges(query.get('since')),
    ),
    handleRoute<SyncResult, { entries: Entry[] }>('post', '/entries/sync', ({ body }) => ({
      entries: storeEntries(body.entries),
      rejected: [],
    })),
    handleRoute<PersonalRecordPage>('get', '/records', () => buildPage(backend.personalRecords)),
    handleRoute<CustomMetricPage>('get', '/custom-metrics', () => buildPage(backend.customMetrics)),
  ];
}
