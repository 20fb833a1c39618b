import { sendMessage } from './support/chat';
import { pushEntries } from './support/entries';
import { expect, openTab, pressButton, test } from './support/fixtures';
import { CARDIO_REQUEST, pressDevMenuButton, pushPlateau } from './support/reminders';
import type { ReminderPage } from '../src/api/generated';

test.use({ timezoneId: 'UTC' });

function findNextCardioTimeMs(): number {
  const time = new Date();
  time.setUTCHours(7, 0, 0, 0);
  while (time <= new Date() || ![1, 3, 5].includes(time.getUTCDay())) {
    time.setUTCDate(time.getUTCDate() + 1);
  }
  return time.getTime();
}

test('sets a recurring reminder from chat, lists it and notifies', async ({ page, signIn }) => {
  const { api } = await signIn();
  const card = page.getByRole('button', { name: /Do cardio, 07:00, Every week on Mon, Wed, Fri/ });

  await sendMessage(page, CARDIO_REQUEST);
  await expect(card).toBeVisible();
  await pressButton(page, 'Reminders');

  await expect(page.getByRole('button', { name: 'Add a reminder' })).toBeVisible();
  await expect(card).toBeVisible();
  const { results } = await api.get<ReminderPage>('/reminders');
  expect(results.map(({ nextFireAt }) => Date.parse(nextFireAt ?? ''))).toEqual([
    findNextCardioTimeMs(),
  ]);

  await pressDevMenuButton(page, 'Fire now: Reminder');
  await pressButton(page, 'Notification: Reminder, Do cardio');
  await expect(page.getByRole('tab', { name: 'Train', selected: true })).toBeVisible();
});

test('sends one plateau nudge, whose notification opens its message', async ({ page, signIn }) => {
  const { api } = await signIn();
  await pushPlateau(api);
  await openTab(page, 'Logbook');

  await pressDevMenuButton(page, /^Run the nudge scan/);
  await pressButton(page, /^Notification: A lift has stalled/);

  await expect(page.getByRole('tab', { name: 'Coach', selected: true })).toBeVisible();
  await expect(page.getByText(/Your squat has been flat for 4 sessions/)).toBeInViewport();
  expect(await api.post('/dev/nudge-scan')).toEqual({ nudges: [] });
});

test('shows another phone’s entry without a refresh', async ({ page, signIn }) => {
  const { api } = await signIn();
  await openTab(page, 'Logbook');
  await page.waitForLoadState('networkidle');

  await pushEntries(api, [
    { kind: 'weight', measurement: { metricKey: 'weight', value: 80, unit: 'kg' } },
  ]);

  await expect(page.getByRole('button', { name: /Body weight.*80/ }).first()).toBeVisible();
});
