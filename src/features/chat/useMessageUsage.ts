import { useGetUsageQuery } from '../../api';
import { useToday } from '../../lib';

interface MessageUsage {
  usedCount: number;
  limit: number;
}

/** Returns today's usage, or undefined before the first response. */
export function useMessageUsage(): MessageUsage | undefined {
  const { data: usage } = useGetUsageQuery();
  const today = useToday();
  if (!usage) return undefined;
  // A stored response can be from before midnight.
  return { usedCount: usage.day < today ? 0 : usage.flashMessages, limit: usage.limits.messages };
}
