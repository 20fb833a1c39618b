import type { Page } from '@playwright/test';

import { expect, pressButton, test } from '../support/fixtures';
import { chooseFile, commitImport, openImportScreen, STRONG_HEADER } from '../support/imports';
import { suspendRequests } from '../support/network';

const JOB_URL_PATTERN = /\/imports\/[\w-]+$/;
const LOADS = { 'Squat (Barbell)': 60, 'Bench Press (Barbell)': 40, 'Seated Row (Cable)': 30 };

function buildStrongCsv(): string {
  const rows = Array.from({ length: 420 }, (_, index) => {
    const date = new Date(Date.UTC(2023, 2, 4 + index * 3)).toISOString().slice(0, 10);
    const gain = Math.floor(index / 20) * 2.5;
    return Object.entries(LOADS).flatMap(([exercise, load]) =>
      [1, 2, 3].map((order) => `${date} 18:02:11,A,${exercise},${order},${load + gain},5`),
    );
  });
  const invalidRows = ['2024-02-30 18:00:00,A,Dip,1,0,8', '2024-03-02 18:00:00,A,Dip,1,0,0'];
  return [STRONG_HEADER, ...rows.flat(), ...invalidRows].join('\n');
}

/** Holds the job in a state that the real server passes too quickly, or reaches only by a fault. */
async function overrideJob(page: Page, changes: object): Promise<void> {
  await page.route(JOB_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}

test('importing a file', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await openImportScreen(page);
  await captureScreen('import-start');
  await pressButton(page, /^Hevy/);
  await captureScreen('import-instructions');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await chooseFile(page, 'strong.csv', buildStrongCsv());
  await expect(page.getByText('Latest in this file')).toBeVisible();
  await captureScreen('import-preview');
  await commitImport(page);
  await captureScreen('import-summary');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen('import-history');
  await chooseFile(page, 'strong.csv', buildStrongCsv());
  await expect(page.getByText('Nothing new here')).toBeVisible();
  await captureScreen('import-nothing-new');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await pressButton(page, /entries$/);
  await pressButton(page, 'Undo this import');
  await captureScreen('import-undo');
  await pressButton(page, 'Undo import');
  await expect(page.getByRole('heading', { name: /Import undone/ })).toBeVisible();
  await captureScreen('import-undone');
});

test('questions, waits and errors', async ({ page, context, signIn, captureScreen }) => {
  await signIn();
  await openImportScreen(page);
  await chooseFile(page, 'contacts.csv', 'Name,Phone\nAda,123');
  await captureScreen('import-refused');
  await context.setOffline(true);
  await captureScreen('import-offline');
  await context.setOffline(false);

  await page.route('**/imports', () => {});
  await chooseFile(page, 'strong.csv', STRONG_HEADER);
  await captureScreen('import-uploading');
  await pressButton(page, 'Cancel');
  await page.unroute('**/imports');

  await chooseFile(page, 'weight.csv', 'Date,Weight\n3/7/2025,181.2\n3/8/2025,180.6');
  await captureScreen('import-questions');
  await page.getByRole('radio', { name: /^Month/ }).click();
  await captureScreen('import-answered');

  await overrideJob(page, { status: 'running', progress: 0.62 });
  await pressButton(page, 'Add to my logbook');
  await captureScreen('import-progress');
  await overrideJob(page, {
    status: 'failed',
    failureMessage: 'Something went wrong on our side.',
  });
  await expect(page.getByRole('heading', { name: /Import stopped/ })).toBeVisible();
  await captureScreen('import-failed');
});

test('exporting', async ({ page, context, signIn, captureScreen }) => {
  await signIn();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export my data');
  await captureScreen('export');
  await context.setOffline(true);
  await pressButton(page, 'Export and share');
  await captureScreen('export-offline');
});

test('a past import, loading and failed', async ({ page, signIn, captureScreen }) => {
  await signIn();
  await openImportScreen(page);
  await chooseFile(page, 'strong.csv', `${STRONG_HEADER}\n2024-03-02 18:00:00,A,Dip,1,0,8`);
  await commitImport(page);
  const abortRequests = await suspendRequests(page, JOB_URL_PATTERN);
  // A stored response would be shown in place of the skeleton.
  await page.addInitScript(() => indexedDB.deleteDatabase('chalkline'));
  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Import/);
  await pressButton(page, /entry$/);
  await captureScreen('import-job-loading');
  abortRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('import-job-error');
});
