import { setImmediate } from 'node:timers/promises';

import './server';
import { buildTokens } from './accountBuilders';
import { TEST_API_URL } from './http';
import { api, launchApp, selectNeedsOnboarding, selectProfile, sessionEnded } from '../../src/api';
import { selectIsEntryCacheLoaded, selectNextSince } from '../../src/entries';
import { type AppStore, createStore } from '../../src/store/createStore';
import type { RootState } from '../../src/store/hooks';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

const runningStores = new Set<AppStore>();

/** Stops the store's timers and requests but leaves its storage, as killing the app would. */
export async function stopStore(store: AppStore): Promise<void> {
  runningStores.delete(store);
  store.dispatch(sessionEnded());
  store.dispatch(api.util.resetApiState());
  // A request that is already in flight must reach the server before the next test resets it.
  await setImmediate();
}

afterEach(() => Promise.all([...runningStores].map(stopStore)));

/** Starts the real store, with no screens. */
export async function launchStore(services: FakeServices): Promise<AppStore> {
  const store = createStore({ ...services, apiUrl: TEST_API_URL });
  runningStores.add(store);
  await store.dispatch(launchApp());
  return store;
}

export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => unknown,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

/** Starts a signed-in store, and waits for its profile and its first sync. */
export async function launchSyncedStore(
  services = createFakeServices(),
): Promise<{ services: FakeServices; store: AppStore }> {
  await services.tokenStorage.setTokens(buildTokens());
  const store = await launchStore(services);
  await waitForState(
    store,
    (state) => selectNeedsOnboarding(state) || (selectProfile(state) && selectNextSince(state)),
  );
  return { services, store };
}

/** Replaces `store` with one that has only what was stored. */
export async function restartStore(store: AppStore, services: FakeServices): Promise<AppStore> {
  await store.dispatch((_dispatch, _getState, { persistor }) => persistor.flush());
  await stopStore(store);
  const nextStore = await launchStore(services);
  await waitForState(nextStore, selectIsEntryCacheLoaded);
  return nextStore;
}
