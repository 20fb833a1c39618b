import { z } from 'zod';

import { t } from '../i18n';

interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export type ApiFailure =
  | { kind: 'offline' | 'timeout'; isRetryable: true }
  | { kind: 'server'; isRetryable: true; status: number; body?: ErrorBody }
  | { kind: 'rateLimited'; isRetryable: true; status: number; body?: ErrorBody }
  | { kind: 'unauthorized'; isRetryable: true; status: number; body?: ErrorBody }
  /** The signed-in account changed before the response arrived. */
  | { kind: 'canceled'; isRetryable: true }
  | { kind: 'rejected'; isRetryable: false; status: number; body?: ErrorBody };

export type ApiResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** Classifies an error response. A proxy's `responseBody` does not have the API's error shape. */
export function buildHttpFailure(status: number, responseBody: unknown): ApiFailure {
  const body = errorBodySchema.safeParse(responseBody).data;
  if (status === 401) return { kind: 'unauthorized', isRetryable: true, status, body };
  if (status === 408) return { kind: 'timeout', isRetryable: true };
  if (status === 429) return { kind: 'rateLimited', isRetryable: true, status, body };
  if (status >= 400 && status < 500) return { kind: 'rejected', isRetryable: false, status, body };
  return { kind: 'server', isRetryable: true, status, body };
}

export function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'kind' in error && 'isRetryable' in error;
}

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isApiFailure(error) && 'body' in error ? error.body : undefined;
}

/** Returns the API's error code, such as `daily_limit_reached`. */
export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

/** Returns a sentence that can be shown to the user. */
export function getErrorMessage(error: unknown): string {
  const kind = isApiFailure(error) ? error.kind : undefined;
  if (kind === 'offline' || kind === 'timeout') return t(`errors.${kind}`);
  return getErrorBody(error)?.message ?? t('errors.unknown');
}
