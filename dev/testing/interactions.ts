import { act, fireEvent, screen } from '@testing-library/react-native';
import { http } from 'msw';

import { buildErrorResponse, TEST_API_URL } from './http';
import { server } from './server';

/** Waits for the button named `name`, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // `userEvent.press` would hold each press for 130 ms of real time.
  await act(async () => void fireEvent.press(button));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

/** Waits for the field labeled `label`, then replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Answers the next matching request with a 500, and later ones as usual. */
export function failNextRequest(method: keyof typeof http, path: string): void {
  server.use(http[method](TEST_API_URL + path, () => buildErrorResponse(500), { once: true }));
}
