import { openCheckout, returnToApp } from '../support/checkout';
import { expect, pressButton, test } from '../support/fixtures';

/** The fake payment page's URL ends with its order, as `<base64 JSON>:<signature>`. */
function readSuccessUrl(paymentUrl: string): string {
  const encodedOrder = /\/payment\/([^:]+)/.exec(paymentUrl)?.[1] ?? '';
  return JSON.parse(Buffer.from(encodedOrder, 'base64url').toString()).success_url;
}

test('upgrade prompt', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await pressButton(page, 'Add a video');
  await page.getByLabel('Promo code').waitFor();
  await captureScreen('upgrade-video');
  await pressButton(page, 'Close');

  await pressButton(page, 'Settings');
  await pressButton(page, 'Plans and prices');
  await page.getByRole('radio', { name: /^Basic/ }).click();
  await page.getByLabel('Promo code').fill('TEST11');
  await pressButton(page, 'Apply');
  await captureScreen('upgrade-promo-invalid');
  await page.getByLabel('Promo code').fill('TEST10');
  await pressButton(page, 'Apply');
  await captureScreen('upgrade-promo-applied');
});

test('upgrade prompt without plans', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await page.route('**/plans', async (route) => {
    await captureScreen('upgrade-loading');
    await route.abort();
  });
  await pressButton(page, 'Add a video');
  await page.getByText('Couldn’t load the plans').waitFor();
  await captureScreen('upgrade-error');
});

test('a subscriber’s screens', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await pressButton(page, 'Settings');
  const checkoutPage = await openCheckout(page, 'Manage subscription');
  await pressButton(checkoutPage, 'Continue to payment');
  await pressButton(checkoutPage, 'Pay £9.99');
  await returnToApp(checkoutPage);
  await captureScreen('settings-subscriber');
  await pressButton(page, 'Plans and prices');
  await captureScreen('upgrade-subscriber');
});

test('web checkout', async ({ page, createAccount, captureScreen }) => {
  const { api } = await createAccount();
  const { url } = await api.post<{ url: string }>('/checkout-links', { promoCode: 'TEST11' });
  await page.goto(url);
  await captureScreen('checkout-promo-invalid');
  await page.getByLabel('Promo code').fill('TEST10');
  await pressButton(page, 'Apply');
  await captureScreen('checkout');
  await pressButton(page, 'Continue to payment');
  await captureScreen('checkout-fake-payment');
  await page.goto(readSuccessUrl(page.url()));
  await captureScreen('checkout-pending');
  await page.goBack();
  await pressButton(page, 'Pay £8.99');
  await captureScreen('checkout-completed');

  await page.goto(url);
  await captureScreen('checkout-manage');
  await pressButton(page, 'Switch to Basic');
  await expect(page.getByText('Your subscription is now Basic.')).toBeVisible();
  await pressButton(page, 'Cancel subscription');
  await captureScreen('checkout-canceled');

  await page.context().clearCookies();
  await page.reload();
  await captureScreen('checkout-expired');
});
