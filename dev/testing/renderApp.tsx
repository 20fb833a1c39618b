import { act, configure, render, userEvent } from '@testing-library/react-native';

import { buildProfile } from './accountBuilders';
import { backend, storeEntries } from './backend';
import { launchStore, launchSyncedStore } from './launchStore';
import { api, type Profile } from '../../src/api';
import { App } from '../../src/App';
import type { Entry } from '../../src/entries';
import { navigationRequested } from '../../src/navigation/navigationSlice';
import type { AppRoutes } from '../../src/navigation/types';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

configure({ asyncUtilTimeout: 15_000 });

// Responses and timers update the app between a test's steps, where no `act` can enclose them.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

interface RenderAppOptions<Name extends keyof AppRoutes> {
  initialRoute?: Name;
  params?: AppRoutes[Name];
  /** The account's entries, on both the server and the phone. */
  entries?: Entry[];
  /** Null for an account that has not been onboarded. */
  profile?: Partial<Profile> | null;
  isSignedIn?: boolean;
  /** When false, the phone goes offline after its first sync. */
  isOnline?: boolean;
  /** Pass an earlier render's services to restart the app with its storage. */
  services?: FakeServices;
}

/** Renders the whole app, with the real store, fake services and the in-memory API. */
export async function renderApp<Name extends keyof AppRoutes>({
  initialRoute,
  params,
  entries = [],
  profile,
  isSignedIn = true,
  isOnline = true,
  services = createFakeServices(),
}: RenderAppOptions<Name> = {}) {
  if (profile !== undefined) backend.profile = profile && buildProfile(profile);
  storeEntries(entries);

  const store = isSignedIn
    ? (await launchSyncedStore(services)).store
    : await launchStore(services);
  services.network.setOnline(isOnline);
  if (initialRoute) store.dispatch(navigationRequested({ name: initialRoute, params }));

  const { unmount } = render(<App services={services} store={store} />);
  // A test's first step must not race the queries of the first screen.
  await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())));
  return { services, store, unmount, user: userEvent.setup() };
}
