import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { ApiResult } from './apiFailure';
import { sendRequest } from './sendRequest';
import { selectAccountId, sessionExpired } from './sessionSlice';
import type { Services } from '../services/Services';
import type { AuthTokens, TokenStorage } from '../services/tokenStorage';
import type { AppThunk } from '../store/hooks';

type StoreContext = Pick<BaseQueryApi, 'dispatch' | 'getState' | 'extra'>;
type SendFunction<Data> = (headers: Record<string, string>) => Promise<ApiResult<Data>>;

const CANCELED_RESULT = { error: { kind: 'canceled', isRetryable: true } } as const;

const pendingRefreshes = new WeakMap<TokenStorage, Promise<ApiResult<AuthTokens>>>();

function getAccountId(context: StoreContext): string | null {
  return selectAccountId(context.getState() as Parameters<typeof selectAccountId>[0]);
}

function buildHeaders(tokens: AuthTokens | null): Record<string, string> {
  return tokens ? { Authorization: `Bearer ${tokens.accessToken}` } : {};
}

async function refreshTokens(
  { refreshToken }: AuthTokens,
  context: StoreContext,
): Promise<ApiResult<AuthTokens>> {
  const accountId = getAccountId(context);
  // Other requests share this refresh, so it does not use the first request's abort signal.
  const { signal } = new AbortController();
  const { data, error } = await sendRequest(
    { url: '/auth/refresh', method: 'POST', body: { refreshToken } },
    { ...context, signal, abort() {}, endpoint: 'refreshTokens', type: 'mutation' },
  );
  if (getAccountId(context) !== accountId) return CANCELED_RESULT;
  if (error?.kind === 'unauthorized') context.dispatch(sessionExpired());
  if (error) return { error };

  // A sign-out clears the tokens first, and resets the account only once storage is erased.
  const { tokenStorage } = context.extra as Services;
  if (!(await tokenStorage.getTokens())) return CANCELED_RESULT;

  const tokens = data as AuthTokens;
  await tokenStorage.setTokens(tokens);
  return { data: tokens };
}

function shareTokenRefresh(
  tokens: AuthTokens,
  context: StoreContext,
): Promise<ApiResult<AuthTokens>> {
  const { tokenStorage } = context.extra as Services;
  const refresh =
    pendingRefreshes.get(tokenStorage) ??
    refreshTokens(tokens, context).finally(() => pendingRefreshes.delete(tokenStorage));
  pendingRefreshes.set(tokenStorage, refresh);
  return refresh;
}

/**
 * Calls `send` with the bearer header and, after a 401, once more with a refreshed token.
 * A response that outlives its account's session is discarded.
 */
export async function sendAuthorized<Data>(
  send: SendFunction<Data>,
  context: StoreContext,
): Promise<ApiResult<Data>> {
  const accountId = getAccountId(context);
  const sendForAccount = async (tokens: AuthTokens | null): Promise<ApiResult<Data>> => {
    if (getAccountId(context) !== accountId) return CANCELED_RESULT;
    const result = await send(buildHeaders(tokens));
    return getAccountId(context) === accountId ? result : CANCELED_RESULT;
  };

  const tokens = accountId ? await (context.extra as Services).tokenStorage.getTokens() : null;
  const result = await sendForAccount(tokens);
  if (!tokens || result.error?.kind !== 'unauthorized') return result;

  const refresh = await shareTokenRefresh(tokens, context);
  return refresh.error ? refresh : sendForAccount(refresh.data);
}

/** `sendAuthorized` as a thunk, for transfers that do not go through the generated client. */
export function runAuthorized<Data>(send: SendFunction<Data>): AppThunk<Promise<ApiResult<Data>>> {
  return (dispatch, getState, extra) => sendAuthorized(send, { dispatch, getState, extra });
}
