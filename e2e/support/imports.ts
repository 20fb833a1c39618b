import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';

export const STRONG_HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight,Reps';

/** Opens Import from the empty Logbook. */
export async function openImportScreen(page: Page): Promise<void> {
  await openTab(page, 'Logbook');
  await pressButton(page, /^Bring your history/);
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function commitImport(page: Page): Promise<void> {
  await pressButton(page, 'Add to my logbook');
  await expect(page.getByRole('heading', { name: /Import done/ })).toBeVisible({ timeout: 45_000 });
}
