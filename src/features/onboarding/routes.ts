import { OnboardingScreen } from './OnboardingScreen';
import type { ScreenList } from '../../navigation/types';

export type OnboardingRoutes = { Onboarding: undefined };

export const onboardingScreens = {
  Onboarding: { component: OnboardingScreen },
} satisfies ScreenList<OnboardingRoutes>;
