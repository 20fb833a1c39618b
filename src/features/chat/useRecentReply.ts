import { selectMessages } from './state/threadSlice';
import type { Message } from '../../api';
import { useClock } from '../../lib';
import { useAppSelector } from '../../store/hooks';

const RECENT_REPLY_MS = 5 * 60_000;

/** Returns the latest reply while the user is likely to be reading it. */
export function useRecentReply(): Message | undefined {
  const reply = useAppSelector((state) => selectMessages(state)[0]);
  const createdAtMs = reply ? Date.parse(reply.createdAt) : 0;
  const isRecent = useClock((nowMs) => nowMs - createdAtMs < RECENT_REPLY_MS);
  return isRecent ? reply : undefined;
}
