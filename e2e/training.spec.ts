import type { Page } from '@playwright/test';

import { sendMessage } from './support/chat';
import { listEntries } from './support/entries';
import { type Account, expect, openTab, pressButton, test as baseTest } from './support/fixtures';

const PLAN = {
  title: 'Upper A',
  steps: [
    { exercise: 'bench press', sets: 3, reps: 5, load: 100, restSec: 90 },
    { exercise: 'barbell row', sets: 3, reps: 8, load: 80, restSec: 90 },
  ],
};
const START_DATE = '2026-06-01';
const START_TIME_MS = Date.parse(`${START_DATE}T23:55:00Z`);

/** `account` has just completed the first set of `PLAN`, and the browser's clock is stopped. */
const test = baseTest.extend<{ account: Account }>({
  account: [
    async ({ page, createAccount, openApp }, provide) => {
      const account = await createAccount();
      await account.api.post('/workout-plans', PLAN);
      await setElapsedSec(page, 0);
      await openApp(account);
      await openTab(page, 'Train');
      await pressButton(page, 'Start workout');
      await pressButton(page, 'Next');
      await expect.poll(() => listEntries(account.api)).toHaveLength(1);
      await provide(account);
    },
    { auto: true },
  ],
});

test.use({ timezoneId: 'UTC' });

function setElapsedSec(page: Page, elapsedSec: number) {
  return page.clock.setFixedTime(START_TIME_MS + elapsedSec * 1000);
}

function getCountdown(page: Page, time: string) {
  return page.getByRole('progressbar', { name: `Rest, ${time} left` });
}

test('a finished set starts a 90 s countdown in the app and in the live activity', async ({
  page,
}) => {
  await expect(getCountdown(page, '1:30')).toBeVisible();

  await pressButton(page, 'Developer menu');

  await expect(page.getByLabel('Live activity preview')).toHaveText(
    /Bench press.*Set 2 of 3.*1:30/,
  );
});

test('after 60 s locked, 30 s remain and a notification is set for the deadline', async ({
  page,
}) => {
  await setElapsedSec(page, 60);
  await page.locator('body').dispatchEvent('visibilitychange');

  await expect(getCountdown(page, '0:30')).toBeVisible();
  await pressButton(page, 'Developer menu');
  await expect(page.getByText('23:56 · Bench press · Set 2 of 3')).toBeVisible();
});

test('editing a set during the rest keeps the deadline', async ({ page, account }) => {
  await setElapsedSec(page, 50);

  await pressButton(page, /^Edit set 1/);
  await pressButton(page, 'Increase Reps');
  await pressButton(page, 'Save');

  await expect(getCountdown(page, '0:40')).toBeVisible();
  await expect.poll(() => listEntries(account.api)).toMatchObject([{ sets: [{ reps: 6 }] }]);
});

test('reopened after 5 minutes, the workout is at the same step and set', async ({ page }) => {
  await setElapsedSec(page, 5 * 60);
  await page.reload();

  await pressButton(page, /^Back to Upper A, Bench press, Set 2 of 3/);

  await expect(page.getByText('Set 2 of 3 · Target')).toBeVisible();
});

test('reopened the next day, the workout is abandoned and its set is in the Logbook', async ({
  page,
}) => {
  await setElapsedSec(page, 24 * 60 * 60);
  await page.reload();

  await openTab(page, 'Train');
  await expect(page.getByText('Upper A wasn’t finished')).toBeVisible();
  await openTab(page, 'Logbook');
  await expect(page.getByRole('button', { name: /^Bench press/ })).toBeVisible();
});

test('sets on both sides of midnight belong to the start date', async ({ page, account }) => {
  await pressButton(page, 'Skip rest');
  await setElapsedSec(page, 10 * 60);

  await pressButton(page, 'Exercise options');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Next');

  await expect
    .poll(() => listEntries(account.api))
    .toMatchObject([{ localDate: START_DATE }, { localDate: START_DATE }]);
});

baseTest('a plan is dictated to the coach and started from the chat', async ({ page, signIn }) => {
  await signIn();

  await sendMessage(page, 'plan called Legs: squat 3x5 at 100, leg curl 3x12, 90s rest');
  await sendMessage(page, 'start Legs');

  await expect(page.getByRole('heading', { name: 'Squat' })).toBeVisible();
});

baseTest(
  'a cached plan starts after a launch with no server',
  async ({ page, createAccount, openApp }) => {
    const account = await createAccount();
    await account.api.post('/workout-plans', PLAN);
    await openApp(account);
    await expect
      .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
      .toContain(PLAN.title);

    await page.route('**/api/v1/**', (route) => route.abort());
    await page.reload();
    await openTab(page, 'Train');
    await pressButton(page, 'Start workout');

    await expect(page.getByRole('heading', { name: 'Bench press' })).toBeVisible();
  },
);

test('sets that are finished offline earn the next target', async ({ page, context }) => {
  await context.setOffline(true);

  for (const name of ['Skip rest', 'Next', 'Skip rest', 'Next', 'Finish', 'Finish workout']) {
    await pressButton(page, name);
  }

  await expect(page.getByText(/bench press goes to 102\.5 kg/)).toBeVisible();
});
