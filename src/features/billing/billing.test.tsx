import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing';
import { failNextRequest, fillField, pressButton } from '../../../dev/testing/interactions';

function renderUpgradeScreen() {
  return renderApp({ initialRoute: 'Upgrade', params: { reason: 'limit' } });
}

test('opens the checkout with the selected plan and the typed promo code', async () => {
  const { services, user } = await renderUpgradeScreen();

  await user.press(await screen.findByRole('radio', { name: 'Basic' }));
  await fillField('Promo code', 'test10 ');
  await pressButton('Continue to checkout');

  expect(services.billing.openedCheckouts).toEqual([{ plan: 'basic', promoCode: 'TEST10' }]);
});

test('shows the discounted first payment once a promo code is applied', async () => {
  await renderUpgradeScreen();

  await fillField('Promo code', 'TEST10');
  await pressButton('Apply');

  expect(await screen.findByText(/£8\.99 today, then £9\.99 a month/)).toBeOnTheScreen();
});

test('does not open the checkout with an unknown promo code', async () => {
  const { services } = await renderUpgradeScreen();

  await fillField('Promo code', 'TEST11');
  await pressButton('Continue to checkout');

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  expect(services.billing.openedCheckouts).toEqual([]);
});

test('closes and names the new plan on return from a purchase', async () => {
  const { services } = await renderUpgradeScreen();
  services.billing.plan = 'premium';

  await pressButton('Continue to checkout');

  expect(await screen.findByText('You’re on Premium now.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Promo code')).not.toBeOnTheScreen();
});

test('stays open with an error when the billing service is unreachable', async () => {
  const { services } = await renderUpgradeScreen();
  const failure = { kind: 'timeout', isRetryable: true };
  jest.spyOn(services.billing, 'openManage').mockRejectedValue(failure);

  await pressButton('Continue to checkout');

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue to checkout' })).not.toBeBusy();
});

test('loads the plans on retry', async () => {
  failNextRequest('get', '/plans');
  await renderUpgradeScreen();

  await pressButton('Retry');

  expect(await screen.findByRole('radio', { name: /Premium/ })).toBeChecked();
});
