import { expect, pressButton, test } from './support/fixtures';

test('signs up with Apple', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Continue with Apple');

  await expect(page.getByRole('radio', { name: 'Lose fat' })).toBeVisible();
});

test('deletes the account and revokes its tokens', async ({ page, signIn }) => {
  const { api } = await signIn();

  for (const name of ['Settings', 'Delete account', 'Delete my account', 'Delete for good']) {
    await pressButton(page, name);
  }

  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
  await expect(api.get('/profile')).rejects.toThrow('401');
});
