import {
  type BaseQueryApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { type ApiFailure, type ApiResult, buildHttpFailure } from './apiFailure';
import type { Services } from '../services/Services';

const REQUEST_TIMEOUT_MS = 15_000;

function classifyFetchError(error: FetchBaseQueryError, elapsedMs: number): ApiFailure {
  if (typeof error.status === 'number') return buildHttpFailure(error.status, error.data);
  if (error.status === 'PARSING_ERROR') return buildHttpFailure(error.originalStatus, error.data);
  // On a phone, `fetch` drops the reason of an abort, so a timeout arrives as a `FETCH_ERROR`.
  const isTimeout = error.status === 'TIMEOUT_ERROR' || elapsedMs >= REQUEST_TIMEOUT_MS;
  return { kind: isTimeout ? 'timeout' : 'offline', isRetryable: true };
}

/** Repeats the name of an array parameter for each item, where RTK Query would join with commas. */
function serializeParams(params: Record<string, unknown>): string {
  const pairs = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, String(item)]));
  return new URLSearchParams(pairs).toString();
}

/** Sends one JSON request to the API, with no retry. */
export async function sendRequest(
  request: FetchArgs,
  context: BaseQueryApi,
): Promise<ApiResult<unknown>> {
  const { apiUrl } = context.extra as Services;
  const fetchJson = fetchBaseQuery({
    baseUrl: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: serializeParams,
  });
  const startedAtMs = Date.now();
  const { data, error } = await fetchJson(request, context, {});
  return error ? { error: classifyFetchError(error, Date.now() - startedAtMs) } : { data };
}
