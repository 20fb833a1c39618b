import type { HttpHandler } from 'msw';

import { handleRoute } from '../http';

export function createSettingsHandlers(): HttpHandler[] {
  return [handleRoute('delete', '/account', () => undefined)];
}
