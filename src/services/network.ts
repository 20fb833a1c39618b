import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` with the current status, then on each change. Returns an unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkService(): NetworkService {
  // The reachability test polls a third-party host, and its result is not used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
