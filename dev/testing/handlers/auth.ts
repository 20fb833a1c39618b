import type { HttpHandler } from 'msw';

import type { IdentityProviderPage, LoginCodeRequest, TokenPair } from '../../../src/api';
import { buildTokens } from '../accountBuilders';
import { buildErrorResponse, buildPage, handleRoute } from '../http';

export const VALID_LOGIN_CODE = '482913';

export function createAuthHandlers(): HttpHandler[] {
  return [
    handleRoute<IdentityProviderPage>('get', '/auth/providers', () =>
      buildPage([{ name: 'google', webClientId: 'web-client', iosClientId: 'ios-client' }]),
    ),
    handleRoute('post', '/dev/id-token', () => ({ idToken: 'id-token' })),
    handleRoute<TokenPair>('post', '/auth/social', () => buildTokens()),
    handleRoute('post', '/auth/code', () => undefined),
    handleRoute<TokenPair, LoginCodeRequest>('post', '/auth/verify', ({ body }) =>
      body.code === VALID_LOGIN_CODE
        ? buildTokens()
        : buildErrorResponse(400, 'invalid_code', 'That code isn’t right.'),
    ),
  ];
}
