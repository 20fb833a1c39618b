import { expect, openTab, test } from '../support/fixtures';

test.use({ viewport: { width: 640, height: 900 }, isMobile: false });

test.beforeEach(({ page }) =>
  page.addInitScript(() => localStorage.removeItem('chalkline.dev.frame')),
);

test('first run', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('textbox').fill(`preview-${Date.now()}@example.com`);
  await captureScreen('preview-sign-in');

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByText(/^Code \d{6}$/)).toBeVisible();
  await captureScreen('preview-code');
});

test('developer menu', async ({ page, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Train');
  await page.getByRole('button', { name: 'Start workout' }).click();
  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await captureScreen('preview-frame');

  await page.getByRole('button', { name: 'Developer menu' }).click();
  await captureScreen('preview-menu');
});
