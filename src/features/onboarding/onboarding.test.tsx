import { screen } from '@testing-library/react-native';

import { backend, renderApp } from '../../../dev/testing';
import { progressBackend } from '../../../dev/testing/handlers/progress';
import { failNextRequest, fillField, pressButton } from '../../../dev/testing/interactions';
import { selectEntries } from '../../entries';

async function openProfileStep() {
  const app = await renderApp({ profile: null });
  await app.user.press(await screen.findByRole('radio', { name: /Lose fat/ }));
  await pressButton('Continue');
  await screen.findByLabelText('Your name');
  return app;
}

async function finishOnboarding() {
  await pressButton('Start logging');
  await screen.findByRole('tab', { name: 'Logbook' });
}

test('asks for a goal before continuing', async () => {
  await renderApp({ profile: null });

  await pressButton('Continue');

  expect(await screen.findByText('Choose the one that matters most.')).toBeOnTheScreen();
});

test('saves only the profile when the optional fields are skipped', async () => {
  await openProfileStep();
  await pressButton('Continue');

  await finishOnboarding();

  expect(backend.profile).toMatchObject({ goalType: 'lose_fat', units: 'kg', displayName: '' });
  expect(progressBackend.goals).toEqual([]);
});

test('creates one goal for each target', async () => {
  const { user } = await openProfileStep();
  await user.press(screen.getByRole('radio', { name: 'Pounds' }));
  await fillField('Target weight', '170');
  await pressButton('Continue');
  await fillField('Calories a day', '2,300');
  await fillField('Workouts a week', '4');

  await finishOnboarding();

  expect(progressBackend.goals).toMatchObject([
    { metric: 'weight', target: 170, unit: 'lb', direction: 'toward' },
    { metric: 'kcal', target: 2300, period: 'day' },
    { metric: 'training_days', target: 4, period: 'week' },
  ]);
});

test('gives the weight range in the chosen units', async () => {
  const { user } = await openProfileStep();
  await user.press(screen.getByRole('radio', { name: 'Pounds' }));
  await fillField('Current weight', '30');

  await pressButton('Continue');

  expect(await screen.findByText('Enter a number from 45 to 881.')).toBeOnTheScreen();
});

test('logs the first weight once when saving is retried', async () => {
  const { store } = await openProfileStep();
  await fillField('Current weight', '65,5');
  await pressButton('Continue');
  failNextRequest('put', '/profile');
  await pressButton('Start logging');
  await screen.findByRole('alert');

  await finishOnboarding();

  expect(selectEntries(store.getState())).toMatchObject([
    { measurement: { value: 65.5, unit: 'kg' } },
  ]);
});
