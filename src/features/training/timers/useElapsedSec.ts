import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the whole seconds since `startedAtMs`. Only the caller re-renders, once a second. */
export function useElapsedSec(startedAtMs: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.floor((Date.now() - startedAtMs) / 1000)),
  );
}
