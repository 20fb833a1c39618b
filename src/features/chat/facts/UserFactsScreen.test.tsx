import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing';
import { buildUserFact, chatBackend } from '../../../../dev/testing/handlers/chat';

async function openFact() {
  chatBackend.facts = [buildUserFact('I’m vegan')];
  const { user } = await renderApp({ initialRoute: 'UserFacts' });
  await user.press(await screen.findByRole('button', { name: /^I’m vegan/ }));
  return user;
}

test('lists a fact with its edited text', async () => {
  const user = await openFact();

  fireEvent.changeText(screen.getByLabelText('In your own words'), 'I’m vegetarian');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('button', { name: /^I’m vegetarian/ })).toBeOnTheScreen();
});

test('shows the empty state after the last fact is forgotten', async () => {
  const user = await openFact();

  await user.press(screen.getByRole('button', { name: 'Forget this' }));

  expect(await screen.findByText('Nothing remembered yet')).toBeOnTheScreen();
});
