import { useState } from 'react';

import { useBillingService } from './useBillingService';
import { api, type CheckoutSelectionRequest, useProfile } from '../../api';
import { useErrorToast, useToast } from '../../components';
import { syncRequested } from '../../entries';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';

interface Checkout {
  openCheckout: (selection?: CheckoutSelectionRequest) => Promise<void>;
  isCheckoutOpen: boolean;
}

/** Opens the web checkout, and refreshes the plan when the user returns from it. */
export function useCheckout(onPlanChanged?: () => void): Checkout {
  const billing = useBillingService();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const previousPlan = useProfile()?.plan;
  const [isCheckoutOpen, setIsCheckoutOpen] = useState(false);

  async function refreshPlan(): Promise<void> {
    const plan = await billing.getPlan();
    if (plan === previousPlan) return;
    dispatch(api.util.invalidateTags(['profile', 'usage']));
    // Sends the messages that the previous plan's limit held back.
    dispatch(syncRequested());
    showToast({ message: t('billing.planChanged', { plan: t(`billing.plans.${plan}`) }) });
    onPlanChanged?.();
  }

  async function openCheckout(selection?: CheckoutSelectionRequest): Promise<void> {
    setIsCheckoutOpen(true);
    await billing.openManage(selection).then(refreshPlan).catch(showError);
    setIsCheckoutOpen(false);
  }

  return { openCheckout, isCheckoutOpen };
}
