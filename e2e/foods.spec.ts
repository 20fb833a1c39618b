import type { Page } from '@playwright/test';

import { listEntries } from './support/entries';
import { type Account, expect, openTab, pressButton, test } from './support/fixtures';

async function scanProduct(page: Page, productName: string) {
  await pressButton(page, 'Scan a barcode');
  await pressButton(page, `Scan ${productName}`);
}

async function typeBarcode(page: Page, barcode: string) {
  await pressButton(page, 'Scan a barcode');
  await pressButton(page, 'Type a barcode');
  await page.getByRole('textbox', { name: 'Barcode' }).fill(barcode);
  await pressButton(page, 'Look up');
}

async function fillProductForm(page: Page, grams = '30') {
  await page.getByRole('textbox', { name: 'Name' }).fill('Seed bar');
  await page.getByRole('textbox', { name: 'Calories' }).fill('150');
  await page.getByRole('textbox', { name: 'Amount' }).fill(grams);
  await pressButton(page, 'Save');
}

async function expectOnlyMeal({ api }: Account, meal: object) {
  await expect.poll(() => listEntries(api)).toMatchObject([{ meal }]);
}

test('50 g of a scanned product has half of its per-100 g figures', async ({ page, signIn }) => {
  const account = await signIn();

  await scanProduct(page, 'Oat bar');
  await page.getByRole('textbox', { name: 'Amount eaten' }).fill('50');
  await pressButton(page, 'Log 205 kcal');

  await expectOnlyMeal(account, { grams: 50, kcal: 205, proteinG: 4, carbsG: 31, fatG: 7 });
});

test('1.5 servings of a scanned product are logged by weight', async ({ page, signIn }) => {
  const account = await signIn();

  await scanProduct(page, 'Oat bar');
  await pressButton(page, '1 serving, 40 g');
  await pressButton(page, 'Increase Amount eaten');
  await pressButton(page, 'Log 246 kcal');

  await expectOnlyMeal(account, { grams: 60, kcal: 246 });
});

test('the scanner is one tap away on a narrow phone', async ({ page, signIn }) => {
  await page.setViewportSize({ width: 320, height: 693 });
  await signIn();

  await pressButton(page, 'Scan a barcode');

  await expect(page.getByText('Hold the barcode inside the frame')).toBeVisible();
});

test('an unknown barcode opens the meal form with it prefilled', async ({ page, signIn }) => {
  await signIn();

  await scanProduct(page, 'Unknown product');

  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue('2000000000008');
});

test('a product saved with no amount comes back as an unweighed serving', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  await scanProduct(page, 'Unknown product');
  await fillProductForm(page, '');
  await expectOnlyMeal(account, { name: 'Seed bar' });

  await scanProduct(page, 'Unknown product');
  await expect(page.getByText('Per 1 serving')).toBeVisible();
  await pressButton(page, '2 servings');
  await pressButton(page, 'Log 300 kcal');

  await expect
    .poll(() => listEntries(account.api))
    .toMatchObject([{ meal: { kcal: 150, grams: null } }, { meal: { kcal: 300, grams: null } }]);
});

test('a product saved by hand while offline is known at the next scan', async ({
  page,
  context,
  signIn,
}) => {
  const account = await signIn();
  await scanProduct(page, 'Unknown product');
  await page.getByRole('textbox', { name: 'Barcode' }).waitFor();
  await context.setOffline(true);
  await fillProductForm(page);
  await context.setOffline(false);
  await expectOnlyMeal(account, { name: 'Seed bar' });

  await scanProduct(page, 'Unknown product');

  await expect(page.getByRole('button', { name: 'Log 150 kcal' })).toBeVisible();
});

for (const barcode of ['049000028911', '0049000028911']) {
  test(`a typed ${barcode.length}-digit UPC finds its product`, async ({ page, signIn }) => {
    await signIn();

    await typeBarcode(page, barcode);

    await expect(page.getByRole('dialog', { name: /^Diet Coke/ })).toBeVisible();
  });
}

test('a UPC-E finds the product stored under its UPC-A', async ({ page, signIn }) => {
  const account = await signIn();
  await typeBarcode(page, '042100005264');
  await fillProductForm(page);
  await expectOnlyMeal(account, { name: 'Seed bar' });

  await typeBarcode(page, '04252614');

  await expect(page.getByRole('dialog', { name: 'Seed bar' })).toBeVisible();
});

test('a food found despite a typo is logged in its usual portion', async ({ page, signIn }) => {
  const account = await signIn();
  await openTab(page, 'Logbook');
  await pressButton(page, 'Add an entry');
  await pressButton(page, 'Meal');

  await page.getByRole('searchbox', { name: 'Search foods and brands' }).fill('chiken brest');
  await pressButton(page, 'Add Chicken breast, cooked');
  await pressButton(page, 'Review and log');
  await pressButton(page, 'Save');

  await expectOnlyMeal(account, { grams: 150, kcal: 247.5 });
  await expect(page.getByRole('tab', { name: 'Logbook' })).toBeVisible();
});
