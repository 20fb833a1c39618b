import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BLANK_ITEM, buildFoodItem } from './meals/mealItems';
import { buildMeal } from './meals/meals';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  backend,
  buildErrorResponse,
  buildMealEntry,
  handleRoute,
  renderApp,
  server,
} from '../../../dev/testing';
import { OAT_BAR_BARCODE, WHITE_RICE } from '../../../dev/testing/handlers/foods';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import type { MealItem } from '../../entries';

const OFFLINE_TEXT = 'Offline — saved as note, will process when online';
const UNKNOWN_BARCODE = '2000000000008';
const SEARCH_LABEL = 'Search foods and brands';

async function expectSyncedMeals(...meals: object[]) {
  await waitFor(() => expect(backend.entries).toMatchObject(meals.map((meal) => ({ meal }))));
}

function renderMealEditor(items: MealItem[]) {
  const entry = buildMealEntry(buildMeal(items));
  return renderApp({
    initialRoute: 'EntryEditor',
    params: { entryId: entry.id },
    entries: [entry],
  });
}

describe('adding a meal', () => {
  test('logs a searched food in its usual portion', async () => {
    await renderApp({ initialRoute: 'AddMeal' });

    await fillField(SEARCH_LABEL, 'rice');
    await pressButton('Add White rice');
    await pressButton('Review and log');
    await pressButton('Save');

    await expectSyncedMeals({ name: 'White rice', grams: 150, kcal: 195, estimated: true });
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  test('logs a recent meal in one press', async () => {
    await renderApp({ initialRoute: 'AddMeal', entries: [buildMealEntry()] });

    await pressButton(/^Log Chicken and rice/);

    await expectSyncedMeals({ kcal: 640 }, { name: 'Chicken and rice', kcal: 640 });
  });

  test('leaves the macros of a quick add unknown', async () => {
    await renderApp({ initialRoute: 'AddMeal' });

    await pressButton('Quick add');
    await fillField('Calories', '1,200');
    await pressButton('Log meal');

    await expectSyncedMeals({ kcal: 1200, proteinG: null, estimated: false });
  });

  test('offers entry by hand when search is offline', async () => {
    await renderApp({ initialRoute: 'AddMeal', isOnline: false });

    await fillField(SEARCH_LABEL, 'rice');
    await screen.findByText('Search needs a connection');
    await pressButton('Enter it myself');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Rice');
  });

  test('asks before dropping selected foods', async () => {
    await renderApp({ initialRoute: 'AddMeal' });

    await fillField(SEARCH_LABEL, 'rice');
    await pressButton('Add White rice');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a meal', () => {
  test('rescales the totals when an item takes another household portion', async () => {
    await renderMealEditor([buildFoodItem(WHITE_RICE)]);

    await pressButton(/^White rice, 195 kcal, 1 cup/);
    await pressButton('1 bowl');
    await fillField('Amount eaten', '1,5');
    await pressButton('Done');
    await screen.findByRole('button', { name: /^White rice, 390 kcal/ });
    await pressButton('Save changes');

    await expectSyncedMeals({ grams: 300, kcal: 390, proteinG: 9 });
  });

  test('counts an unknown food once it is filled in', async () => {
    await renderMealEditor([buildFoodItem(WHITE_RICE), { ...BLANK_ITEM, name: 'Zorblax' }]);

    await pressButton(/^Zorblax, Not counted yet/);
    await fillField('Calories', '105');
    await pressButton('Done');
    await screen.findByRole('button', { name: /^Zorblax, 105 kcal/ });
    await pressButton('Save changes');

    await expectSyncedMeals({ kcal: 300, items: [{ corrected: false }, { corrected: true }] });
  });

  test('refuses to save a meal in which no food is counted', async () => {
    await renderMealEditor([{ ...BLANK_ITEM, name: 'Zorblax' }]);

    await pressButton('Save changes');

    expect(await screen.findByText(/^Fill in at least one food/)).toBeOnTheScreen();
  });
});

describe('scanning a barcode', () => {
  test('logs one serving when no amount is entered', async () => {
    await renderApp({ initialRoute: 'BarcodeScanner' });

    await pressButton('Scan Oat bar');
    await pressButton('Log 164 kcal');

    await expectSyncedMeals({ grams: 40, kcal: 164, barcode: OAT_BAR_BARCODE, estimated: false });
  });

  test('scales the per-100 g figures typed for an unknown product', async () => {
    await renderApp({ initialRoute: 'BarcodeScanner' });

    await pressButton('Scan Unknown product');
    await fillField('Name', 'Seed bar');
    fireEvent.press(screen.getByRole('radio', { name: 'Per 100 g' }));
    await fillField('Calories', '500');
    await fillField('Amount', '30');
    await pressButton('Save');

    await expectSyncedMeals({ name: 'Seed bar', grams: 30, kcal: 150, barcode: UNKNOWN_BARCODE });
  });

  test('warns about the check digit of a mistyped barcode', async () => {
    await renderApp({ initialRoute: 'BarcodeScanner', params: { mode: 'typed' } });

    await fillField('Barcode', '2000000000009');
    await pressButton('Look up');

    expect(await screen.findByText(/digits don’t add up/)).toBeOnTheScreen();
  });

  test('logs an offline scan after reconnecting', async () => {
    const { services } = await renderApp({ initialRoute: 'BarcodeScanner', isOnline: false });
    await pressButton('Scan Oat bar');
    await screen.findByText(OFFLINE_TEXT);

    act(() => services.network.setOnline(true));

    await expectSyncedMeals({ name: 'Oat bar', grams: 40 });
  });

  test('treats a failed lookup as offline', async () => {
    await renderApp({ initialRoute: 'BarcodeScanner' });
    server.use(handleRoute('get', '/foods/:barcode', () => buildErrorResponse(500)));

    await pressButton('Scan Oat bar');

    expect(await screen.findByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  test('lists a queued barcode that turns out to be unknown, for filling in', async () => {
    const { services } = await renderApp({ initialRoute: 'BarcodeScanner', isOnline: false });
    await pressButton('Scan Unknown product');
    await pressButton('Done');

    act(() => services.network.setOnline(true));
    fireEvent.press(await screen.findByRole('tab', { name: 'Logbook' }));
    await pressButton(/Product not found/);

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(UNKNOWN_BARCODE);
  });

  test('offers typing and system settings when the camera is denied', async () => {
    const services = createFakeServices();
    services.permissions.setStatus('camera', 'denied');

    await renderApp({ initialRoute: 'BarcodeScanner', services });

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode')).toBeOnTheScreen();
  });
});
