import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Presses the app's button `buttonName`, and returns the checkout page that it opens. */
export async function openCheckout(page: Page, buttonName: string): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await pressButton(page, buttonName);
  return popup;
}

export async function returnToApp(checkoutPage: Page): Promise<void> {
  await checkoutPage.getByRole('link', { name: 'Back to Chalkline' }).click({ noWaitAfter: true });
}
