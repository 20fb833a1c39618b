import { waitFor } from '@testing-library/react-native';

import {
  deleteEntry,
  entriesReceived,
  saveEntries,
  selectEntries,
  selectEntryWrite,
  selectHasSyncFailed,
  selectIsStorageFull,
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
  storeEntries,
  waitForState,
} from '../../../dev/testing';
import { listEntryChanges } from '../../../dev/testing/handlers/logbook';

const isOutboxEmpty = (state) => selectUnsyncedCount(state) === 0;
const acceptEntries = (entries) => ({ entries: storeEntries(entries), rejected: [] });

function handlePush(respond) {
  server.use(handleRoute('post', '/entries/sync', ({ body }) => respond(body.entries)));
}

function rejectEntry({ id }) {
  handlePush((entries) => ({
    entries: storeEntries(entries.filter((entry) => entry.id !== id)),
    rejected: [{ id, code: 'invalid_entry', message: 'Check the date.' }],
  }));
}

test('synced and queued entries survive a restart while offline', async () => {
  storeEntries([buildWeightEntry({}, { note: 'synced', daysAgo: 400 })]);
  const { services, store } = await launchSyncedStore();
  services.network.setOnline(false);
  await store.dispatch(saveEntries([buildWeightEntry({}, { note: 'queued' })]));

  const restartedStore = await restartStore(store, services);

  expect(selectEntries(restartedStore.getState())).toMatchObject([
    { note: 'queued' },
    { note: 'synced' },
  ]);
});

test('pulls every page', async () => {
  const { store } = await launchSyncedStore();
  storeEntries([0, 40, 80].map((daysAgo) => buildWeightEntry({}, { daysAgo })));
  server.use(
    handleRoute('get', '/entries', ({ query }) => listEntryChanges(query.get('since'), 1)),
  );

  await store.dispatch(syncEntries());

  expect(selectEntries(store.getState())).toHaveLength(3);
});

test('an edit made during a push is not removed by its acknowledgement', async () => {
  const { store } = await launchSyncedStore();
  const entry = buildWeightEntry({}, { note: 'first' });
  handlePush(async (entries) => {
    if (entries[0].note === 'first')
      await store.dispatch(saveEntries([{ ...entry, note: 'second' }]));
    return acceptEntries(entries);
  });

  await store.dispatch(saveEntries([entry]));
  await waitForState(store, isOutboxEmpty);

  expect(backend.entries).toMatchObject([{ note: 'second' }]);
});

test('an entry from the server does not hide a queued write', async () => {
  const { services, store } = await launchSyncedStore();
  const entry = buildWeightEntry({}, { note: 'local' });
  services.network.setOnline(false);
  await store.dispatch(saveEntries([entry]));

  store.dispatch(
    entriesReceived([{ ...entry, note: 'remote', updatedAt: '2099-01-01T00:00:00Z' }]),
  );

  expect(selectEntries(store.getState())).toMatchObject([{ note: 'local' }]);
});

test('an edit wins when the phone’s clock is behind the edited version', async () => {
  const [entry] = storeEntries([buildWeightEntry({}, { updatedAt: '2099-01-01T00:00:00Z' })]);
  const { store } = await launchSyncedStore();

  await store.dispatch(saveEntries([{ ...entry, note: 'edited' }]));
  await waitForState(store, isOutboxEmpty);

  expect(backend.entries).toMatchObject([{ note: 'edited' }]);
});

test('a rejected write stays queued and blocks no other', async () => {
  const { store } = await launchSyncedStore();
  const [invalidEntry, validEntry] = [buildWeightEntry(), buildWeightEntry()];
  rejectEntry(invalidEntry);

  await store.dispatch(saveEntries([invalidEntry, validEntry]));
  await waitForState(store, (state) => selectUnsyncedCount(state) === 1);

  expect(selectEntryWrite(store.getState(), invalidEntry.id)?.rejectionMessage).toBe(
    'Check the date.',
  );
  expect(backend.entries).toMatchObject([{ id: validEntry.id }]);
});

test('deleting a rejected entry empties the outbox', async () => {
  const { store } = await launchSyncedStore();
  const entry = buildWeightEntry();
  rejectEntry(entry);
  await store.dispatch(saveEntries([entry]));
  await waitForState(store, (state) => selectEntryWrite(state, entry.id)?.rejectionMessage);

  await store.dispatch(deleteEntry(entry.id));

  expect(selectUnsyncedCount(store.getState())).toBe(0);
});

test('a batch that is too large is sent in parts', async () => {
  const { store } = await launchSyncedStore();
  handlePush((entries) => (entries.length > 2 ? buildErrorResponse(413) : acceptEntries(entries)));

  await store.dispatch(saveEntries(Array.from({ length: 5 }, () => buildWeightEntry())));
  await waitForState(store, isOutboxEmpty);

  expect(backend.entries).toHaveLength(5);
});

test('a failed sync is retried without a trigger', async () => {
  const { store } = await launchSyncedStore();
  handlePush(jest.fn(acceptEntries).mockImplementationOnce(() => buildErrorResponse(503)));

  await store.dispatch(saveEntries([buildWeightEntry()]));
  await waitForState(store, isOutboxEmpty);

  expect(backend.entries).toHaveLength(1);
});

test('a failed sync is reported', async () => {
  const { services, store } = await launchSyncedStore();
  const captureError = jest.spyOn(services.crashReporter, 'captureError');
  handlePush(() => buildErrorResponse(503));

  await store.dispatch(saveEntries([buildWeightEntry()]));
  await waitForState(store, selectHasSyncFailed);

  await waitFor(() => expect(captureError).toHaveBeenCalledWith(expect.any(Error), 'sync'));
});

test('returning to the foreground pulls another phone’s entry', async () => {
  const { services, store } = await launchSyncedStore();
  storeEntries([buildWeightEntry()]);

  services.appState.setForeground(false);
  services.appState.setForeground(true);

  await waitFor(() => expect(selectEntries(store.getState())).toHaveLength(1));
});

test('a write that met a full storage is stored once there is space', async () => {
  const { services, store } = await launchSyncedStore();
  services.network.setOnline(false);
  const setItem = jest
    .spyOn(services.storage, 'setItem')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await store.dispatch(saveEntries([buildWeightEntry()]));
  expect(selectIsStorageFull(store.getState())).toBe(true);

  setItem.mockRestore();
  const restartedStore = await restartStore(store, services);

  expect(selectEntries(restartedStore.getState())).toHaveLength(1);
});

test.each(['setItem', 'getItem'])('a month is pulled again after its %s fails', async (method) => {
  const { services, store } = await launchSyncedStore();
  const accessItem = services.storage[method];
  services.storage[method] = (key, value) =>
    key.includes('/entries/') ? Promise.reject(new Error('SQLITE_IOERR')) : accessItem(key, value);
  storeEntries([buildWeightEntry()]);
  await store.dispatch(syncEntries());

  const restartedStore = await restartStore(store, services);

  await waitFor(() => expect(selectEntries(restartedStore.getState())).toHaveLength(1));
});
