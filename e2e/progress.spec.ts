import { sendMessage } from './support/chat';
import { expect, openTab, pressButton, test } from './support/fixtures';

test('a dashboard asked for in chat opens with its macro and weight widgets', async ({
  page,
  signIn,
}) => {
  await signIn({ history: 'demo' });

  await sendMessage(page, 'Make a dashboard for my macros and weight');
  await pressButton(page, /^Macros and weight/);

  await expect(page.getByRole('heading', { name: 'Progress' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Options for .*carbs/i })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Options for .*weight/i })).toBeVisible();
});

test('a chart from the thread can be saved to a dashboard', async ({ page, signIn }) => {
  await signIn({ history: 'demo' });
  await sendMessage(page, 'Chart my deadlift this year');
  await expect(page.getByRole('button', { name: /^Deadlift estimated 1RM/ })).toBeVisible();

  await pressButton(page, /^Save Deadlift/);
  await pressButton(page, /^Overview/);
  await openTab(page, 'Progress');

  await expect(page.getByRole('button', { name: /^Options for Deadlift/ })).toBeVisible();
});

test('editing an entry behind a chart updates the chart and its dashboard', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await account.api.put('/profile', { goalType: 'lose_fat' });
  await openApp(account);
  await sendMessage(page, 'Weighed 82 kg');
  await openTab(page, 'Progress');
  await pressButton(page, /^Trend weight, 82 kg/);

  await pressButton(page, /^Body weight, 82 kg/);
  await page.getByRole('textbox', { name: 'Weight' }).fill('80');
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('img', { name: /^Trend weight: 80 kg/ })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Trend weight, 80 kg/ })).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page, signIn }) => {
  await signIn();
  await openTab(page, 'Progress');
  await pressButton(page, 'New dashboard');

  await page.getByRole('heading', { name: 'New dashboard' }).hover();
  await page.mouse.down();
  await page.mouse.move(160, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
