import { attachPhoto, sendMessage } from './support/chat';
import { expect, openTab, pressButton, test } from './support/fixtures';
import type { Usage } from '../src/api';
import { requestLoginCode } from './support/signInFlow';

test('a new user tells the coach a set and finds it in the Logbook after a restart', async ({
  anonymousApi,
  page,
}) => {
  const entryRow = page.getByRole('button', { name: /^Bench press, 100 kg/ });
  await page.goto('/');
  const code = await requestLoginCode(page, anonymousApi);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByText('Get stronger').click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Your name').fill('Alex');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start logging');

  await sendMessage(page, 'Bench press 100 kg for 5');

  await expect(page.getByText('Est. 1RM 116.7 kg')).toBeVisible();
  await page.reload();
  await openTab(page, 'Logbook');
  await expect(entryRow).toContainText('5');
});

test('the daily limit blocks the composer and leaves manual logging open', async ({
  page,
  signIn,
}) => {
  // A usage event would replace the composer before the message could be sent and refused.
  await page.routeWebSocket('**/events', () => {});
  const { api } = await signIn();
  await expect(page.getByText('0/50 messages today')).toBeVisible();
  await api.post('/dev/usage', { flashMessages: 50 });

  await sendMessage(page, 'Slept 8 hours');

  await expect(page.getByText('Daily limit reached — resets at midnight or upgrade')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
  await pressButton(page, 'Log by hand');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /weight/i })
    .click();
  await page.getByRole('textbox', { name: /weight/i }).fill('80');
  await pressButton(page, /^Save/);
  await openTab(page, 'Logbook');
  await expect(page.getByRole('button', { name: /^Body weight, 80 kg/ })).toBeVisible();
});

test('the video button shows a free user the upgrade prompt and uploads nothing', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();

  await pressButton(page, 'Add a video');

  await expect(page.getByRole('heading', { name: /Video is part of\s+Premium/ })).toBeVisible();
  expect(await api.get<Usage>('/usage')).toMatchObject({ uploadBytes: 0 });
});

test('a mistyped weight is saved after its fix is chosen, and removed by Undo', async ({
  page,
  signIn,
}) => {
  await signIn();
  await sendMessage(page, 'Weighed 814 this morning');

  await pressButton(page, 'Use 81.4 kg');
  await expect(page.getByRole('button', { name: /^Body weight, 81.4 kg/ })).toBeVisible();
  await pressButton(page, 'Undo Body weight');

  await expect(page.getByText('Removed from your logbook')).toBeVisible();
});

test('a photo reaches the vision model through the worker after consent', async ({
  page,
  signIn,
}) => {
  await signIn();
  await attachPhoto(page);

  await pressButton(page, 'Send');
  await pressButton(page, 'Allow');

  await expect(page.getByText('This is a sample, because no AI model is connected.')).toBeVisible();
});

test('a reply comes into view when its message was sent from earlier in the thread', async ({
  page,
  signIn,
}) => {
  await signIn({ history: 'demo' });
  const latestMessage = page.getByText(/this morning, then/);
  await latestMessage.hover();
  await page.mouse.wheel(0, -900);
  await expect(latestMessage).not.toBeInViewport();

  await sendMessage(page, '9000 steps');

  await expect(page.getByText(/^Logged steps: 9,000/)).toBeInViewport();
});
