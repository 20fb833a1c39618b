import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { ApiClient } from './apiClient';
import { pressButton } from './fixtures';
import type { Entry, EntryChanges, SyncResult } from '../../src/api/generated';

/** Saves entries as another phone would. Each of `payloads` has a `kind` and that kind's payload. */
export async function pushEntries(api: ApiClient, payloads: object[]): Promise<void> {
  const now = new Date().toISOString();
  const entries = payloads.map((payload) => ({
    id: randomUUID(),
    occurredAt: now,
    updatedAt: now,
    ...payload,
  }));
  const { rejected } = await api.post<SyncResult>('/entries/sync', { entries });
  expect(rejected).toEqual([]);
}

export async function listEntries(api: ApiClient): Promise<Entry[]> {
  const { entries } = await api.get<EntryChanges>('/entries');
  return entries.filter((entry) => !entry.deleted);
}

/** Opens the editor for a new entry, from the Logbook. */
export async function startEntry(page: Page, kindLabel: string): Promise<void> {
  await pressButton(page, 'Add an entry');
  await pressButton(page, kindLabel);
}

export async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row must be visible to be swiped.');
  const session = await row.page().context().newCDPSession(row.page());
  const buildTouchPoints = (offset: number) => [
    { x: box.x + box.width / 2 - offset, y: box.y + box.height / 2 },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: buildTouchPoints(0),
  });
  for (const offset of [20, 40, 60, 80, 100]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: buildTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
