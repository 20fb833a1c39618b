import { readFile } from 'node:fs/promises';

import { sendMessage } from './support/chat';
import { listEntries, pushEntries } from './support/entries';
import { expect, openTab, pressButton, test } from './support/fixtures';
import { chooseFile, commitImport, openImportScreen, STRONG_HEADER } from './support/imports';

const STRONG_CSV = [
  STRONG_HEADER,
  '2025-03-04 18:02:11,Push,Bench Press (Barbell),1,185,5',
  '2025-03-04 18:02:11,Push,Bench Press (Barbell),2,heavy,5',
].join('\n');

test('a file is previewed, imported in the chosen unit and undone', async ({ page, signIn }) => {
  const { api } = await signIn();
  await openImportScreen(page);

  await chooseFile(page, 'strong.csv', STRONG_CSV);
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await commitImport(page);

  await expect(page.getByText('“heavy” isn’t a number.')).toBeVisible();
  expect(await listEntries(api)).toMatchObject([{ sets: [{ load: 185, loadUnit: 'lb' }] }]);

  await pressButton(page, 'Undo this import');
  await pressButton(page, 'Undo import');

  await expect(page.getByRole('heading', { name: /Import undone/ })).toBeVisible();
  expect(await listEntries(api)).toEqual([]);
});

test('a note joins the history of an imported exercise', async ({ page, signIn }) => {
  const { api } = await signIn();
  await openImportScreen(page);
  await chooseFile(page, 'strong.csv', STRONG_CSV);
  await commitImport(page);
  await pressButton(page, 'Open my logbook');

  await openTab(page, 'Coach');
  await sendMessage(page, 'bench 100x5');

  const benchPress = { sets: [{ exercise: 'bench press' }] };
  await expect.poll(() => listEntries(api)).toMatchObject([benchPress, benchPress]);
});

test('an export restores an entry that was deleted', async ({ page, signIn }) => {
  const { api } = await signIn();
  const weight = { kind: 'weight', measurement: { metricKey: 'weight', value: 80, unit: 'kg' } };
  await pushEntries(api, [weight]);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export my data');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export and share');
  const archive = await readFile(await (await download).path());
  const deletions = (await listEntries(api)).map(({ id }) => ({ ...weight, id, deleted: true }));
  await pushEntries(api, deletions);

  await pressButton(page, 'Import from another app');
  await chooseFile(page, 'chalkline.zip', archive);
  await commitImport(page);

  expect(await listEntries(api)).toMatchObject([{ ...weight, source: 'import' }]);
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an imported weight stays on its date', async ({ page, signIn }) => {
    await signIn();
    await openImportScreen(page);

    await chooseFile(page, 'weight.csv', 'Date,Weight (kg)\n2026-08-26,80');
    await commitImport(page);
    await pressButton(page, 'Open my logbook');

    await expect(page.getByRole('heading', { name: /26 Aug/ }).first()).toBeVisible();
  });
});
