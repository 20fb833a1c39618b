export { notificationsSlice } from './notifications/notificationsSlice';
export { startNotificationListeners } from './notifications/notificationListeners';
export { syncNotifications } from './notifications/syncNotifications';
export { ReminderReplyCard } from './ReminderReplyCard';
export { type ReminderRoutes, reminderScreens } from './routes';
export { NudgePermissionOffer } from './NudgePermissionOffer';
