import type { Page } from '@playwright/test';
import { subWeeks } from 'date-fns';

import type { ApiClient } from './apiClient';
import { pushEntries } from './entries';
import { pressButton } from './fixtures';

export const CARDIO_REQUEST = 'Remind me Mon, Wed, Fri at 7am to do cardio';

/** Saves four equal squat sessions over three weeks. */
export async function pushPlateau(api: ApiClient): Promise<void> {
  const sets = [{ exercise: 'squat', reps: 5, load: 100, loadUnit: 'kg' }];
  const times = [3, 2, 1, 0].map((weeksAgo) => subWeeks(Date.now(), weeksAgo).toISOString());
  await pushEntries(
    api,
    times.map((occurredAt) => ({ kind: 'workout', occurredAt, sets })),
  );
}

export async function pressDevMenuButton(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page, 'Developer menu');
  await pressButton(page, name);
}
