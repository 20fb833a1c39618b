import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type LocalDate, toLocalDate } from './localDate';

const MS_PER_MINUTE = 60_000;
const TIMER_POLL_INTERVAL_MS = 200;

function subscribeToClock(onTick: () => void, pollIntervalMs: number): () => void {
  const intervalId = setInterval(onTick, pollIntervalMs);
  // Timers stop while the app is suspended.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/**
 * Returns what `select` derives from the current time, and re-renders only when that changes.
 * React Compiler would cache a time that a component read by itself.
 */
export function useClock<Value extends boolean | number | string>(
  select: (nowMs: number) => Value,
  pollIntervalMs = MS_PER_MINUTE,
): Value {
  return useSyncExternalStore(
    (onTick) => subscribeToClock(onTick, pollIntervalMs),
    () => select(Date.now()),
  );
}

export function useToday(): LocalDate {
  return useClock(toLocalDate);
}

/** Returns the whole seconds since `startedAtMs`. */
export function useElapsedSec(startedAtMs: number): number {
  return useClock(
    (nowMs) => Math.max(0, Math.floor((nowMs - startedAtMs) / 1000)),
    TIMER_POLL_INTERVAL_MS,
  );
}
