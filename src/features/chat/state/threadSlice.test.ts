import { selectHasEarlierMessages, selectMessages } from './threadSlice';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildTokens, handleRoute, launchStore, server } from '../../../../dev/testing';
import { buildMessage } from '../../../../dev/testing/handlers/chat';
import { api, type MessagePage } from '../../../api';

interface Page {
  sequences: number[];
  before?: number;
}

/** Fetches `pages` in turn. The thread starts at sequence 1. */
async function loadPages(pages: Page[]) {
  const services = createFakeServices();
  await services.tokenStorage.setTokens(buildTokens());
  const store = await launchStore(services);
  for (const { sequences, before } of pages) {
    const results = sequences.map((sequence) => buildMessage({ id: String(sequence), sequence }));
    const next = sequences.includes(1) ? null : String(sequences.at(-1));
    server.use(handleRoute<MessagePage>('get', '/messages', () => ({ results, next })));
    await store.dispatch(api.endpoints.listMessages.initiate({ before }, { forceRefetch: true }));
  }
  return {
    sequences: selectMessages(store.getState()).map(({ sequence }) => sequence),
    hasEarlierMessages: selectHasEarlierMessages(store.getState()),
  };
}

test('keeps earlier pages when the latest page overlaps them', async () => {
  const thread = await loadPages([
    { sequences: [4, 3] },
    { sequences: [2, 1], before: 3 },
    { sequences: [5, 4] },
  ]);

  expect(thread).toEqual({ sequences: [5, 4, 3, 2, 1], hasEarlierMessages: false });
});

test('pages back again when the latest page leaves a gap', async () => {
  const thread = await loadPages([{ sequences: [2, 1] }, { sequences: [9, 8] }]);

  expect(thread).toEqual({ sequences: [9, 8], hasEarlierMessages: true });
});
