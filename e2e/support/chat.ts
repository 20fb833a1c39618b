import type { Page } from '@playwright/test';

const PLATE_SVG = `
  <svg viewBox="0 0 320 240" width="320">
    <rect width="320" height="240" fill="burlywood" />
    <circle cx="160" cy="120" r="104" fill="white" />
    <circle cx="160" cy="120" r="84" fill="whitesmoke" />
    <circle cx="192" cy="98" r="38" fill="cornsilk" stroke="wheat" />
    <ellipse cx="122" cy="112" rx="28" ry="48" fill="peru" />
    <circle cx="168" cy="164" r="19" fill="forestgreen" />
    <circle cx="194" cy="156" r="16" fill="olivedrab" />
  </svg>`;

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

/** Attaches a drawing of a plate of food. */
export async function attachPhoto(page: Page): Promise<void> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(PLATE_SVG);
  const buffer = await drawingPage.locator('svg').screenshot();
  await drawingPage.close();

  await pressButton(page, 'Add a photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'plate.png', mimeType: 'image/png', buffer });
}
