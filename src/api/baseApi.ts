import { type BaseQueryFn, createApi, type FetchArgs } from '@reduxjs/toolkit/query/react';

import type { ApiFailure } from './apiFailure';
import { selectIsOnline } from './connectivitySlice';
import { sendAuthorized } from './sendAuthorized';
import { sendRequest } from './sendRequest';

const STALE_AFTER_SEC = 60;

/** The `initiate` options of a thunk that needs the server's current response. */
export const UNCACHED = { forceRefetch: true, subscribe: false };

const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiFailure> = (request, context) => {
  if (!selectIsOnline(context.getState() as Parameters<typeof selectIsOnline>[0])) {
    return { error: { kind: 'offline', isRetryable: true } };
  }
  return sendAuthorized((headers) => sendRequest({ ...request, headers }, context), context);
};

/** `generated.ts` adds the endpoints, from the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SEC,
});
