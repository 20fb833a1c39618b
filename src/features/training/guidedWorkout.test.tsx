import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { backend, buildWorkoutEntry, renderApp } from '../../../dev/testing';
import { buildWorkoutPlan, trainingBackend } from '../../../dev/testing/handlers/training';
import { pressButton } from '../../../dev/testing/interactions';
import * as textModule from '../../components/Text';

const PLAN = buildWorkoutPlan({
  title: 'Upper A',
  steps: [
    { exercise: 'bench press', sets: 3, reps: 5 },
    { exercise: 'barbell row', sets: 3, reps: 8, load: 80 },
  ],
});

async function startWorkout(services = createFakeServices()) {
  trainingBackend.plans = [PLAN];
  const entries = [buildWorkoutEntry([{}, {}, {}], { daysAgo: 3 })];
  const app = await renderApp({ initialRoute: 'Train', entries, services });
  await pressButton('Start workout');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('shows the raised target with its reason, last time’s set and the plates', async () => {
  await startWorkout();

  expect(
    await screen.findByText('You hit your target last time, so this is up 2.5 kg.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Last time 100 kg × 5')).toBeOnTheScreen();
  expect(screen.getByText('20 + 20 + 1.25')).toBeOnTheScreen();
});

test('saves the adjusted set as soon as it is done', async () => {
  await startWorkout();

  await pressButton('Decrease Reps');
  await pressButton('Next');

  await waitFor(() =>
    expect(backend.entries.at(-1)).toMatchObject({
      source: 'guided',
      sets: [{ load: 102.5, reps: 4 }],
    }),
  );
});

test('a timer tick re-renders only the timers', async () => {
  const textSpy = jest.spyOn(textModule, 'Text');
  const { services, store } = await startWorkout();
  await act(async () => services.network.setOnline(false));
  await pressButton('Next');
  await screen.findByRole('button', { name: 'Skip rest' });
  const stateBeforeTick = store.getState().training;
  textSpy.mockClear();

  jest.spyOn(Date, 'now').mockReturnValue((stateBeforeTick.workout?.rest?.endsAtMs ?? 0) - 30_000);
  await screen.findByRole('progressbar', { name: 'Rest, 0:30 left' });

  const renderedTexts = textSpy.mock.calls.map(([{ children }]) => String(children));
  expect(renderedTexts).toContain('0:30');
  expect(renderedTexts.filter((text) => !/^(Rest|(of )?\d+:\d\d)$/.test(text))).toEqual([]);
  expect(store.getState().training).toBe(stateBeforeTick);
});

test('moves the notification with the end of the rest', async () => {
  const { services } = await startWorkout();

  await pressButton('Next');
  await pressButton('Rest 15 seconds more');

  const restStartMs = services.liveActivity.state.get()?.rest?.startedAtMs ?? 0;
  expect(await services.push.getScheduled()).toMatchObject([{ fireAtMs: restStartMs + 105_000 }]);
});

test('asks for notifications at the first rest and not before', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('notifications', 'undetermined');
  await startWorkout(services);
  expect(await services.push.getPermissionStatus()).toBe('undetermined');

  await pressButton('Next');

  expect(await services.push.getPermissionStatus()).toBe('granted');
});

test('finishing shows the summary and clears the lock screen', async () => {
  const { services } = await startWorkout();

  await pressButton('Next');
  await pressButton('Finish');
  await pressButton('Finish workout');

  expect(await screen.findByText('+2.5 kg')).toBeOnTheScreen();
  expect(services.liveActivity.state.get()).toBeNull();
  expect(await services.push.getScheduled()).toEqual([]);
});

test('syncs a session that changed offline once the phone is back online', async () => {
  const { services } = await startWorkout();
  await act(async () => services.network.setOnline(false));
  await pressButton('Next');

  await act(async () => services.network.setOnline(true));

  await waitFor(() =>
    expect(trainingBackend.sessions).toMatchObject([{ state: 'resting', currentSet: 1 }]),
  );
});

test('starts a workout that the voice assistant requested', async () => {
  const { services } = await renderApp({ initialRoute: 'Logbook' });
  const startedAt = new Date().toISOString();
  const session = {
    id: 'session',
    planId: PLAN.id,
    title: PLAN.title,
    currentStep: 0,
    currentSet: 0,
  };
  trainingBackend.plans = [PLAN];
  trainingBackend.sessions = [
    { ...session, state: 'idle', startedAt, updatedAt: startedAt, endedAt: null },
  ];

  await act(async () => services.appState.setForeground(true));

  expect(await screen.findByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(trainingBackend.sessions).toMatchObject([{ id: 'session', state: 'active' }]),
  );
});
