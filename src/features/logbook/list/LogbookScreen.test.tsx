import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  backend,
  buildErrorResponse,
  buildHabitEntry,
  buildMealEntry,
  buildWeightEntry,
  buildWorkoutEntry,
  handleRoute,
  renderApp,
  server,
} from '../../../../dev/testing';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { saveEntries } from '../../../entries';

const initialRoute = 'Logbook';

function queryRow(name: RegExp) {
  return screen.queryByRole('button', { name });
}

test('offers to add an entry when the logbook is empty', async () => {
  await renderApp({ initialRoute });

  await pressButton('Add your first entry');

  expect(screen.getByRole('button', { name: 'Body weight' })).toBeOnTheScreen();
});

test('totals the meals of each day', async () => {
  const entries = [buildMealEntry(), buildMealEntry(), buildMealEntry({}, { daysAgo: 1 })];

  await renderApp({ initialRoute, entries });

  expect(screen.getByText('1,280 kcal · 104 g protein')).toBeOnTheScreen();
  expect(screen.getByText('640 kcal · 52 g protein')).toBeOnTheScreen();
});

test('filters by kind', async () => {
  await renderApp({
    initialRoute,
    entries: [buildMealEntry(), buildWorkoutEntry()],
  });

  await pressButton('Workouts');

  expect(queryRow(/Bench press, 100 kg/)).toBeOnTheScreen();
  expect(queryRow(/Chicken and rice/)).not.toBeOnTheScreen();
});

test('searches notes, ignoring case and accents', async () => {
  const entries = [buildMealEntry({}, { note: 'At the café' }), buildWorkoutEntry()];
  await renderApp({ initialRoute, entries });

  await fillField('Search exercises, foods, notes', 'CAFE');

  expect(queryRow(/Chicken and rice/)).toBeOnTheScreen();
  expect(queryRow(/Bench press/)).not.toBeOnTheScreen();
});

test('counts a habit streak up to a missed day', async () => {
  const entries = [0, 1, 3].map((daysAgo) => buildHabitEntry({}, { daysAgo }));

  await renderApp({ initialRoute, entries });

  expect(screen.getAllByRole('button', { name: /Meditate/ })[0]).toHaveAccessibleName(
    /2 days in a row/,
  );
});

test('restores a deleted entry with Undo', async () => {
  await renderApp({ initialRoute, entries: [buildWeightEntry()] });
  fireEvent(screen.getByRole('button', { name: /Body weight/ }), 'accessibilityAction');
  await waitFor(() => expect(backend.entries).toMatchObject([{ deleted: true }]));

  await pressButton('Undo');

  expect(queryRow(/Body weight, 80 kg/)).toBeOnTheScreen();
  await waitFor(() => expect(backend.entries).toMatchObject([{ deleted: false }]));
});

test('marks an entry saved offline until it syncs', async () => {
  const { services, store } = await renderApp({ initialRoute, isOnline: false });
  await act(() => store.dispatch(saveEntries([buildWeightEntry()])));
  expect(queryRow(/Body weight, 80 kg, Waiting to sync/)).toBeOnTheScreen();

  act(() => services.network.setOnline(true));

  await waitFor(() => expect(queryRow(/Waiting to sync/)).not.toBeOnTheScreen());
});

test('shows why the server rejected an entry', async () => {
  const entry = buildWeightEntry();
  const rejected = [{ id: entry.id, code: 'invalid_entry', message: 'Check the date.' }];
  server.use(handleRoute('post', '/entries/sync', () => ({ entries: [], rejected })));
  const { store } = await renderApp({ initialRoute });
  await act(() => store.dispatch(saveEntries([entry])));

  await pressButton('Fix');

  expect(screen.getByText('Check the date.')).toBeOnTheScreen();
});

test('says so when the server cannot be reached', async () => {
  server.use(handleRoute('post', '/entries/sync', () => buildErrorResponse(503)));
  const { store } = await renderApp({ initialRoute });

  await act(() => store.dispatch(saveEntries([buildWeightEntry()])));

  expect(await screen.findByText('Couldn’t sync')).toBeOnTheScreen();
});

test('warns when the phone’s storage is full', async () => {
  const { services, store } = await renderApp({ initialRoute, isOnline: false });
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await act(() => store.dispatch(saveEntries([buildWeightEntry()])));

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('offers an import while the only entry is the weight from onboarding', async () => {
  await renderApp({ initialRoute: 'Logbook', entries: [buildWeightEntry()] });

  expect(await screen.findByRole('button', { name: /^Bring your history/ })).toBeOnTheScreen();
});
