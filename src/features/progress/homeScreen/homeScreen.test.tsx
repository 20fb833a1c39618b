import { act, screen, waitFor } from '@testing-library/react-native';

import { slotAssigned } from './homeScreenSlice';
import {
  buildMealEntry,
  buildWeightEntry,
  renderApp,
  restartStore,
  storeEntries,
} from '../../../../dev/testing';
import { progressBackend } from '../../../../dev/testing/handlers/progress';
import { pressButton } from '../../../../dev/testing/interactions';
import { buildDashboard, buildGoal, buildWidget } from '../../../../dev/testing/progressBuilders';
import { sessionExpired } from '../../../api';
import { saveEntries, syncRequested } from '../../../entries';
import { parseDeepLink } from '../../../navigation/deepLinks';
import { navigationRequested } from '../../../navigation/navigationSlice';
import { CHART_SLOTS, getCurrentProps } from '../../../services/homeWidgets';

/** Opens a dashboard of four weight charts and a protein chart, with `slots` showing weight. */
async function renderDashboard(slots = [], options = {}) {
  const widgets = [
    ...CHART_SLOTS.map(() => buildWidget()),
    buildWidget({ metricKeys: ['protein_g'] }),
  ];
  const dashboard = buildDashboard({ widgets });
  progressBackend.dashboards = [dashboard];
  const app = await renderApp({ initialRoute: 'Progress', ...options });
  slots.forEach((slot, index) => {
    const widget = structuredClone(widgets[index]);
    app.store.dispatch(slotAssigned({ slot, dashboardId: dashboard.id, widget }));
  });

  const getProps = (name) => getCurrentProps(app.services.homeWidgets.timelines.get()[name] ?? []);
  const waitForLabel = (name, pattern) =>
    waitFor(() => expect(getProps(name)?.accessibilityLabel).toMatch(pattern));
  return { ...app, dashboard, getProps, waitForLabel };
}

async function addProteinChart() {
  await pressButton('Options for Protein');
  await pressButton('Add to home screen');
}

describe('adding a chart', () => {
  test('assigns the first empty slot and shows the steps where it cannot be pinned', async () => {
    const { waitForLabel } = await renderDashboard(['ChartWidget1']);

    await addProteinChart();

    expect(await screen.findByText('Add Chart 2')).toBeOnTheScreen();
    await waitForLabel('ChartWidget2', /^Protein, 80 g/);
  });

  test('leaves the rest to the launcher where it can be pinned', async () => {
    const { services } = await renderDashboard();
    const requestPin = jest.spyOn(services.homeWidgets, 'requestPin').mockResolvedValue(true);

    await addProteinChart();

    await waitFor(() => expect(requestPin).toHaveBeenCalledWith('ChartWidget1'));
    expect(screen.queryByText('Add Chart 1')).not.toBeOnTheScreen();
  });

  test('asks which chart to replace when every slot is in use', async () => {
    const { waitForLabel } = await renderDashboard(CHART_SLOTS);

    await addProteinChart();
    await pressButton(/Chart 3/);

    await waitForLabel('ChartWidget3', /^Protein/);
  });
});

describe('a chart widget', () => {
  test('opens its chart', async () => {
    const { store, getProps, waitForLabel } = await renderDashboard(['ChartWidget1']);
    await waitForLabel('ChartWidget1', /^Weight/);

    act(() => store.dispatch(navigationRequested(parseDeepLink(getProps('ChartWidget1').url))));

    expect(await screen.findByRole('heading', { name: 'Weight' })).toBeOnTheScreen();
  });

  test('is refreshed by a sync while its dashboard is closed', async () => {
    const { store, dashboard, waitForLabel } = await renderDashboard(['ChartWidget1'], {
      initialRoute: 'Logbook',
    });
    dashboard.widgets[0].chart.series[0].value = 79;
    storeEntries([buildWeightEntry()]);

    store.dispatch(syncRequested());

    await waitForLabel('ChartWidget1', /^Weight, 79 kg/);
  });

  test('empties when its dashboard is deleted', async () => {
    const { store, waitForLabel } = await renderDashboard(['ChartWidget1']);
    await waitForLabel('ChartWidget1', /^Weight/);
    progressBackend.dashboards = [];

    store.dispatch(syncRequested());

    await waitForLabel('ChartWidget1', /^Choose a chart/);
  });

  test('keeps its chart through an offline restart', async () => {
    const { services, store, unmount, waitForLabel } = await renderDashboard(['ChartWidget1'], {
      isOnline: false,
    });
    unmount();

    await restartStore(store, services);

    await waitForLabel('ChartWidget1', /^Weight, 80 kg/);
  });
});

test('today’s widget counts a meal saved offline against the calorie goal', async () => {
  progressBackend.goals = [buildGoal({ metric: 'kcal', target: 2300 })];
  const { services, store, waitForLabel } = await renderDashboard();
  await waitForLabel('TodayWidget', /^Calories, 0 of 2,300 kcal/);
  services.network.setOnline(false);
  const entry = buildMealEntry();

  await store.dispatch(saveEntries([{ ...entry, meal: { ...entry.meal, kcal: 650 } }]));

  await waitForLabel('TodayWidget', /^Calories, 650 of 2,300 kcal/);
});

test('the end of a session clears the data of every widget', async () => {
  const { services, store, waitForLabel } = await renderDashboard(['ChartWidget1']);
  await waitForLabel('ChartWidget1', /^Weight/);

  store.dispatch(sessionExpired());

  await waitForLabel('ChartWidget1', /Open the app to sign in/);
  expect(JSON.stringify(services.homeWidgets.timelines.get())).not.toMatch(/Weight|kcal/);
});
