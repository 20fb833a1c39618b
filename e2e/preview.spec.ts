import { pushEntries } from './support/entries';
import { expect, openTab, pressButton, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test('a wide window frames the app at phone size', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Use demo account' })).toBeVisible();

  expect(await page.locator('#root').boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('one tap signs in to the demo account', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Use demo account');

  await expect(page.getByRole('tab', { name: 'Logbook' })).toBeVisible();
});

test('the e-mailed code is shown over Sign-in', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('textbox').fill(`preview-${Date.now()}@example.com`);
  await pressButton(page, 'Email me a code');

  await expect(page.getByText(/^Code \d{6}$/)).toBeVisible();
});

test('Enter sends a message', async ({ page, signIn }) => {
  await signIn();

  await page.getByRole('textbox', { name: 'Message' }).fill('weight 80');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Logged weight: 80 kg.')).toBeVisible();
});

test('a mouse drag swipes a Logbook row without opening it', async ({
  page,
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  await pushEntries(account.api, [{ kind: 'habit', habit: { habitKey: 'floss', done: true } }]);
  await openApp(account);
  await openTab(page, 'Logbook');
  const row = page.getByRole('button', { name: /^Floss/ });

  await row.dragTo(row, { targetPosition: { x: 60, y: 30 }, steps: 8, force: true });

  await pressButton(page, 'Delete');
  await expect(page.getByText('Floss deleted')).toBeVisible();
});
