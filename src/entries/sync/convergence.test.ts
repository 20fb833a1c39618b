import fc from 'fast-check';

import {
  deleteEntry,
  type Entry,
  saveEntries,
  selectEntries,
  selectEntryWrite,
  selectUnsyncedCount,
  syncEntries,
} from '..';
import {
  backend,
  buildErrorResponse,
  buildWeightEntry,
  handleRoute,
  launchSyncedStore,
  restartStore,
  server,
  stopStore,
  storeEntries,
} from '../../../dev/testing';
import { listEntryChanges } from '../../../dev/testing/handlers/logbook';

const PULL_PAGE_SIZE = 2;

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'save',
    'save',
    'save',
    'delete',
    'sync',
    'sync',
    'toggleNetwork',
    'restart',
  ),
  entryId: fc.constantFrom('a', 'b', 'c', 'd'),
  // Different values move an entry between months.
  daysAgo: fc.constantFrom(0, 40, 400),
  fault: fc.constantFrom('none', 'none', 'dropRequest', 'dropResponse'),
});

let currentFault = 'none';

function respondWithFault(respond) {
  const response = currentFault === 'dropRequest' ? undefined : respond();
  return currentFault === 'none' ? response : buildErrorResponse(504);
}

/** Returns the version that the step wrote, if any. */
async function applyStep(phone, { action, entryId, daysAgo }, note): Promise<Entry | undefined> {
  const { services, store } = phone;
  if (action === 'sync') await store.dispatch(syncEntries()).catch(() => undefined);
  if (action === 'toggleNetwork') services.network.setOnline(!services.network.isOnline.get());
  if (action === 'restart') phone.store = await restartStore(store, services);
  if (action !== 'save' && action !== 'delete') return undefined;

  const previousWrite = selectEntryWrite(store.getState(), entryId);
  const entry = buildWeightEntry({}, { id: entryId, daysAgo, note });
  const stored = store.dispatch(action === 'save' ? saveEntries([entry]) : deleteEntry(entryId));
  const write = selectEntryWrite(store.getState(), entryId);
  await stored;
  return write === previousWrite ? undefined : write?.entry;
}

function listNotes(entries: Entry[]) {
  return entries
    .filter((entry) => !entry.deleted)
    .map((entry) => `${entry.id}: ${entry.note}`)
    .sort();
}

afterEach(() => jest.restoreAllMocks());

test('two phones converge on the last write of each entry', async () => {
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  server.use(
    handleRoute('post', '/entries/sync', ({ body }) =>
      respondWithFault(() => ({ entries: storeEntries(body.entries), rejected: [] })),
    ),
    handleRoute('get', '/entries', ({ query }) =>
      respondWithFault(() => listEntryChanges(query.get('since'), PULL_PAGE_SIZE)),
    ),
  );

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      backend.entries = [];
      const phones = [await launchSyncedStore(), await launchSyncedStore()];
      const lastWrites = new Map<string, Entry>();

      for (const [index, step] of steps.entries()) {
        nowMs += 1_000;
        currentFault = step.fault;
        const write = await applyStep(phones[step.phoneIndex], step, `step ${index}`);
        if (write) lastWrites.set(write.id, write);
      }
      currentFault = 'none';
      for (const { services, store } of [...phones, phones[0]]) {
        services.network.setOnline(true);
        await store.dispatch(syncEntries());
      }

      const states = phones.map(({ store }) => store.getState());
      await Promise.all(phones.map(({ store }) => stopStore(store)));
      const expectedNotes = listNotes([...lastWrites.values()]);
      expect(listNotes(backend.entries)).toEqual(expectedNotes);
      for (const state of states) {
        expect(listNotes(selectEntries(state))).toEqual(expectedNotes);
        expect(selectUnsyncedCount(state)).toBe(0);
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 20 });
});
