import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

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

export async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

async function chooseFile(page: Page, kind: string, mimeType: string, buffer: Buffer) {
  await pressButton(page, `Add a ${kind}`);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, `Choose a ${kind}`);
  await (await fileChooser).setFiles({ name: kind, mimeType, buffer });
}

/** Attaches a drawing of a plate of food. */
export async function attachPhoto(page: Page): Promise<void> {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(PLATE_SVG);
  const buffer = await drawingPage.locator('svg').screenshot();
  await drawingPage.close();

  await chooseFile(page, 'photo', 'image/png', buffer);
}

/** Attaches a one-second recording of a moving bar. */
export async function attachVideo(page: Page): Promise<void> {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recording = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    const context = Object.assign(canvas.getContext('2d', { alpha: false })!, {
      fillStyle: 'gray',
    });
    recorder.start();
    for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
      context.clearRect(0, 0, canvas.width, canvas.height);
      context.fillRect(50, 100 - frameIndex, 200, 8);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).data.arrayBuffer())];
  });

  await chooseFile(page, 'video', 'video/webm', Buffer.from(bytes));
}
