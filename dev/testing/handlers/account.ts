import type { HttpHandler } from 'msw';

import type { ProfileChangesRequest, Profile, TokenPair, Usage } from '../../../src/api';
import { buildProfile, buildTokens } from '../accountBuilders';
import { backend } from '../backend';
import { buildErrorResponse, handleRoute } from '../http';

export function createAccountHandlers(): HttpHandler[] {
  return [
    handleRoute<TokenPair>('post', '/auth/refresh', () => buildTokens()),
    handleRoute('post', '/auth/sign-out', () => undefined),
    handleRoute<Profile>(
      'get',
      '/profile',
      () => backend.profile ?? buildErrorResponse(404, 'not_found'),
    ),
    handleRoute<Profile, ProfileChangesRequest>('put', '/profile', ({ body }) => {
      backend.profile = buildProfile({ ...backend.profile, ...body });
      return backend.profile;
    }),
    handleRoute<Usage>('get', '/usage', () => backend.usage),
  ];
}
