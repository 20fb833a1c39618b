import type { HttpHandler } from 'msw';

import type {
  ImportJob,
  ImportJobPage,
  ImportOptionsRequest,
  SkippedRow,
  SkippedRowPage,
} from '../../../src/api';
import { buildWorkoutEntry } from '../entryBuilders';
import { buildPage, handleRoute } from '../http';

function buildImportBackend(): { job: ImportJob; skippedRows: SkippedRow[] } {
  return {
    skippedRows: [],
    job: {
      id: 'import-1',
      status: 'preview',
      format: 'strong',
      fileName: 'workouts.csv',
      createdAt: new Date().toISOString(),
      questions: [],
      units: 'kg',
      distanceUnit: 'km',
      dateOrder: null,
      counts: [{ name: 'sets', count: 1_250 }],
      entryCount: 300,
      duplicateCount: 0,
      replacedCount: 0,
      skippedCount: 0,
      firstDate: '2021-03-04',
      lastDate: '2025-03-04',
      samples: [buildWorkoutEntry()],
      failureMessage: '',
      progress: 0,
    },
  };
}

/** The one import of the in-memory server. */
export const importBackend = buildImportBackend();

export function updateImportJob(changes: Partial<ImportJob>): ImportJob {
  return Object.assign(importBackend.job, changes);
}

export function createImportExportHandlers(): HttpHandler[] {
  Object.assign(importBackend, buildImportBackend());
  return [
    handleRoute<ImportJobPage>('get', '/imports', () =>
      buildPage([importBackend.job].filter((job) => job.status !== 'preview')),
    ),
    handleRoute<ImportJob>('post', '/imports', () => importBackend.job),
    handleRoute<ImportJob>('get', '/imports/:id', () => importBackend.job),
    handleRoute<ImportJob, ImportOptionsRequest>('patch', '/imports/:id', ({ body }) =>
      updateImportJob(body),
    ),
    handleRoute<ImportJob, ImportOptionsRequest>('post', '/imports/:id/commit', ({ body }) =>
      updateImportJob({ ...body, status: 'running' }),
    ),
    handleRoute<ImportJob>('post', '/imports/:id/undo', () =>
      updateImportJob({ status: 'undone' }),
    ),
    handleRoute<SkippedRowPage>('get', '/imports/:id/skipped-rows', () =>
      buildPage(importBackend.skippedRows),
    ),
  ];
}
