import { act, screen, waitFor } from '@testing-library/react-native';

import { buildWeightEntry, buildWorkoutEntry, renderApp } from '../../../../dev/testing';
import { progressBackend } from '../../../../dev/testing/handlers/progress';
import { failNextRequest, fillField, pressButton } from '../../../../dev/testing/interactions';
import { buildDashboard, buildWidget } from '../../../../dev/testing/progressBuilders';
import type { Entry } from '../../../entries';
import { addLocalDays, getToday } from '../../../lib';

async function renderDashboard(entries: Entry[] = []) {
  const widgets = [buildWidget(), buildWidget({ metricKeys: ['protein_g'] })];
  progressBackend.dashboards = [buildDashboard({ widgets })];
  return renderApp({ initialRoute: 'Progress', entries });
}

/** Only the first dashboard is prefetched, so this one is not requested until it is selected. */
function arrangeSecondDashboard() {
  const widgets = [buildWidget({ metricKeys: ['protein_g'] })];
  const dashboard = buildDashboard({ title: 'Cutting', widgets });
  progressBackend.dashboards = [buildDashboard(), dashboard];
  return dashboard;
}

async function waitForWidgetTitles(expectedTitles: string[]) {
  await waitFor(() => {
    const labels = screen
      .getAllByRole('button', { name: /^Options for/ })
      .map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(expectedTitles.map((title) => `Options for ${title}`));
  });
}

async function removeWeightWidget() {
  await pressButton('Options for Weight');
  await pressButton('Remove from dashboard');
}

describe('dashboards', () => {
  test('speaks a widget’s value, change and range', async () => {
    await renderDashboard();

    expect(
      await screen.findByRole('button', { name: /^Weight, 80 kg, down 2 kg\. 30 days/ }),
    ).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    failNextRequest('get', `/dashboards/${arrangeSecondDashboard().id}`);
    await renderApp({ initialRoute: 'Progress' });
    await pressButton('Cutting');
    await screen.findByText('Couldn’t load your charts');

    await pressButton('Retry');

    await waitForWidgetTitles(['Protein']);
  });

  test('loads on reconnect when it had no stored result offline', async () => {
    arrangeSecondDashboard();
    const { services } = await renderApp({ initialRoute: 'Progress' });
    await screen.findByRole('button', { name: 'Cutting' });
    await act(async () => services.network.setOnline(false));
    await pressButton('Cutting');
    await screen.findByText(/^This loads as soon as you’re back online/);

    await act(async () => services.network.setOnline(true));

    await waitForWidgetTitles(['Protein']);
  });

  test('shows the last result with its age when offline', async () => {
    const { services } = await renderDashboard();
    await waitForWidgetTitles(['Weight', 'Protein']);

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText(/Last updated today at/)).toBeOnTheScreen();
  });

  test('selects a dashboard once it is created', async () => {
    await renderDashboard();
    await pressButton('New dashboard');
    await fillField('Dashboard name', ' Cutting ');

    await pressButton('Create');

    expect(
      await screen.findByRole('button', { name: 'Cutting', selected: true }),
    ).toBeOnTheScreen();
  });

  test('renames a dashboard', async () => {
    await renderDashboard();
    await pressButton('Edit dashboard');
    await pressButton('Overview, Rename');
    await fillField('Dashboard name', 'Cutting');

    await pressButton('Save');

    await waitFor(() => expect(progressBackend.dashboards).toMatchObject([{ title: 'Cutting' }]));
  });

  test('shows the empty state after the last dashboard is deleted', async () => {
    await renderDashboard();
    await pressButton('Edit dashboard');
    await pressButton('Delete dashboard');

    await pressButton('Delete');

    expect(await screen.findByText('No dashboards yet')).toBeOnTheScreen();
  });
});

describe('widgets', () => {
  test('previews a new widget, then adds it last', async () => {
    await renderDashboard();
    await pressButton('Add widget');
    await pressButton('Add a metric');
    await pressButton('Calories, kcal');
    await screen.findByRole('img', { name: /^Calories: 80 kcal/ });

    await pressButton('Add to dashboard');

    await waitForWidgetTitles(['Weight', 'Protein', 'Calories']);
  });

  test('asks before dropping an edit', async () => {
    await renderDashboard();
    await pressButton('Options for Weight');
    await pressButton('Edit widget');
    await pressButton('Bars');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('reorders widgets', async () => {
    await renderDashboard();
    await pressButton('Edit dashboard');

    await pressButton('Move Protein up');
    await pressButton('Back');

    await waitForWidgetTitles(['Protein', 'Weight']);
  });

  test('Undo restores a removed widget at its index', async () => {
    await renderDashboard();
    await removeWeightWidget();
    await waitForWidgetTitles(['Protein']);

    await pressButton('Undo');

    await waitForWidgetTitles(['Weight', 'Protein']);
  });

  test('restores a widget whose removal fails', async () => {
    await renderDashboard();
    failNextRequest('patch', '/dashboards/:id');

    await removeWeightWidget();

    await screen.findByText(/Something went wrong/);
    await waitForWidgetTitles(['Weight', 'Protein']);
  });
});

describe('full-screen chart', () => {
  test('lists only the entries of its metric and range', async () => {
    const olderWeighIn = { ...buildWeightEntry(), localDate: addLocalDays(getToday(), -60) };
    const { user } = await renderDashboard([olderWeighIn, buildWorkoutEntry()]);
    await pressButton(/^Weight, 80 kg/);
    await screen.findByText('No entries in this range');

    await user.press(screen.getByRole('radio', { name: '90 days' }));

    expect(await screen.findByRole('button', { name: /^Body weight/ })).toBeOnTheScreen();
  });

  test('saves the chosen range to a dashboard', async () => {
    const { user } = await renderDashboard();
    await pressButton(/^Weight, 80 kg/);
    await user.press(await screen.findByRole('radio', { name: '1 year' }));

    await pressButton('Save to a dashboard');
    await pressButton('Overview, 2 widgets');

    await screen.findByText('Saved to Overview.');
    expect(progressBackend.dashboards[0]?.widgets[2]).toMatchObject({
      metricKeys: ['weight'],
      range: '1y',
    });
  });
});
