import { expect, pressButton, test } from './support/fixtures';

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
