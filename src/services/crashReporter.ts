import * as Sentry from '@sentry/react-native';

import type { NetworkService } from './network';

export interface CrashReporter {
  captureError(error: unknown, source: 'render' | 'sync'): void;
}

/** Keeps error types and stack traces. Messages, URLs and extras can quote a user's data. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
    exception: {
      values: event.exception?.values?.map((exception) => ({ ...exception, value: undefined })),
    },
  };
}

/** Starts reporting uncaught errors to `dsn`. Without a `dsn`, nothing is reported. */
export function createCrashReporter(
  dsn: string | undefined,
  network: NetworkService,
): CrashReporter {
  if (dsn) {
    let isOnline = true;
    network.subscribe((nextIsOnline) => {
      isOnline = nextIsOnline;
    });
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass `beforeSend`, so breadcrumbs are never collected.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: (event) => (isOnline ? redactEvent(event) : null),
    });
  }
  return {
    captureError: (error, source) => void Sentry.captureException(error, { tags: { source } }),
  };
}
