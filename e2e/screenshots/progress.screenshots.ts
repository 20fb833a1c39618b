import type { Page } from '@playwright/test';

import { openTab, pressButton, test } from '../support/fixtures';
import { suspendRequests } from '../support/network';

const WIDGET_SETS = {
  Lines: [
    {
      type: 'line',
      metricKeys: ['protein_g', 'carbs_g', 'fat_g'],
      range: '30d',
      aggregation: 'avg',
    },
    { type: 'line', metricKeys: ['weight_trend', 'kcal'], range: '1y', aggregation: 'avg' },
  ],
  Bars: [
    { type: 'bar', metricKeys: ['volume'], range: '90d', aggregation: 'sum' },
    { type: 'bar', metricKeys: ['protein_g', 'carbs_g'], range: '7d', aggregation: 'avg' },
  ],
  Heatmaps: [
    { type: 'heatmap', metricKeys: ['training_days'], range: '1y', aggregation: 'sum' },
    { type: 'heatmap', metricKeys: ['sleep_hours'], range: '30d', aggregation: 'avg' },
  ],
  Numbers: [
    {
      type: 'summary',
      metricKeys: ['kcal', 'sleep_hours', 'training_days'],
      range: '7d',
      aggregation: 'avg',
    },
    { type: 'stat', metricKeys: ['weight_trend'], range: '30d', aggregation: 'last' },
    { type: 'stat', metricKeys: ['e1rm:bench press'], range: '90d', aggregation: 'max' },
    { type: 'stat', metricKeys: ['volume', 'sets'], range: '30d', aggregation: 'sum' },
  ],
  'A dashboard whose name runs on to the sixty-character limit': [
    {
      type: 'line',
      metricKeys: ['e1rm:single-arm half-kneeling landmine press with a pause'],
      range: '7d',
      aggregation: 'max',
    },
    { type: 'bar', metricKeys: ['volume'], range: '7d', aggregation: 'avg' },
    { type: 'stat', metricKeys: ['custom:steps'], range: '7d', aggregation: 'avg' },
    { type: 'line', metricKeys: ['e1rm:deadlift'], range: '7d', aggregation: 'max' },
  ],
};

async function openSection(page: Page, name: string) {
  await openTab(page, 'Progress');
  await page.getByRole('tab', { name }).click();
}

test('dashboards', async ({ page, context, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await openTab(page, 'Progress');
  await page.getByRole('button', { name: /^Trend weight/ }).waitFor();
  await captureScreen('progress-dashboard');

  await pressButton(page, /^Trend weight/);
  await page.getByRole('img', { name: /^Trend weight/ }).tap();
  await captureScreen('progress-chart');
  await pressButton(page, 'Save to a dashboard');
  await captureScreen('progress-chart-save');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Options for Protein');
  await captureScreen('progress-widget-menu');
  await pressButton(page, 'Edit widget');
  await captureScreen('progress-widget-editor');
  await pressButton(page, 'Add a metric');
  await captureScreen('progress-metric-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit dashboard');
  await captureScreen('progress-dashboard-editor');
  await pressButton(page, 'Back');
  await pressButton(page, 'New dashboard');
  await captureScreen('progress-dashboard-new');
  await pressButton(page, 'Close');

  await context.setOffline(true);
  await captureScreen('progress-dashboard-offline');
});

test('widget types', async ({ page, createAccount, openApp, captureScreen }) => {
  const account = await createAccount({ history: 'demo' });
  for (const [title, widgets] of Object.entries(WIDGET_SETS)) {
    await account.api.post('/dashboards', { title, widgets });
  }
  await openApp(account);
  await openTab(page, 'Progress');

  for (const [index, title] of Object.keys(WIDGET_SETS).entries()) {
    await pressButton(page, title);
    await page.getByRole('button', { name: 'Edit dashboard' }).waitFor();
    await captureScreen(`progress-widgets-${index + 1}`);
  }
});

test('goals and records', async ({ page, context, signIn, captureScreen }) => {
  await signIn({ history: 'demo' });
  await openSection(page, 'Goals');
  await captureScreen('progress-goals');
  await pressButton(page, /^Protein/);
  await captureScreen('progress-goal-editor');
  await pressButton(page, 'Back');

  await openSection(page, 'Records');
  await captureScreen('progress-records');
  await pressButton(page, /^Squat, /);
  await captureScreen('progress-exercise');
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await openSection(page, 'Goals');
  await captureScreen('progress-goals-offline');
  await openSection(page, 'Records');
  await captureScreen('progress-records-offline');
});

test('a new account', async ({ page, signIn, captureScreen }) => {
  await signIn();
  for (const section of ['Dashboards', 'Goals', 'Records']) {
    await openSection(page, section);
    await page.getByLabel('Loading').waitFor({ state: 'hidden' });
    await captureScreen(`progress-${section.toLowerCase()}-empty`);
  }

  await openSection(page, 'Goals');
  await pressButton(page, 'New goal');
  await captureScreen('progress-goal-new');
});

test('loading and failure', async ({ page, context, signIn, captureScreen }) => {
  // A route with no response keeps its request pending.
  await page.route(/\/api\/v1\/(dashboards|goals|records\/overview)$/, () => undefined);
  await signIn();
  for (const section of ['Dashboards', 'Goals', 'Records']) {
    await page.reload();
    await openSection(page, section);
    await captureScreen(`progress-${section.toLowerCase()}-loading`);
  }

  await page.route('**/api/v1/records/overview', (route) => route.abort());
  await page.reload();
  await openSection(page, 'Records');
  await captureScreen('progress-error');
  await context.setOffline(true);
  await captureScreen('progress-offline-uncached');
});

test('a chart, loading and failed', async ({ page, signIn, captureScreen }) => {
  const abortRequests = await suspendRequests(page, /\/chart\?/);
  await signIn({ history: 'demo' });
  await openTab(page, 'Progress');
  await pressButton(page, /^Trend weight/);
  await captureScreen('progress-chart-loading');
  abortRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('progress-chart-error');
});
