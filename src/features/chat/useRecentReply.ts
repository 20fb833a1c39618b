import { useSyncExternalStore } from 'react';

import { selectMessages } from './state/threadSlice';
import type { Message } from '../../api';
import { useAppSelector } from '../../store/hooks';

const MS_PER_MINUTE = 60_000;
const RECENT_REPLY_MS = 5 * MS_PER_MINUTE;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MS_PER_MINUTE);
  return () => clearInterval(timer);
}

/** Returns the start of the current minute, and re-renders when it changes. */
export function useCurrentMinuteMs(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().setSeconds(0, 0));
}

/** Returns the latest reply while the user is likely to be reading it. */
export function useRecentReply(): Message | undefined {
  const nowMs = useCurrentMinuteMs();
  const reply = useAppSelector((state) => selectMessages(state)[0]);
  return reply && nowMs - Date.parse(reply.createdAt) < RECENT_REPLY_MS ? reply : undefined;
}
