import type { HttpHandler } from 'msw';
import { setupServer } from 'msw/native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { resetBackend } from './backend';

const HANDLER_DIRECTORY = join(__dirname, 'handlers');
const FACTORY_NAME_PATTERN = /^create\w+Handlers$/;

/** The `create<Feature>Handlers` export of each file in `handlers/`. */
const handlerFactories = readdirSync(HANDLER_DIRECTORY).flatMap((fileName) =>
  Object.entries(
    jest.requireActual<Record<string, () => HttpHandler[]>>(join(HANDLER_DIRECTORY, fileName)),
  ).flatMap(([name, factory]) => (FACTORY_NAME_PATTERN.test(name) ? [factory] : [])),
);

/** The in-memory API. Its handlers are rebuilt for each test; `server.use` overrides one. */
export const server = setupServer();

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());

beforeEach(() => {
  resetBackend();
  server.resetHandlers(...handlerFactories.flatMap((createHandlers) => createHandlers()));
});
