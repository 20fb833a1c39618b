import './server';

import { buildTokens } from './accountBuilders';
import { TEST_API_URL } from './http';
import { api, launchApp, sessionEnded } from '../../src/api';
import { type AppStore, createStore } from '../../src/store/createStore';
import type { RootState } from '../../src/store/hooks';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

const runningStores = new Set<AppStore>();

/** Stops the store's timers and requests but leaves its storage, as killing the app would. */
export function stopStore(store: AppStore): void {
  runningStores.delete(store);
  store.dispatch(sessionEnded());
  store.dispatch(api.util.resetApiState());
}

afterEach(() => runningStores.forEach(stopStore));

export async function createSignedInServices(accountId?: string): Promise<FakeServices> {
  const services = createFakeServices();
  await services.tokenStorage.setTokens(buildTokens(accountId));
  return services;
}

/** Starts the real store, with no screens. Passing the same `services` again is a restart. */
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
