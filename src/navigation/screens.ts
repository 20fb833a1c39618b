import type { ScreenRegistry } from './types';
import { type AuthRoutes, authScreens } from '../features/auth';
import { type ChatRoutes, chatScreens } from '../features/chat';
import { type FoodRoutes, foodScreens } from '../features/foods';
import { type LogbookRoutes, logbookScreens } from '../features/logbook';
import { type OnboardingRoutes, onboardingScreens } from '../features/onboarding';
import { type ProgressRoutes, progressScreens } from '../features/progress';
import { type TrainingRoutes, trainingScreens } from '../features/training';

export type StackRoutes = AuthRoutes &
  ChatRoutes &
  FoodRoutes &
  LogbookRoutes &
  OnboardingRoutes &
  ProgressRoutes &
  TrainingRoutes & {
    Import: undefined;
    Reminders: undefined;
    Settings: undefined;
    Upgrade: { reason: string };
  };

export const SIGNED_OUT_SCREENS: ScreenRegistry = authScreens;

export const ONBOARDING_SCREENS: ScreenRegistry = onboardingScreens;

export const SIGNED_IN_SCREENS: ScreenRegistry = {
  ...chatScreens,
  ...foodScreens,
  ...logbookScreens,
  ...progressScreens,
  ...trainingScreens,
};
