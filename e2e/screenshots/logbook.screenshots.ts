import { startEntry, swipeLeft } from '../support/entries';
import { expect, openTab, pressButton, test } from '../support/fixtures';

test('logbook with a history', async ({ captureScreen, context, page, signIn }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Logbook');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await captureScreen('logbook');

  await page.getByRole('searchbox').fill('bench');
  await swipeLeft(page.getByRole('button', { name: /^Bench press/ }).nth(1));
  await captureScreen('logbook-search');

  await page.getByRole('searchbox').fill('kayak');
  await captureScreen('logbook-no-matches');
  await pressButton(page, 'Show everything');

  await context.setOffline(true);
  await pressButton(page, 'Add an entry');
  await pressButton(page, 'Body weight');
  await page.getByRole('textbox', { name: 'Body weight' }).fill('814');
  await pressButton(page, 'Save');
  await captureScreen('entry-weight-invalid');
  await pressButton(page, 'Use 81.4 kg');
  await captureScreen('entry-weight');
  await pressButton(page, 'Save');
  await captureScreen('logbook-offline');
});

test('workout editor', async ({ captureScreen, page, signIn }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Logbook');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await page.getByRole('searchbox').fill('bench');
  await pressButton(page, /^Bench press/);
  await captureScreen('entry-workout');

  await pressButton(page, 'Exercise options');
  await captureScreen('entry-workout-menu');
  await pressButton(page, 'Change exercise');
  await captureScreen('exercise-picker');
  await pressButton(page, 'Close');

  await page.getByLabel('Set 2 Load').fill('975');
  await page.getByLabel('Set 3 Reps').fill('');
  await pressButton(page, 'Save changes');
  await captureScreen('entry-workout-invalid');
  await page.getByLabel('Set 3 Reps').fill('5');
  await pressButton(page, 'Save changes');
  await captureScreen('entry-workout-confirm');
  await pressButton(page, 'Use 97.5 kg');

  await page.getByRole('searchbox').fill('run');
  await pressButton(page, /^Run/);
  await captureScreen('entry-run');
});

test('other editors', async ({ captureScreen, page, signIn }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Logbook');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();

  for (const [name, filter, row] of [
    ['meal', 'Meals', / kcal, /],
    ['sleep', 'Sleep', /^Sleep, /],
    ['habit', 'Habits', /^Meditate, /],
    ['metric', 'Metrics', /^Steps, /],
  ] as const) {
    await pressButton(page, filter);
    await pressButton(page, row);
    await captureScreen(`entry-${name}`);
    await pressButton(page, 'Back');
  }

  await startEntry(page, 'Metric');
  await pressButton(page, /^When/);
  await captureScreen('entry-when');
  await pressButton(page, 'Done');
  await pressButton(page, /^Note/);
  await captureScreen('entry-note');
});

test('logbook without entries', async ({ captureScreen, page, signIn }) => {
  const pullPattern = /\/api\/v1\/entries\??$/;
  await page.route(pullPattern, () => {});
  await signIn();
  await openTab(page, 'Logbook');
  await captureScreen('logbook-loading');

  await page.route(pullPattern, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Logbook');
  await captureScreen('logbook-error');

  await page.unrouteAll();
  await page.reload();
  await openTab(page, 'Logbook');
  await captureScreen('logbook-empty');

  await page.route('**/entries/sync', (route) => {
    const [{ id }] = route.request().postDataJSON().entries;
    const rejection = { id, code: 'invalid_entry', message: 'Sleep must end after it starts.' };
    return route.fulfill({ json: { entries: [], rejected: [rejection] } });
  });
  await startEntry(page, 'Sleep');
  await page.getByLabel('Hours asleep').fill('7');
  await pressButton(page, 'Save');
  await captureScreen('logbook-rejected');
  await pressButton(page, 'Fix');
  await captureScreen('entry-rejected');
});
