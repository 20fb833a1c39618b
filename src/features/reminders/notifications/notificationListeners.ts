import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { cancelAllNotifications } from './localNotifications';
import { syncNotifications } from './syncNotifications';
import { api, appLaunched, sessionEnded, sessionNotFound } from '../../../api';
import {
  messageSent,
  serverChangeReported,
  startSyncWorker,
  syncCompleted,
} from '../../../entries';
import type { AppStartListening } from '../../../store/hooks';

const permissionAnswered = createAction('notifications/permissionAnswered');

const { createReminder, deleteReminder, updateProfile, updateReminder } = api.endpoints;
const { createGoal, deleteGoal, updateGoal } = api.endpoints;

const isLocalChange = isAnyOf(
  messageSent,
  permissionAnswered,
  createReminder.matchFulfilled,
  updateReminder.matchFulfilled,
  deleteReminder.matchFulfilled,
  createGoal.matchFulfilled,
  updateGoal.matchFulfilled,
  deleteGoal.matchFulfilled,
  updateProfile.matchFulfilled,
);

function canChangeNotifications(action: UnknownAction): boolean {
  if (syncCompleted.match(action)) return action.payload.hasChanges;
  if (serverChangeReported.match(action)) {
    return action.payload === 'reminders' || action.payload === 'notifications';
  }
  return isLocalChange(action);
}

function isReminderCreation(action: UnknownAction): boolean {
  return messageSent.match(action)
    ? action.payload.response.reply.cards.some(({ type }) => type === 'reminder')
    : createReminder.matchFulfilled(action);
}

export function startNotificationListeners(startListening: AppStartListening): void {
  startSyncWorker(startListening, { isTrigger: canChangeNotifications, run: syncNotifications });

  startListening({
    actionCreator: appLaunched,
    effect(_action, { dispatch, extra }) {
      extra.permissions.subscribe(() => dispatch(permissionAnswered()));
    },
  });
  startListening({
    predicate: isReminderCreation,
    async effect(_action, { extra: { permissions } }) {
      const status = await permissions.getStatus('notifications');
      if (status === 'undetermined') await permissions.request('notifications');
    },
  });
  startListening({
    matcher: isAnyOf(sessionEnded, sessionNotFound),
    effect: (_action, { extra }) => cancelAllNotifications(extra.push),
  });
}
