import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing';
import { failNextRequest, pressButton } from '../../../dev/testing/interactions';

test('shows a button only for a configured provider', async () => {
  await renderApp({ isSignedIn: false });

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).not.toBeOnTheScreen();
});

test('signs in with the provider’s ID token', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Continue with Google');

  expect(await screen.findByRole('tab', { name: 'Logbook' })).toBeOnTheScreen();
});

test('shows no error when the provider’s sheet is canceled', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  jest.spyOn(services.identity, 'requestIdToken').mockResolvedValue(null);

  await pressButton('Continue with Google');

  expect(screen.getByRole('button', { name: 'Continue with Google' })).not.toBeBusy();
  expect(screen.queryByText(/Something went wrong/)).not.toBeOnTheScreen();
});

test('shows an error when the server does not accept the ID token', async () => {
  await renderApp({ isSignedIn: false });
  failNextRequest('post', '/auth/social');

  await pressButton('Continue with Google');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test('opens the privacy notice before sign-in', async () => {
  await renderApp({ isSignedIn: false });

  await pressButton('Privacy');

  expect(await screen.findByRole('heading', { name: 'What we keep' })).toBeOnTheScreen();
});
