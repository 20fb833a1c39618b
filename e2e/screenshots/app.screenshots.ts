import { sendMessage } from '../support/chat';
import { expect, pressButton, test } from '../support/fixtures';

test('launch and account error', async ({ page, signIn, captureScreen }) => {
  await signIn();
  // Without its stored profile, the app must wait for the server's.
  await page.addInitScript(() => indexedDB.deleteDatabase('chalkline'));
  await page.route('**/profile', () => {});
  await page.reload();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen('app-launch');

  await page.route('**/profile', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('app-error');
});

test('full storage', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage quota is exceeded.', 'QuotaExceededError');
    };
  });
  await sendMessage(page, 'Weighed 81.4');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen('app-storage-full');
});

test('crash', async ({ page, signIn, captureScreen }) => {
  await signIn();
  // React logs the render error, which would fail the test.
  await page.evaluate(() => void (console.error = () => {}));
  // The crash unmounts the dev overlay, which removes `swapTheme`.
  const swapThemeHandle = await page.evaluateHandle(() => window.swapTheme);
  await page.route('**/facts', (route) => route.fulfill({ json: { results: [null] } }));
  await pressButton(page, 'Settings');
  await pressButton(page, 'What your coach remembers');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await swapThemeHandle.evaluate((swapTheme) => void (window.swapTheme = swapTheme));
  await captureScreen('app-crash');
});
