import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing';
import { buildUserFact, chatBackend } from '../../../../dev/testing/handlers/chat';
import { fillField, pressButton } from '../../../../dev/testing/interactions';

async function openFact() {
  chatBackend.facts = [buildUserFact('I’m vegan')];
  await renderApp({ initialRoute: 'UserFacts' });
  await pressButton(/^I’m vegan/);
}

test('lists a fact with its edited text', async () => {
  await openFact();

  await fillField('In your own words', 'I’m vegetarian');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^I’m vegetarian/ })).toBeOnTheScreen();
});

test('shows the empty state after the last fact is forgotten', async () => {
  await openFact();

  await pressButton('Forget this');

  expect(await screen.findByText('Nothing remembered yet')).toBeOnTheScreen();
});
