import { screen, userEvent } from '@testing-library/react-native';
import { http } from 'msw';

import { buildErrorResponse, TEST_API_URL } from './http';
import { server } from './server';

/** Waits for the button named `name`, then presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Answers the next matching request with a 500, and later ones as usual. */
export function failNextRequest(method: keyof typeof http, path: string): void {
  server.use(http[method](TEST_API_URL + path, () => buildErrorResponse(500), { once: true }));
}
