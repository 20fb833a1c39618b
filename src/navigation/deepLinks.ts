import { getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { type NavigationRequest, navigationRequested } from './navigationSlice';
import { SIGNED_IN_SCREENS } from './screens';
import { TABS } from './tabs';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';

// The query string is dropped, so that a link can set only the params that a path declares.
const LINK_PATTERN = /^chalkline:\/\/([^?#]+)/;

const PATHS_BY_ROUTE: Record<string, string> = Object.fromEntries([
  ...TABS.map(({ name, path }) => [name, path]),
  ...Object.entries(SIGNED_IN_SCREENS).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
]);

export function parseDeepLink(url: string): NavigationRequest | null {
  const path = LINK_PATTERN.exec(url)?.[1];
  const route = path && getStateFromPath(path, { screens: PATHS_BY_ROUTE })?.routes[0];
  return route ? { name: route.name, params: route.params } : null;
}

/**
 * Requests the screen of each link and tapped notification. The container's `linking` prop would
 * drop it while signed out.
 */
export function useDeepLinks(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();

  useEffect(() => {
    function handleLink({ url }: { url: string | null }) {
      const request = url && parseDeepLink(url);
      if (request) dispatch(navigationRequested(request));
    }
    void Linking.getInitialURL().then((url) => handleLink({ url }));
    const subscription = Linking.addEventListener('url', handleLink);
    const unsubscribeFromPush = push.onReceive(({ type, notification }) => {
      if (type === 'opened') handleLink(notification);
    });
    return () => {
      subscription.remove();
      unsubscribeFromPush();
    };
  }, [dispatch, push]);
}
