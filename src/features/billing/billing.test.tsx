import { fireEvent, screen } from '@testing-library/react-native';

import { formatByteCount, formatPrice } from './formatting';
import { renderApp } from '../../../dev/testing';
import { failNextRequest, pressButton } from '../../../dev/testing/interactions';

function renderUpgradeScreen() {
  return renderApp({ initialRoute: 'Upgrade', params: { reason: 'limit' } });
}

async function typePromoCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Promo code'), code);
}

test('opens the checkout with the selected plan and the typed promo code', async () => {
  const { services, user } = await renderUpgradeScreen();

  await user.press(await screen.findByRole('radio', { name: 'Basic' }));
  await typePromoCode('test10 ');
  await pressButton('Continue to checkout');

  expect(services.billing.openedCheckouts).toEqual([{ plan: 'basic', promoCode: 'TEST10' }]);
});

test('shows the discounted first payment once a promo code is applied', async () => {
  await renderUpgradeScreen();

  await typePromoCode('TEST10');
  await pressButton('Apply');

  expect(await screen.findByText(/£8\.99 today, then £9\.99 a month/)).toBeOnTheScreen();
});

test('does not open the checkout with an unknown promo code', async () => {
  const { services } = await renderUpgradeScreen();

  await typePromoCode('TEST11');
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

test.each([
  [0, '0 MB'],
  [20_000, '1 MB'],
  [38_000_000, '38 MB'],
  [1_500_000_000, '1.5 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test('rounds a discounted price down', () => {
  expect(formatPrice({ amount: 9.99, currency: 'GBP' }, 50)).toBe('£4.99');
});
