import { sendMessage } from '../support/chat';
import { expect, pressButton, test } from '../support/fixtures';
import { CARDIO_REQUEST, pushPlateau } from '../support/reminders';

const UNUSUAL_REMINDERS = [
  {
    text: 'Take progress photos in the same light, then measure your waist',
    rrule: 'FREQ=MONTHLY;BYDAY=1MO;BYHOUR=7;BYMINUTE=30',
  },
  {
    text: 'Drink water',
    rrule: 'FREQ=DAILY;BYHOUR=9,11,13,15,17;BYMINUTE=0',
    adaptive: true,
    conditionMetricKey: 'custom:water',
  },
  { text: 'Book a massage', nextFireAt: new Date(Date.now() + 86_400_000).toISOString() },
];

test('reminder list and editor', async ({ page, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await pressButton(page, 'Reminders');
  await page.getByText('Do cardio').waitFor();
  await captureScreen('reminders-list');

  await pressButton(page, /^Do cardio/);
  await captureScreen('reminders-editor');
  for (const [name, label] of Object.entries({
    time: /^Time,/,
    date: /^Starts,/,
    interval: /^How often/,
  })) {
    await pressButton(page, label);
    await captureScreen(`reminders-${name}`);
    await pressButton(page, 'Close');
  }
  await pressButton(page, /^Only if I’m behind/);
  await captureScreen('reminders-condition');
});

test('reminder list with notifications denied', async ({ page, signIn, captureScreen }) => {
  // Screenshot mode has no developer menu.
  await page.addInitScript(() => localStorage.removeItem('chalkline.dev.frame'));
  await signIn({ history: 'demo' });
  await pressButton(page, 'Reminders');
  await page.getByText('Do cardio').waitFor();
  await pressButton(page, 'Developer menu');
  await page.getByRole('switch', { name: 'Allow notifications' }).click();
  await page.getByRole('button', { name: 'Close' }).last().click();
  await captureScreen('reminders-denied');
});

test('reminder list states', async ({ page, context, signIn, captureScreen }) => {
  const { api } = await signIn();
  await pressButton(page, 'Reminders');
  await captureScreen('reminders-empty');

  await pressButton(page, 'Add a reminder');
  await page.getByText('Once', { exact: true }).click();
  await pressButton(page, 'Add reminder');
  await captureScreen('reminders-editor-invalid');
  await pressButton(page, 'Back');
  await captureScreen('reminders-discard');
  await pressButton(page, 'Discard');

  for (const reminder of UNUSUAL_REMINDERS) await api.post('/reminders', reminder);
  await expect(page.getByRole('switch')).toHaveCount(UNUSUAL_REMINDERS.length);
  await context.setOffline(true);
  await captureScreen('reminders-offline');
});

test('reminder list loading and error', async ({ page, signIn, captureScreen }) => {
  await page.route('**/reminders', () => {});
  await signIn();
  await pressButton(page, 'Reminders');
  await captureScreen('reminders-loading');

  await page.route('**/reminders', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await pressButton(page, 'Reminders');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('reminders-error');
});

test('reminder and nudge in chat', async ({ page, signIn, captureScreen }) => {
  const { api } = await signIn();
  await sendMessage(page, CARDIO_REQUEST);
  await captureScreen('reminders-chat');

  await pushPlateau(api);
  await api.post('/dev/nudge-scan');
  await expect(page.getByText(/has been flat/)).toBeVisible();
  await captureScreen('reminders-nudge');
});
