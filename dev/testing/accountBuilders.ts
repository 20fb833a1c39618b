import { startOfTomorrow } from 'date-fns';

import type { Profile, TokenPair, Usage } from '../../src/api';
import { getTimeZone, getToday } from '../../src/lib';

const TEST_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

/** Builds unsigned tokens. The app reads only the `user_id` claim. */
export function buildTokens(accountId = TEST_ACCOUNT_ID): TokenPair {
  const claims = btoa(JSON.stringify({ user_id: accountId }));
  return { accessToken: `access.${claims}.signature`, refreshToken: `refresh.${claims}.signature` };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    userId: TEST_ACCOUNT_ID,
    email: 'sam@example.com',
    displayName: 'Sam',
    units: 'kg',
    goalType: 'strength',
    theme: 'system',
    plan: 'free',
    proactiveEnabled: true,
    timezone: getTimeZone(),
    llmConsent: false,
    llmConsentAt: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildUsage(overrides: Partial<Usage> = {}): Usage {
  return {
    userId: TEST_ACCOUNT_ID,
    day: getToday(),
    flashMessages: 0,
    uploadBytes: 0,
    resetsAt: startOfTomorrow().toISOString(),
    plan: 'free',
    limits: { messages: 50, uploadBytes: 1_000_000_000 },
    entitlements: {
      analysisDays: 90,
      earlyAccess: false,
      video: false,
      voiceReplies: false,
      proModel: false,
    },
    ...overrides,
  };
}
