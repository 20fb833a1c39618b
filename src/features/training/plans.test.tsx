import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildWorkoutEntry,
  handleRoute,
  renderApp,
  server,
} from '../../../dev/testing';
import {
  buildExerciseTargets,
  buildWorkoutPlan,
  trainingBackend,
} from '../../../dev/testing/handlers/training';
import { pressButton, pressButtons } from '../../../dev/testing/interactions';

function storeLegsPlan() {
  const steps = ['squat', 'leg curl'].map((exercise) => ({ exercise, sets: 3, reps: 5 }));
  trainingBackend.plans = [buildWorkoutPlan({ title: 'Legs', steps })];
}

test('a starter plan is up next once it is added', async () => {
  await renderApp({ initialRoute: 'Train' });

  await pressButton('Add Full body A');

  expect(await screen.findByRole('heading', { name: 'Full body A' })).toBeOnTheScreen();
});

test('an empty plan is not saved', async () => {
  await renderApp({ initialRoute: 'Train' });

  await pressButtons('New plan', 'Save plan');

  expect(await screen.findByText('Give the plan a name.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one exercise.')).toBeOnTheScreen();
});

test('saves a new order and set count', async () => {
  storeLegsPlan();
  await renderApp({ initialRoute: 'Train' });

  await pressButtons(
    /^Legs/,
    'Edit',
    'Move leg curl up',
    /^Squat/,
    'Increase Sets',
    'Done',
    'Save plan',
  );

  await waitFor(() =>
    expect(trainingBackend.plans[0]?.steps).toMatchObject([
      { exercise: 'leg curl' },
      { exercise: 'squat', sets: 4 },
    ]),
  );
});

test.each([
  ['Increase Load, kg', { load: 62.5, loadUnit: 'kg' }],
  ['Increase Sets', { sets: 4, load: 135, loadUnit: 'lb' }],
])('for a user in kg, "%s" saves a step of 135 lb as %o', async (buttonName, expected) => {
  const step = { exercise: 'squat', sets: 3, reps: 5, load: 135, loadUnit: 'lb' } as const;
  trainingBackend.plans = [buildWorkoutPlan({ title: 'Legs', steps: [step] })];
  await renderApp({ initialRoute: 'Train' });

  await pressButtons(/^Legs/, 'Edit', /^Squat.*60 kg/, buttonName, 'Done', 'Save plan');

  await waitFor(() => expect(trainingBackend.plans[0]?.steps).toMatchObject([expected]));
});

test('a failed save keeps the editor open and says why', async () => {
  storeLegsPlan();
  server.use(handleRoute('put', '/workout-plans/:id', () => buildErrorResponse(500)));
  await renderApp({ initialRoute: 'Train' });

  await pressButtons(/^Legs/, 'Edit', 'Save plan');

  expect(await screen.findByText('Your plan wasn’t changed')).toBeOnTheScreen();
});

test('repeats the last workout with the server’s target', async () => {
  trainingBackend.exerciseTargets = [buildExerciseTargets()];
  await renderApp({ initialRoute: 'Train', entries: [buildWorkoutEntry([{}], { daysAgo: 2 })] });

  await pressButton(/^Repeat last workout/);

  expect(await screen.findByLabelText('Load, kg')).toHaveDisplayValue('102.5');
});

test('repeats the last load of an exercise that has no target', async () => {
  await renderApp({ initialRoute: 'Train', entries: [buildWorkoutEntry([{}], { daysAgo: 2 })] });

  await pressButton(/^Repeat last workout/);

  expect(await screen.findByLabelText('Load, kg')).toHaveDisplayValue('100');
});

test('an empty workout offers a recent lift', async () => {
  await renderApp({ initialRoute: 'Train', entries: [buildWorkoutEntry([{}], { daysAgo: 2 })] });

  await pressButtons(/^Empty workout/, /^Bench press/);

  expect(await screen.findByRole('heading', { name: 'Bench press' })).toBeOnTheScreen();
});
