import { openAuthSessionAsync } from 'expo-web-browser';

import {
  api,
  type CheckoutSelectionRequest,
  type CurrentPlan,
  type PromoCode,
  UNCACHED,
} from '../api';
import type { AppDispatch } from '../store/hooks';

/** Each method rejects with an `ApiFailure`, and then leaves the plan unchanged. */
export interface BillingService {
  getPlan(): Promise<CurrentPlan['plan']>;
  /** Opens the web checkout with `selection` filled in, and resolves when the user leaves it. */
  openManage(selection?: CheckoutSelectionRequest): Promise<void>;
  /** Returns the discount of `code`. The checkout redeems it. */
  applyPromo(code: string): Promise<PromoCode>;
}

/** The server's `CHECKOUT_RETURN_URL`. */
const CHECKOUT_RETURN_URL = 'chalkline://checkout-return';

const { createCheckoutLink, findPromoCode, getCurrentPlan } = api.endpoints;

async function openInAppBrowser(url: string): Promise<void> {
  // A shared session would make iOS ask for permission to "sign in" first.
  await openAuthSessionAsync(url, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
}

/** Requests go through `dispatch`, which authorizes them and keeps the query cache current. */
export function createBillingService(
  dispatch: AppDispatch,
  openBrowser = openInAppBrowser,
): BillingService {
  return {
    async getPlan() {
      const query = getCurrentPlan.initiate(undefined, UNCACHED);
      return (await dispatch(query).unwrap()).plan;
    },
    async openManage(checkoutSelectionRequest = {}) {
      const mutation = createCheckoutLink.initiate({ checkoutSelectionRequest }, { track: false });
      await openBrowser((await dispatch(mutation).unwrap()).url);
    },
    applyPromo: (code) =>
      dispatch(
        findPromoCode.initiate({ promoCodeLookupRequest: { code } }, { track: false }),
      ).unwrap(),
  };
}
