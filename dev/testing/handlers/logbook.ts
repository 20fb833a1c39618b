import type { HttpHandler } from 'msw';

import type {
  CustomMetricPage,
  EntryChanges,
  Exercise,
  ExercisePage,
  PersonalRecordPage,
  SyncResult,
} from '../../../src/api';
import type { Entry } from '../../../src/entries';
import { backend, storeEntries } from '../backend';
import { buildPage, handleRoute } from '../http';

const INITIAL_CURSOR = new Date(0).toISOString();

function buildExercise(name: string, overrides?: Partial<Exercise>): Exercise {
  return {
    name,
    loadType: 'external',
    loadKind: overrides?.equipment === 'bodyweight' ? 'bodyweight' : 'barbell',
    equipment: 'barbell',
    muscles: [],
    aliases: [],
    isCommon: true,
    ...overrides,
  };
}

const EXERCISES = [
  buildExercise('bench press', { aliases: ['bench', 'bp'], muscles: ['chest'] }),
  buildExercise('squat', { muscles: ['quadriceps'] }),
  buildExercise('deadlift', { muscles: ['hamstrings'] }),
  buildExercise('barbell row', { muscles: ['lats'] }),
  buildExercise('pull-up', { loadType: 'bodyweight', equipment: 'bodyweight', muscles: ['lats'] }),
  buildExercise('plank', { loadType: 'timed', equipment: 'bodyweight' }),
  buildExercise('run', { loadType: 'cardio', equipment: 'bodyweight' }),
];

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
    handleRoute<ExercisePage>('get', '/exercises', () => buildPage(EXERCISES)),
    handleRoute<PersonalRecordPage>('get', '/records', () => buildPage(backend.personalRecords)),
    handleRoute<CustomMetricPage>('get', '/custom-metrics', () => buildPage(backend.customMetrics)),
  ];
}
