import { useEffect, useEffectEvent } from 'react';

import type { ImportJob } from '../../api';

const POLL_INTERVAL_MS = 1_000;

export function isJobActive(job: ImportJob | undefined): boolean {
  return job?.status === 'running' || job?.status === 'undoing';
}

/** RTK Query's `pollingInterval` cannot depend on the result of its own query. */
export function usePolling(refetch: () => unknown, isEnabled: boolean): void {
  const handleInterval = useEffectEvent(refetch);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setInterval(() => handleInterval(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);
}
