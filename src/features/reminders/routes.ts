import { ReminderEditorScreen } from './editor/ReminderEditorScreen';
import { RemindersScreen } from './list/RemindersScreen';
import type { Reminder } from '../../api';
import type { ScreenList } from '../../navigation/types';

export type ReminderRoutes = {
  Reminders: undefined;
  ReminderEditor: { reminder: Reminder } | undefined;
};

export const reminderScreens = {
  Reminders: { component: RemindersScreen, path: 'reminders' },
  ReminderEditor: { component: ReminderEditorScreen },
} satisfies ScreenList<ReminderRoutes>;
