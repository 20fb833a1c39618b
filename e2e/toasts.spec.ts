import type { Locator, Page } from '@playwright/test';

import { expect, openTab, pressButton, test } from './support/fixtures';

const MAX_GAP = 32;

/** Fails to save a setting, which shows a toast. */
async function showErrorToast(page: Page): Promise<void> {
  await page.route('**/profile', (route) => route.abort());
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: 'Proactive coaching' }).click();
}

async function getTopEdge(locator: Locator): Promise<number> {
  return (await locator.boundingBox())!.y;
}

async function expectToastJustAbove(page: Page, edgeY: number): Promise<void> {
  await expect(async () => {
    const { y, height } = (await page.getByRole('status').boundingBox())!;
    expect(y + height).toBeLessThan(edgeY);
    expect(y + height).toBeGreaterThan(edgeY - MAX_GAP);
  }).toPass({ timeout: 5_000 });
}

test.beforeEach(({ signIn }) => signIn());

test('a toast is at the bottom of a screen with no tabs or footer', async ({ page }) => {
  await showErrorToast(page);

  await expectToastJustAbove(page, page.viewportSize()!.height);
});

test('a toast moves above the floating button of a tab', async ({ page }) => {
  await openTab(page, 'Logbook');
  const buttonY = await getTopEdge(page.getByRole('button', { name: 'Add an entry' }).last());
  await showErrorToast(page);

  await pressButton(page, 'Back');

  await expectToastJustAbove(page, buttonY);
});
