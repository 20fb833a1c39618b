import { expect, openTab, pressButton, test } from './support/fixtures';
import { requestLoginCode } from './support/signInFlow';

test('a new user signs in with a mailed code, and onboarding saves their weight and goals', async ({
  page,
  anonymousApi,
}) => {
  await page.goto('/');
  const code = await requestLoginCode(page, anonymousApi);
  await page.keyboard.type(code);

  await page.getByRole('radio', { name: 'Lose fat' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await page.getByLabel('Current weight').fill('185,5');
  await page.getByLabel('Target weight').fill('170');
  await pressButton(page, 'Continue');
  await page.getByLabel('Protein a day').fill('160');
  await pressButton(page, 'Start logging');

  await openTab(page, 'Logbook');
  await expect(page.getByRole('button', { name: 'Body weight, 185.5 lb' })).toBeVisible();
  await openTab(page, 'Progress');
  await page.getByRole('tab', { name: 'Goals' }).click();
  await expect(page.getByRole('button', { name: 'Reach 170 lb, 15.5 lb to go' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'At least 160 g a day' })).toBeVisible();
});
