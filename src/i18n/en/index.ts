import { auth } from './auth';
import { billing } from './billing';
import { charts } from './charts';
import { chat } from './chat';
import { common } from './common';
import { device } from './device';
import { errors } from './errors';
import { foods } from './foods';
import { importExport } from './importExport';
import { legal } from './legal';
import { logbook } from './logbook';
import { navigation } from './navigation';
import { onboarding } from './onboarding';
import { progress } from './progress';
import { reminders } from './reminders';
import { settings } from './settings';
import { training } from './training';
import { widgets } from './widgets';

export const en = {
  auth,
  billing,
  charts,
  chat,
  common,
  device,
  errors,
  foods,
  importExport,
  legal,
  logbook,
  navigation,
  onboarding,
  progress,
  reminders,
  settings,
  training,
  widgets,
};
