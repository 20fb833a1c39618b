import { sendMessage } from '../support/chat';
import { pushEntries } from '../support/entries';
import { expect, openTab, pressButton, test } from '../support/fixtures';

const EXERCISE = 'paused snatch-grip deficit deadlift with chains and a sandbag';
const MEAL = {
  name: 'Slow-roasted Christmas dinner with every one of the trimmings',
  kcal: 4980,
  proteinG: 345,
  carbsG: 520,
  fatG: 168,
};
const ENTRIES = [
  {
    kind: 'workout',
    sets: Array(5).fill({ exercise: EXERCISE, reps: 10, load: 722.5, loadUnit: 'lb' }),
  },
  ...Array(3).fill({ kind: 'meal', meal: { ...MEAL, items: [MEAL] } }),
  { kind: 'custom', measurement: { metricKey: 'water', value: 10250, unit: 'ml' } },
];

test('long names and five-digit numbers', async ({
  page,
  createAccount,
  openApp,
  captureScreen,
}) => {
  const account = await createAccount({ units: 'lb', history: 'demo' });
  await pushEntries(account.api, ENTRIES);
  await openApp(account);
  await sendMessage(page, '48250 steps');
  await expect(page.getByText(/^Logged steps/)).toBeVisible();
  await captureScreen('overflow-coach');

  await openTab(page, 'Logbook');
  await captureScreen('overflow-logbook');
  for (const [name, row] of Object.entries({ workout: /^Paused snatch/, meal: /^Slow-roasted/ })) {
    await pressButton(page, row);
    await captureScreen(`overflow-${name}`);
    await pressButton(page, 'Back');
  }

  await openTab(page, 'Progress');
  for (const name of ['Dashboards', 'Goals', 'Records']) {
    await page.getByRole('tab', { name }).click();
    await captureScreen(`overflow-${name.toLowerCase()}`);
  }
  await pressButton(page, /^Paused snatch/);
  await captureScreen('overflow-exercise');
});
