import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type LocalDate } from './localDate';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the current local date, and re-renders when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}
