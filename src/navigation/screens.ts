import type { ScreenRegistry } from './types';
import { type AuthRoutes, authScreens } from '../features/auth';
import { type BillingRoutes, billingScreens } from '../features/billing';
import { type ChatRoutes, chatScreens } from '../features/chat';
import { type FoodRoutes, foodScreens } from '../features/foods';
import { type ImportExportRoutes, importExportScreens } from '../features/importExport';
import { type LegalRoutes, legalScreens, signInLegalScreens } from '../features/legal';
import { type LogbookRoutes, logbookScreens } from '../features/logbook';
import { type OnboardingRoutes, onboardingScreens } from '../features/onboarding';
import { type ProgressRoutes, progressScreens } from '../features/progress';
import { type ReminderRoutes, reminderScreens } from '../features/reminders';
import { type SettingsRoutes, settingsScreens } from '../features/settings';
import { type TrainingRoutes, trainingScreens } from '../features/training';

export type StackRoutes = AuthRoutes &
  BillingRoutes &
  ChatRoutes &
  FoodRoutes &
  ImportExportRoutes &
  LegalRoutes &
  LogbookRoutes &
  OnboardingRoutes &
  ProgressRoutes &
  ReminderRoutes &
  SettingsRoutes &
  TrainingRoutes;

export const SIGNED_OUT_SCREENS: ScreenRegistry = { ...authScreens, ...signInLegalScreens };

export const ONBOARDING_SCREENS: ScreenRegistry = onboardingScreens;

export const SIGNED_IN_SCREENS: ScreenRegistry = {
  ...billingScreens,
  ...chatScreens,
  ...foodScreens,
  ...importExportScreens,
  ...legalScreens,
  ...logbookScreens,
  ...progressScreens,
  ...reminderScreens,
  ...settingsScreens,
  ...trainingScreens,
};
