import { act, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { parseDeepLink } from './deepLinks';
import { navigationRequested } from './navigationSlice';
import { renderApp } from '../../dev/testing';

function openDraftLink(store, text) {
  const request = parseDeepLink(`chalkline://coach/${encodeURIComponent(text)}`);
  act(() => store.dispatch(navigationRequested(request)));
}

test('every App Action and launcher shortcut opens a screen', () => {
  const urls = readFileSync('native/shortcuts/xml/shortcuts.xml', 'utf8').match(/chalkline:[^"]+/g);

  const routeNames = new Set(urls.map((url) => parseDeepLink(url)?.name));

  expect(routeNames).toEqual(new Set(['BarcodeScanner', 'Coach', 'Train']));
});

test('a link puts its text in the composer and sends nothing', async () => {
  const { store } = await renderApp({ initialRoute: 'Logbook' });

  openDraftLink(store, '1/2 cup of 2% milk?');

  expect(await screen.findByDisplayValue('1/2 cup of 2% milk?')).toBeOnTheScreen();
  expect(screen.queryByText('1/2 cup of 2% milk?')).not.toBeOnTheScreen();
});

test('a link keeps the text that is already in the composer', async () => {
  const { store } = await renderApp();
  openDraftLink(store, 'an apple');
  await screen.findByDisplayValue('an apple');

  openDraftLink(store, 'an apple');

  expect(await screen.findByDisplayValue('an apple\nan apple')).toBeOnTheScreen();
});
