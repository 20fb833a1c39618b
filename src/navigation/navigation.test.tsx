import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { parseDeepLink } from './deepLinks';
import {
  buildErrorResponse,
  buildTokens,
  buildWeightEntry,
  handleRoute,
  renderApp,
  server,
} from '../../dev/testing';
import { sessionExpired, signIn } from '../api';
import { entriesReceived } from '../entries';

test.each([
  ['chalkline://logbook', { name: 'Logbook' }],
  ['chalkline://entries/42', { name: 'EntryEditor', params: { entryId: '42' } }],
  ['chalkline://entries/42?draft=x', { name: 'EntryEditor', params: { entryId: '42' } }],
  ['chalkline://unknown', null],
  ['chalkline://entries/%', null],
  ['https://example.com/logbook', null],
])('parses the link %p', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

test('a link opened while signed out is followed after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('chalkline://logbook');
  const { store } = await renderApp({ isSignedIn: false });

  await act(() => store.dispatch(signIn(buildTokens())));

  expect(await screen.findByRole('tab', { name: 'Logbook', selected: true })).toBeOnTheScreen();
});

test('an expired session leaves an open screen for Sign-in', async () => {
  const { store } = await renderApp({ initialRoute: 'EntryEditor', params: { kind: 'weight' } });

  act(() => store.dispatch(sessionExpired()));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('a profile that cannot be loaded offers Retry', async () => {
  server.use(handleRoute('get', '/profile', () => buildErrorResponse(503)));
  const { store } = await renderApp({ isSignedIn: false });

  await act(() => store.dispatch(signIn(buildTokens())));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a render error is reported and explained', async () => {
  const { services, store } = await renderApp({ initialRoute: 'Logbook' });
  const captureError = jest.spyOn(services.crashReporter, 'captureError');
  const logError = jest.spyOn(console, 'error').mockImplementation();

  act(() => store.dispatch(entriesReceived([{ ...buildWeightEntry(), measurement: undefined }])));

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(captureError).toHaveBeenCalledWith(expect.any(Error), 'render');
  logError.mockRestore();
});
