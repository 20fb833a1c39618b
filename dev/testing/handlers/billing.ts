import type { HttpHandler } from 'msw';

import type { CurrentPlan, SubscriptionPlan, SubscriptionPlanPage } from '../../../src/api';
import { buildUsage } from '../accountBuilders';
import { backend } from '../backend';
import { buildPage, handleRoute } from '../http';

function buildPlan(key: SubscriptionPlan['key'], amount: number): SubscriptionPlan {
  const { limits, entitlements } = buildUsage();
  return { key, name: key, limits, entitlements, monthlyPrice: { amount, currency: 'GBP' } };
}

export function createBillingHandlers(): HttpHandler[] {
  return [
    handleRoute<SubscriptionPlanPage>('get', '/plans', () =>
      buildPage([buildPlan('basic', 4.99), buildPlan('premium', 9.99)]),
    ),
    handleRoute<CurrentPlan>('get', '/plans/current', () => ({
      plan: backend.usage.plan,
      subscription: null,
    })),
  ];
}
