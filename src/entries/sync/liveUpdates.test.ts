import { waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildTokens,
  buildWeightEntry,
  handleRoute,
  launchSyncedStore,
  server,
  storeEntries,
} from '../../../dev/testing';
import { signOut } from '../../api';
import { selectEntriesOnDate } from '../entrySelectors';

async function launchConnectedStore() {
  const { services, store } = await launchSyncedStore();
  await waitFor(() => expect(services.socket.connection).not.toBeNull());
  return { ...services, store };
}

test('pulls the entry of another phone when the server reports it', async () => {
  const { socket, store } = await launchConnectedStore();
  const entry = buildWeightEntry();
  storeEntries([entry]);

  socket.connection?.onMessage('{"type": "entries"}');

  await waitFor(() =>
    expect(selectEntriesOnDate(store.getState(), entry.localDate)).toHaveLength(1),
  );
});

test('reconnects with a renewed token after a refused handshake', async () => {
  const { socket } = await launchConnectedStore();
  server.use(
    handleRoute('get', '/capabilities', () => buildErrorResponse(401, 'not_authenticated')),
    handleRoute('post', '/auth/refresh', () => ({ ...buildTokens(), accessToken: 'renewed' })),
  );

  socket.connection?.onClose();

  await waitFor(() => expect(socket.connection?.protocols).toEqual(['bearer', 'renewed']));
});

test('is connected only in the foreground', async () => {
  const { appState, socket } = await launchConnectedStore();

  appState.setForeground(false);
  await waitFor(() => expect(socket.connection).toBeNull());

  appState.setForeground(true);
  await waitFor(() => expect(socket.connection?.url).toBe('ws://localhost/api/v1/events'));
});

test('disconnects at sign-out', async () => {
  const { socket, store } = await launchConnectedStore();

  await store.dispatch(signOut());

  await waitFor(() => expect(socket.connection).toBeNull());
});
