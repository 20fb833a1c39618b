import { sendMessage } from '../support/chat';
import { pressButton, test } from '../support/fixtures';
import { suspendRequests } from '../support/network';

test('plan and appearance', async ({ page, createAccount, openApp, captureScreen }) => {
  const account = await createAccount();
  await account.api.post('/dev/usage', { flashMessages: 12 });
  await openApp(account);
  await pressButton(page, 'Settings');
  await captureScreen('settings');
  await pressButton(page, /^Units/);
  await captureScreen('settings-units');
});

test('profile, legal and deletion screens', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await pressButton(page, 'Settings');

  await page.getByRole('button', { name: /^Goal,/ }).click();
  await captureScreen('settings-goal');
  await page.getByRole('button', { name: /^Lose fat/ }).click();
  await page.getByRole('button', { name: /^Name,/ }).click();
  await page
    .getByLabel('Your name')
    .fill('Alexandria Featherstonehaugh-Cholmondeley of Northumberland');
  await captureScreen('settings-name');
  await pressButton(page, 'Save');

  for (const name of ['Privacy', 'Terms', 'Data credits', 'Delete account']) {
    await pressButton(page, name);
    await captureScreen(`settings-${name.toLowerCase().replace(' ', '-')}`);
    await pressButton(page, 'Back');
  }
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-account');
});

test('settings while offline', async ({ page, context, signIn, captureScreen }) => {
  await signIn();
  await context.setOffline(true);
  await sendMessage(page, 'Weight 80 kg');
  await pressButton(page, 'Settings');
  await captureScreen('settings-offline');
  await pressButton(page, 'Sign out');
  await captureScreen('settings-sign-out');
});

test('the coach’s memory, loading and failed', async ({ page, signIn, captureScreen }) => {
  const abortRequests = await suspendRequests(page, '**/facts');
  await signIn();
  await pressButton(page, 'Settings');
  await pressButton(page, 'What your coach remembers');
  await captureScreen('settings-facts-loading');
  abortRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('settings-facts-error');
});
