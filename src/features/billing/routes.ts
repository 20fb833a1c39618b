import { UpgradeScreen } from './UpgradeScreen';
import type { ScreenList } from '../../navigation/types';

export type BillingRoutes = {
  Upgrade: { reason: 'plans' | 'limit' | 'video' | 'voice' | 'analysis' };
};

export const billingScreens = {
  Upgrade: { component: UpgradeScreen, options: { animation: 'slide_from_bottom' } },
} satisfies ScreenList<BillingRoutes>;
