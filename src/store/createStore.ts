import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { AppDispatch, RootState, StoreExtra } from './hooks';
import { startListeners } from './listeners';
import { Persistor } from './Persistor';
import { rootReducer } from './rootReducer';
import { api } from '../api';
import { selectIsStorageFull, storageStatusChanged } from '../entries';
import { navigationRequested } from '../navigation/navigationSlice';
import type { Services } from '../services/Services';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Builds an idle store. Dispatch `launchApp()` to start it. */
export function createStore(services: Services): AppStore {
  const persistor = new Persistor({
    storage: services.storage,
    getState: () => store.getState(),
    onFlush({ hasFailed }) {
      if (hasFailed === selectIsStorageFull(store.getState())) return;
      store.dispatch(storageStatusChanged({ isFull: hasFailed }));
    },
  });
  const extra: StoreExtra = {
    ...services,
    persistor,
    navigate: (name, params) => void store.dispatch(navigationRequested({ name, params })),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreExtra>({
    extra,
    onError: (error) => services.crashReporter.captureError(error, 'sync'),
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks would walk every cached entry on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  startListeners(listeners.startListening);
  store.subscribe(() => void persistor.flush());
  return store;
}
