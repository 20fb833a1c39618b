import { openTab, pressButton, test } from '../support/fixtures';
import { addToHomeScreen, openWidgetPreviews } from '../support/homeWidgets';

const MACROS = ['protein_g', 'carbs_g', 'fat_g'];
const WIDGET_SETS = {
  plots: [
    { type: 'line', metricKeys: ['weight_trend'], range: '90d', aggregation: 'last' },
    { type: 'bar', metricKeys: ['protein_g'], range: '7d', aggregation: 'avg' },
    { type: 'heatmap', metricKeys: ['training_days'], range: '90d', aggregation: 'sum' },
  ],
  numbers: [
    { type: 'line', metricKeys: MACROS, range: '30d', aggregation: 'avg' },
    { type: 'stat', metricKeys: ['volume'], range: '30d', aggregation: 'sum' },
    {
      type: 'summary',
      metricKeys: ['kcal', 'sleep_hours', 'training_days'],
      range: '7d',
      aggregation: 'avg',
    },
    { type: 'bar', metricKeys: ['kcal'], range: '30d', aggregation: 'avg' },
  ],
};

// The developer menu is hidden in the frame that other screenshots use.
test.beforeEach(({ page }) =>
  page.addInitScript(() => localStorage.setItem('chalkline.dev.frame', 'off')),
);

for (const [title, widgets] of Object.entries(WIDGET_SETS)) {
  test(`home screen widgets: ${title}`, async ({ page, createAccount, openApp, captureScreen }) => {
    const account = await createAccount({ history: 'demo' });
    await account.api.post('/dashboards', { title, widgets });
    await openApp(account);
    await openTab(page, 'Progress');
    await pressButton(page, title);
    for (const index of widgets.keys()) {
      await addToHomeScreen(page, index);
      if (index === 0) await captureScreen(`widgets-${title}-steps`);
      await pressButton(page, 'Done');
    }

    const previews = await openWidgetPreviews(page);
    await captureScreen(`widgets-${title}-small`);
    await page.getByRole('radio', { name: 'Medium' }).click();
    await previews.evaluate((element) => element.scrollIntoView());
    await captureScreen(`widgets-${title}-medium`);
  });
}
