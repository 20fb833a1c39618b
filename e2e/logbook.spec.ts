import type { Page } from '@playwright/test';

import type { ApiClient } from './support/apiClient';
import { listEntries, pushEntries, startEntry, swipeLeft } from './support/entries';
import { expect, openTab, pressButton, test } from './support/fixtures';
import type { PersonalRecordPage } from '../src/api/generated';

function buildBenchPress(load: number) {
  return { kind: 'workout', sets: [{ exercise: 'bench press', reps: 5, load, loadUnit: 'kg' }] };
}

async function logWeight(page: Page, text: string) {
  await startEntry(page, 'Body weight');
  await page.getByRole('textbox', { name: 'Body weight' }).fill(text);
  await pressButton(page, 'Save');
  await expect(page.getByText('Body weight saved')).toBeVisible();
}

async function getMaxLoad(api: ApiClient) {
  const { results } = await api.get<PersonalRecordPage>('/records');
  return results.find((record) => record.type === 'max_load')?.value;
}

async function restartOnLogbook(page: Page) {
  await page.reload();
  await openTab(page, 'Logbook');
}

test('lowering a record’s load passes the record to the next-best set', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await pushEntries(account.api, [buildBenchPress(95), buildBenchPress(100)]);
  await openApp(account);
  await openTab(page, 'Logbook');
  await expect(page.getByRole('button', { name: /Bench press, 100 kg/ })).toContainText('PR');

  await pressButton(page, /Bench press, 100 kg/);
  await page.getByLabel('Set 1 Load').fill('90');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('button', { name: /Bench press, 95 kg/ })).toContainText('PR');
  await expect(page.getByRole('button', { name: /Bench press, 90 kg/ })).not.toContainText('PR');
  expect(await getMaxLoad(account.api)).toBe(95);
});

test('a weight logged offline shows at once and syncs on reconnect', async ({
  context,
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await openTab(page, 'Logbook');
  await context.setOffline(true);

  await logWeight(page, '80');
  const row = page.getByRole('button', { name: /Body weight, 80 kg/ });
  await expect(row).toContainText('Waiting to sync');
  await context.setOffline(false);

  await expect(row).not.toContainText('Waiting to sync');
  expect(await listEntries(api)).toMatchObject([{ measurement: { value: 80, unit: 'kg' } }]);
});

test('a phone that logged offline also gets the other phone’s entry', async ({
  context,
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await openTab(page, 'Logbook');
  await context.setOffline(true);
  await logWeight(page, '80');
  await pushEntries(api, [buildBenchPress(100)]);

  await context.setOffline(false);

  await expect(page.getByRole('button', { name: /Bench press, 100 kg/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Body weight, 80 kg/ })).toBeVisible();
  expect(await listEntries(api)).toHaveLength(2);
});

test('a batch sent again after a lost response and a restart makes one entry', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await openTab(page, 'Logbook');
  await page.route('**/entries/sync', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await logWeight(page, '80');
  await expect(page.getByText('Couldn’t sync')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await restartOnLogbook(page);

  await expect(page.getByRole('button', { name: /Body weight, 80 kg, \d/ })).toHaveCount(1);
  expect(await listEntries(api)).toHaveLength(1);
});

test('a decimal comma is a decimal point', async ({ page, signIn }) => {
  const { api } = await signIn();
  await openTab(page, 'Logbook');

  await logWeight(page, '65,5');

  await expect.poll(() => listEntries(api)).toMatchObject([{ measurement: { value: 65.5 } }]);
});

test('editing only the note in kg keeps a weight logged in lb exact', async ({ page, signIn }) => {
  const { api } = await signIn({ units: 'lb' });
  await openTab(page, 'Logbook');
  await logWeight(page, '151');
  await api.put('/profile', { units: 'kg' });
  await restartOnLogbook(page);

  await pressButton(page, /Body weight, 68.5 kg/);
  await pressButton(page, /^Note/);
  await page.getByRole('textbox', { name: 'Add a note' }).fill('After breakfast');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save changes');

  await expect
    .poll(() => listEntries(api))
    .toMatchObject([{ note: 'After breakfast', measurement: { value: 151, unit: 'lb' } }]);
});

test('a swipe reveals Delete', async ({ page, createAccount, openApp }) => {
  const account = await createAccount();
  await pushEntries(account.api, [buildBenchPress(100)]);
  await openApp(account);
  await openTab(page, 'Logbook');

  await swipeLeft(page.getByRole('button', { name: /Bench press, 100 kg/ }));
  await pressButton(page, 'Delete');

  await expect(page.getByText('Bench press deleted')).toBeVisible();
  await expect.poll(() => listEntries(account.api)).toEqual([]);
});

test.describe('at 00:30 in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('an entry has the local date, not the UTC date', async ({ page, signIn }) => {
    await page.clock.install({ time: '2026-12-09T23:30:00Z' });
    const { api } = await signIn();
    await openTab(page, 'Logbook');

    await logWeight(page, '80');

    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await pressButton(page, /Body weight, 80 kg/);
    await expect(page.getByRole('button', { name: /When, Today, 00:3/ })).toBeVisible();
    await expect.poll(() => listEntries(api)).toMatchObject([{ localDate: '2026-12-10' }]);
  });
});
