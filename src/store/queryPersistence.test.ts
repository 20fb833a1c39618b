import { waitFor } from '@testing-library/react-native';

import { backend, launchSyncedStore, restartStore } from '../../dev/testing';
import { api } from '../api';

test('a query made offline gets its last response and that response’s time', async () => {
  const { services, store } = await launchSyncedStore();
  const { fulfilledTimeStamp } = await store.dispatch(api.endpoints.getUsage.initiate());
  await waitFor(async () =>
    expect(String(await services.storage.getAllKeys())).toContain('getUsage'),
  );
  services.network.setOnline(false);
  const restartedStore = await restartStore(store, services);

  await restartedStore.dispatch(api.endpoints.getUsage.initiate());

  await waitFor(() =>
    expect(api.endpoints.getUsage.select()(restartedStore.getState())).toMatchObject({
      data: backend.usage,
      error: { kind: 'offline' },
      fulfilledTimeStamp,
    }),
  );
});
