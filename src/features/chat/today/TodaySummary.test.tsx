import { screen } from '@testing-library/react-native';

import { buildHabitEntry, renderApp } from '../../../../dev/testing';
import { fillField, pressButton } from '../../../../dev/testing/interactions';

test('shows today’s habits to a user who logs neither food nor training', async () => {
  await renderApp({ entries: [buildHabitEntry({ habitKey: 'floss' })] });

  expect(await screen.findByRole('button', { name: /Floss/ })).toHaveTextContent(/FlossDone/);
});

test('opens the sleep form from the summary, and then shows the hours', async () => {
  await renderApp({ entries: [buildHabitEntry({ habitKey: 'floss' })] });

  await pressButton(/Floss/);
  await fillField('Hours asleep', '7.5');
  await pressButton('Save');

  expect(await screen.findByText('7.5')).toBeOnTheScreen();
});
