import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { backend, buildUsage, renderApp } from '../../../dev/testing';
import { failNextRequest, fillField, pressButton } from '../../../dev/testing/interactions';
import { queueMessage } from '../../entries';
import { THEMES } from '../../theme';

function renderSettings(options: Parameters<typeof renderApp<'Settings'>>[0] = {}) {
  return renderApp({ initialRoute: 'Settings', ...options });
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('shows today’s usage against the limits', async () => {
  backend.usage = buildUsage({ flashMessages: 12, uploadBytes: 38_000_000 });
  await renderSettings();

  expect(await screen.findByText('12/50')).toBeOnTheScreen();
  expect(screen.getByText('38 MB of 1 GB')).toBeOnTheScreen();
});

test('applies a chosen theme to the system UI', async () => {
  const { services, user } = await renderSettings();
  const applyTheme = jest.spyOn(services.appearance, 'applyTheme');

  await user.press(await screen.findByRole('radio', { name: 'Ocean' }));

  expect(applyTheme).toHaveBeenLastCalledWith({
    colorScheme: 'dark',
    backgroundColor: THEMES.ocean.colors.background,
  });
});

test.each([
  [/^Units/, 'Pounds', { units: 'lb' }],
  [/^Goal/, /^Lose fat/, { goalType: 'lose_fat' }],
])('saves the option chosen under %s', async (rowName, optionName, expected) => {
  await renderSettings();

  await pressButton(rowName);
  await pressButton(optionName);

  await waitFor(() => expect(backend.profile).toMatchObject(expected));
});

test('shows a changed name', async () => {
  await renderSettings();

  await pressButton('Name, Sam');
  await fillField('Your name', ' Alex ');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Name, Alex' })).toBeOnTheScreen();
});

test('reverts a switch whose change was not saved', async () => {
  const { user } = await renderSettings();
  failNextRequest('put', '/profile');

  await user.press(await screen.findByRole('switch', { name: 'Proactive coaching' }));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Proactive coaching' })).toBeChecked();
});

test('requests notification permission when proactive coaching is switched on', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('notifications', 'undetermined');
  const { user } = await renderSettings({ services, profile: { proactiveEnabled: false } });

  await user.press(await screen.findByRole('switch', { name: 'Proactive coaching' }));

  expect(await screen.findByRole('button', { name: 'Notifications, Allowed' })).toBeOnTheScreen();
});

test('says what is shared before it stores LLM consent', async () => {
  const { user } = await renderSettings();

  await user.press(await screen.findByRole('switch', { name: 'Use an AI model' }));
  expect(backend.profile?.llmConsent).toBe(false);
  await pressButton('Allow');

  await waitFor(() => expect(backend.profile?.llmConsent).toBe(true));
});

test('withdraws LLM consent with one press', async () => {
  const { user } = await renderSettings({ profile: { llmConsent: true } });

  await user.press(await screen.findByRole('switch', { name: 'Use an AI model' }));

  await waitFor(() => expect(backend.profile?.llmConsent).toBe(false));
});

test('warns of unsynced items before sign-out', async () => {
  const { store } = await renderSettings({ isOnline: false });
  await store.dispatch(queueMessage({ text: 'Bench 100 for 5' }));

  await pressButton('Sign out');

  expect(screen.getByText('1 item hasn’t synced yet')).toBeOnTheScreen();
});

test('erases unsynced items once sign-out is confirmed', async () => {
  const { services, store } = await renderSettings({ isOnline: false });
  await store.dispatch(queueMessage({ text: 'Bench 100 for 5' }));

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('clears the phone after the account is deleted', async () => {
  const { services } = await renderSettings();

  await confirmDeletion();

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(await services.tokenStorage.getTokens()).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('stays signed in when the deletion fails', async () => {
  const { services } = await renderSettings();
  failNextRequest('delete', '/account');

  await confirmDeletion();

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(await services.tokenStorage.getTokens()).not.toBeNull();
});
