import { test } from '../support/fixtures';
import { requestLoginCode } from '../support/signInFlow';

test('sign-in and onboarding', async ({ page, anonymousApi, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email address' }).waitFor();
  await captureScreen('sign-in');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await captureScreen('sign-in-invalid');

  const code = await requestLoginCode(page, anonymousApi);
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.fill(code.slice(0, 3));
  await captureScreen('sign-in-code');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await captureScreen('sign-in-code-error');
  await codeField.fill(code);

  await page.getByRole('radio', { name: 'Lose fat' }).click();
  await captureScreen('onboarding-goal');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Your name').fill('Sam');
  await page.getByLabel('Current weight').fill('84,5');
  await page.getByLabel('Target weight').fill('780');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('onboarding-profile');
  await page.getByLabel('Target weight').fill('78');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Calories a day').fill('2300');
  await captureScreen('onboarding-targets');
});
