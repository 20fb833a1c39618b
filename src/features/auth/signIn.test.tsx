import { screen } from '@testing-library/react-native';

import { buildErrorResponse, handleRoute, renderApp, server } from '../../../dev/testing';
import { VALID_LOGIN_CODE } from '../../../dev/testing/handlers/auth';
import { fillField, pressButton } from '../../../dev/testing/interactions';

async function submitEmail(email = 'sam@example.com') {
  await renderApp({ isSignedIn: false });
  await fillField('Email address', email);
  await pressButton('Email me a code');
}

async function enterCode(text: string) {
  await fillField('Six-digit code', text);
}

afterEach(() => jest.restoreAllMocks());

test('explains an address that is not valid', async () => {
  await submitEmail('sam at example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('ignores spaces and capitals in the address', async () => {
  await submitEmail(' Sam@Example.com ');

  expect(await screen.findByText(/code to sam@example\.com\./)).toBeOnTheScreen();
});

test('keeps the address when the server refuses to send a code', async () => {
  server.use(
    handleRoute('post', '/auth/code', () =>
      buildErrorResponse(429, 'rate_limited', 'Too many codes.'),
    ),
  );

  await submitEmail();

  expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
});

test('signs in as soon as text that holds the code is pasted', async () => {
  await submitEmail();

  await enterCode(`${VALID_LOGIN_CODE} is your Chalkline code`);

  expect(await screen.findByRole('tab', { name: 'Logbook' })).toBeOnTheScreen();
});

test('clears a wrong code for another attempt', async () => {
  await submitEmail();

  await enterCode('000000');

  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('keeps a code that the server failed to check', async () => {
  server.use(handleRoute('post', '/auth/verify', () => buildErrorResponse(503)));
  await submitEmail();

  await enterCode(VALID_LOGIN_CODE);

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue(VALID_LOGIN_CODE);
});

test('sends a new code after the cooldown', async () => {
  await submitEmail();
  await screen.findByText(/You can ask for a new code in/);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await pressButton('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
});
