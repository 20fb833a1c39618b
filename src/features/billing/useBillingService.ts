import type { BillingService } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';

export function useBillingService(): BillingService {
  const dispatch = useAppDispatch();
  return useServices().createBillingService(dispatch);
}
