import { type Usage, useGetUsageQuery } from '../../api';
import { useToday } from '../../lib';

/** Returns today's usage, or undefined before the first response. */
export function useTodayUsage(): Usage | undefined {
  const { data: usage } = useGetUsageQuery();
  const today = useToday();
  // A stored response can be from before midnight.
  return usage && usage.day < today ? { ...usage, flashMessages: 0, uploadBytes: 0 } : usage;
}
