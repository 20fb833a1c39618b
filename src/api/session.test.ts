import { waitFor } from '@testing-library/react-native';

import { api, selectSessionStatus, selectUnits, signIn, signOut } from '.';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import {
  backend,
  buildErrorResponse,
  buildProfile,
  buildTokens,
  buildWeightEntry,
  handleRoute,
  launchStore,
  launchSyncedStore,
  server,
  storeEntries,
  waitForState,
} from '../../dev/testing';
import { saveEntries, selectEntries, selectNextSince, selectUnsyncedCount } from '../entries';

const refuseToken = () => buildErrorResponse(401, 'not_authenticated');

/** Queues an entry whose push ends the session. */
async function expireWithQueuedEntry() {
  const { store } = await launchSyncedStore();
  let isExpired = true;
  server.use(
    handleRoute('post', '/auth/refresh', refuseToken),
    handleRoute('post', '/entries/sync', ({ body }) =>
      isExpired ? refuseToken() : { entries: storeEntries(body.entries), rejected: [] },
    ),
  );
  await store.dispatch(saveEntries([buildWeightEntry()]));
  await waitForState(store, (state) => selectSessionStatus(state) === 'signedOut');
  isExpired = false;
  return store;
}

test('requests that fail together share one token refresh', async () => {
  const { store } = await launchSyncedStore();
  const refreshTokens = jest.fn(() => ({ ...buildTokens(), accessToken: 'renewed' }));
  const requireRenewedToken = ({ headers }) =>
    headers.get('Authorization') === 'Bearer renewed' ? {} : refuseToken();
  server.use(
    handleRoute('post', '/auth/refresh', refreshTokens),
    handleRoute('get', '/plans', requireRenewedToken),
    handleRoute('get', '/records', requireRenewedToken),
  );

  await Promise.all([
    store.dispatch(api.endpoints.listSubscriptionPlans.initiate()).unwrap(),
    store.dispatch(api.endpoints.listPersonalRecords.initiate()).unwrap(),
  ]);

  expect(refreshTokens).toHaveBeenCalledTimes(1);
});

test('a server error during refresh signs nobody out', async () => {
  const { store } = await launchSyncedStore();
  server.use(
    handleRoute('get', '/plans', refuseToken),
    handleRoute('post', '/auth/refresh', () => buildErrorResponse(503)),
  );

  const { error } = await store.dispatch(api.endpoints.listSubscriptionPlans.initiate());

  expect(error).toMatchObject({ kind: 'server', isRetryable: true });
  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('the outbox of an expired session syncs after the next sign-in', async () => {
  const store = await expireWithQueuedEntry();

  await store.dispatch(signIn(buildTokens()));
  await waitForState(store, (state) => selectUnsyncedCount(state) === 0);

  expect(backend.entries).toHaveLength(1);
});

test('one account’s outbox neither shows nor syncs under another', async () => {
  const store = await expireWithQueuedEntry();

  await store.dispatch(signIn(buildTokens('another-account')));
  await waitForState(store, selectNextSince);

  expect(selectEntries(store.getState())).toEqual([]);
  expect(backend.entries).toEqual([]);
});

test('a response that arrives after sign-out is discarded', async () => {
  const { store } = await launchSyncedStore();
  server.use(
    handleRoute('put', '/profile', async () => {
      await store.dispatch(signOut());
      return buildProfile({ units: 'lb' });
    }),
  );

  await store.dispatch(
    api.endpoints.updateProfile.initiate({ profileChangesRequest: { units: 'lb' } }),
  );

  expect(selectUnits(store.getState())).toBe('kg');
});

test('signing out clears the phone', async () => {
  storeEntries([buildWeightEntry()]);
  const { services, store } = await launchSyncedStore();

  await store.dispatch(signOut());

  expect(await services.tokenStorage.getTokens()).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a refresh that ends during sign-out stores no tokens', async () => {
  const { services, store } = await launchSyncedStore();
  server.use(
    handleRoute('get', '/plans', refuseToken),
    handleRoute('post', '/auth/refresh', async () => {
      await services.tokenStorage.clearTokens();
      return buildTokens();
    }),
  );

  await store.dispatch(api.endpoints.listSubscriptionPlans.initiate());

  expect(await services.tokenStorage.getTokens()).toBeNull();
});

test('a session that a locked keychain withheld at launch is restored in the foreground', async () => {
  const services = createFakeServices();
  await services.tokenStorage.setTokens(buildTokens());
  jest.spyOn(services.tokenStorage, 'getTokens').mockRejectedValueOnce(new Error('locked'));
  const store = await launchStore(services);

  services.appState.setForeground(true);

  await waitFor(() => expect(selectSessionStatus(store.getState())).toBe('signedIn'));
});

test('a profile change that fails is reverted', async () => {
  const { store } = await launchSyncedStore();
  let unitsInFlight;
  server.use(
    handleRoute('put', '/profile', () => {
      unitsInFlight = selectUnits(store.getState());
      return buildErrorResponse(500);
    }),
  );

  await store.dispatch(
    api.endpoints.updateProfile.initiate({ profileChangesRequest: { units: 'lb' } }),
  );

  expect([unitsInFlight, selectUnits(store.getState())]).toEqual(['lb', 'kg']);
});

test('the profile’s time zone follows the phone', async () => {
  backend.profile = buildProfile({ timezone: 'America/New_York' });

  await launchSyncedStore();

  await waitFor(() => expect(backend.profile?.timezone).toBe('Europe/Berlin'));
});
