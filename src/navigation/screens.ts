import type { ScreenRegistry } from './types';
import { type AuthRoutes, authScreens } from '../features/auth';
import { type ChatRoutes, chatScreens } from '../features/chat';
import { type LogbookRoutes, logbookScreens } from '../features/logbook';
import { type OnboardingRoutes, onboardingScreens } from '../features/onboarding';
import { type ProgressRoutes, progressScreens } from '../features/progress';
import { type TrainingRoutes, trainingScreens } from '../features/training';

export type StackRoutes = AuthRoutes &
  ChatRoutes &
  LogbookRoutes &
  OnboardingRoutes &
  ProgressRoutes &
  TrainingRoutes & {
    AddMeal: undefined;
    BarcodeScanner: { mode: 'typed' } | undefined;
    Import: undefined;
    Reminders: undefined;
    Settings: undefined;
    Upgrade: { reason: string };
  };

export const SIGNED_OUT_SCREENS: ScreenRegistry = authScreens;

export const ONBOARDING_SCREENS: ScreenRegistry = onboardingScreens;

export const SIGNED_IN_SCREENS: ScreenRegistry = {
  ...chatScreens,
  ...logbookScreens,
  ...progressScreens,
  ...trainingScreens,
};
