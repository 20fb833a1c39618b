import { sendMessage } from './support/chat';
import { openCheckout, returnToApp } from './support/checkout';
import { expect, pressButton, test } from './support/fixtures';

test('reaches the limit, upgrades with a promo code, chats again and cancels', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn();
  await api.post('/dev/usage', { flashMessages: 49 });
  await sendMessage(page, 'Weight 80 kg');
  await expect(page.getByText(/^Daily limit reached/)).toBeVisible();

  await pressButton(page, 'See plans');
  await page.getByLabel('Promo code').fill('test10');
  const checkoutPage = await openCheckout(page, 'Continue to checkout');
  await pressButton(checkoutPage, 'Continue to payment');
  await pressButton(checkoutPage, 'Pay £8.99');
  await returnToApp(checkoutPage);
  await expect(page.getByText('You’re on Premium now.')).toBeVisible();

  await sendMessage(page, 'Bench press 100 kg for 5');
  await expect(page.getByText('116.7').first()).toBeVisible();

  await pressButton(page, 'Settings');
  await expect(page.getByText(/^Renews on/)).toBeVisible();
  const managePage = await openCheckout(page, 'Manage subscription');
  await pressButton(managePage, 'Cancel subscription');
  await expect(managePage.getByText('Your subscription is cancelled.')).toBeVisible();
  await returnToApp(managePage);
  await expect(page.getByText(/^Ends on/)).toBeVisible();
});
