import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from './Stepper';

function LoadStepper() {
  const [load, setLoad] = useState(1);
  return <Stepper label="Load" value={load} onChange={setLoad} step={2.5} max={1000} />;
}

function renderField() {
  render(<LoadStepper />);
  return screen.findByLabelText('Load');
}

test('steps from a number typed with a decimal comma', async () => {
  const field = await renderField();
  fireEvent.changeText(field, '65,5');

  await userEvent.press(screen.getByRole('button', { name: 'Increase Load' }));

  expect(field).toHaveDisplayValue('68');
});

test('stops at the minimum', async () => {
  const field = await renderField();

  await userEvent.press(screen.getByRole('button', { name: 'Decrease Load' }));

  expect(field).toHaveDisplayValue('0');
});

test.each([
  ['62,', '62,'],
  ['', ''],
  ['5000', '1000'],
])('shows the typed text %j as %j', async (typedText, expectedText) => {
  const field = await renderField();

  fireEvent.changeText(field, typedText);

  expect(field).toHaveDisplayValue(expectedText);
});
