import type { CheckoutSelectionRequest, CurrentPlan, PromoCode } from '../../src/api';
import { buildHttpFailure } from '../../src/api/apiFailure';
import type { BillingService } from '../../src/services/billing';

/** Returns a chosen `plan`, accepts the code TEST10, and records each checkout that is opened. */
export class FakeBillingService implements BillingService {
  plan: CurrentPlan['plan'] = 'free';
  readonly openedCheckouts: CheckoutSelectionRequest[] = [];

  async getPlan(): Promise<CurrentPlan['plan']> {
    return this.plan;
  }

  async openManage(selection: CheckoutSelectionRequest = {}): Promise<void> {
    this.openedCheckouts.push(selection);
  }

  async applyPromo(code: string): Promise<PromoCode> {
    if (code.toUpperCase() === 'TEST10') return { code: 'TEST10', percentOff: 10 };
    throw buildHttpFailure(400, { code: 'invalid_promo_code', message: 'Code not valid' });
  }
}
