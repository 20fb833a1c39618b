import { enableScreens } from 'react-native-screens';

import { createBrowserServices } from './createBrowserServices';
import { installDesktopInput } from './desktopInput';
import { installPhoneFrame } from './phoneFrame';
import type { Services } from '../../src/services/Services';
import type { FakeNetworkService } from '../fakes/FakeNetworkService';
import type { FakePushService } from '../fakes/FakePushService';

const NOTIFICATION_POLL_INTERVAL_MS = 1_000;

/** Makes `network` follow the browser's status, and HTTP requests fail while it is offline. */
function connectNetwork(network: FakeNetworkService): void {
  // `navigator.onLine` is not read: the local API is reachable on a machine with no network.
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));

  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : String(input);
    const isBlocked = !network.isOnline.get() && url.startsWith('http');
    return isBlocked ? Promise.reject(new TypeError('Failed to fetch')) : browserFetch(input, init);
  };
}

function fireDueNotifications(push: FakePushService): void {
  const dueNotifications = push.scheduled.get().filter(({ fireAtMs }) => fireAtMs <= Date.now());
  dueNotifications.forEach(({ id }) => push.fire(id));
}

/** Makes the page look and behave like a phone, and returns its services. */
export function setUpPlatform(): Services {
  const services = createBrowserServices();
  // Takes inactive tabs out of layout, which is the default on a phone.
  enableScreens();
  installPhoneFrame();
  installDesktopInput();
  connectNetwork(services.network);
  document.addEventListener('visibilitychange', () =>
    services.appState.setForeground(!document.hidden),
  );
  setInterval(() => fireDueNotifications(services.push), NOTIFICATION_POLL_INTERVAL_MS);
  return services;
}
