import type { Locator, Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Assigns the open dashboard's chart at `index` to a slot, and leaves the steps open. */
export async function addToHomeScreen(page: Page, index: number): Promise<void> {
  await page
    .getByRole('button', { name: /^Options for/ })
    .nth(index)
    .click();
  await pressButton(page, 'Add to home screen');
}

export async function openWidgetPreviews(page: Page): Promise<Locator> {
  await pressButton(page, 'Developer menu');
  const previews = page.getByLabel('Widget previews');
  await previews.scrollIntoViewIfNeeded();
  return previews;
}
