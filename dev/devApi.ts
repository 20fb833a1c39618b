import { api, type Usage } from '../src/api';
import type { AuthTokens } from '../src/services/tokenStorage';

/** The routes that only the development server has. */
export const devApi = api.injectEndpoints({
  endpoints: (build) => ({
    createDemoSession: build.mutation<AuthTokens, void>({
      query: () => ({ url: '/dev/demo-session', method: 'POST' }),
    }),
    getMailedCode: build.query<{ code: string }, string>({
      query: (email) => ({ url: '/dev/mail', params: { to: email } }),
    }),
    runNudgeScan: build.mutation<{ nudges: unknown[] }, void>({
      query: () => ({ url: '/dev/nudge-scan', method: 'POST' }),
    }),
    setSubscriptionPlan: build.mutation<unknown, Usage['plan']>({
      query: (plan) => ({ url: '/dev/plan', method: 'POST', body: { plan } }),
      invalidatesTags: ['profile', 'usage'],
    }),
  }),
});
