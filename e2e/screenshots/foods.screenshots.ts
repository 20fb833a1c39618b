import { startEntry } from '../support/entries';
import { openTab, pressButton, test } from '../support/fixtures';

test('adding a meal', async ({ page, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Logbook');
  await pressButton(page, 'Add an entry');
  await captureScreen('foods-add-sheet');
  await pressButton(page, 'Meal');
  await captureScreen('foods-recent');
  await pressButton(page, 'Recent meals');
  await captureScreen('foods-recent-meals');
  await pressButton(page, 'Quick add');
  await captureScreen('foods-quick-add');

  const searchField = page.getByRole('searchbox', { name: 'Search foods and brands' });
  await searchField.fill('zzqqx');
  await captureScreen('foods-search-empty');
  await searchField.fill('chiken brest');
  await pressButton(page, /^Chicken breast, cooked/);
  await captureScreen('foods-amount');
  await pressButton(page, /^Add \d+ kcal/);
  await searchField.fill('rice');
  await pressButton(page, 'Add White rice, cooked');
  await captureScreen('foods-search');

  await pressButton(page, 'Review and log');
  await captureScreen('foods-editor');
  await pressButton(page, /^White rice, cooked, \d+ kcal/);
  await captureScreen('foods-editor-item');
});

test('search states', async ({ page, context, signIn, captureScreen }) => {
  const searchPattern = /\/api\/v1\/foods/;
  const searchField = page.getByRole('searchbox', { name: 'Search foods and brands' });
  await signIn();
  await openTab(page, 'Logbook');
  await startEntry(page, 'Meal');
  await captureScreen('foods-search-start');

  await page.route(searchPattern, () => {});
  await searchField.fill('rice');
  await captureScreen('foods-search-loading');
  await page.route(searchPattern, (route) => route.fulfill({ status: 500 }));
  await searchField.fill('oats');
  await captureScreen('foods-search-error');
  await context.setOffline(true);
  await captureScreen('foods-search-offline');
});

test('scanning', async ({ page, context, signIn, captureScreen }) => {
  await signIn();
  await pressButton(page, 'Scan a barcode');
  await captureScreen('foods-scanner');
  await pressButton(page, 'Scan Oat bar');
  await page.getByRole('textbox', { name: 'Amount eaten' }).fill('50');
  await captureScreen('foods-scanner-product');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, 'Type a barcode');
  await page.getByRole('textbox', { name: 'Barcode' }).fill('2000000000009');
  await captureScreen('foods-scanner-typed');
  await context.setOffline(true);
  await pressButton(page, 'Look up');
  await captureScreen('foods-scanner-offline');
  await pressButton(page, 'Done');

  await context.setOffline(false);
  await openTab(page, 'Logbook');
  await captureScreen('foods-queued');
  await pressButton(page, /Product not found/);
  await captureScreen('foods-unknown-product');

  await page.getByRole('textbox', { name: 'Name' }).fill('Seed bar');
  await page.getByRole('textbox', { name: 'Calories' }).fill('150');
  const syncResponse = page.waitForResponse('**/entries/sync');
  await pressButton(page, 'Save');
  await syncResponse;
  await startEntry(page, 'Type a barcode');
  await page.getByRole('textbox', { name: 'Barcode' }).fill('2000000000009');
  await pressButton(page, 'Look up');
  await captureScreen('foods-own-product');
});
