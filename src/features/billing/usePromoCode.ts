import { useState } from 'react';

import { useBillingService } from './useBillingService';
import { getErrorMessage, type PromoCode } from '../../api';

interface PromoResult {
  promoCode?: PromoCode;
  error?: string;
}

export interface PromoCodeInput extends PromoResult {
  text: string;
  setText: (text: string) => void;
  isApplying: boolean;
  /** Looks up `text`, unless it is empty or already applied. */
  applyCode: () => Promise<PromoResult>;
}

export function usePromoCode(): PromoCodeInput {
  const billing = useBillingService();
  const [text, setText] = useState('');
  const [isApplying, setIsApplying] = useState(false);
  const [lookup, setLookup] = useState<{ code: string; result: PromoResult }>();
  const code = text.trim();
  const currentResult = lookup?.code === code ? lookup.result : {};

  async function applyCode(): Promise<PromoResult> {
    if (!code || currentResult.promoCode) return currentResult;
    setIsApplying(true);
    const result = await billing.applyPromo(code).then(
      (promoCode) => ({ promoCode }),
      (error: unknown) => ({ error: getErrorMessage(error) }),
    );
    setLookup({ code, result });
    setIsApplying(false);
    return result;
  }

  return { ...currentResult, text, setText, isApplying, applyCode };
}
