import { startBackgroundSync } from './backgroundSync';
import type { AppStartListening } from './hooks';
import { startOfflinePrefetch } from './offlinePrefetch';
import { startQueryPersistence } from './queryPersistence';
import { startSessionListeners } from '../api';
import { startEntryListeners, startLiveUpdates } from '../entries';
import { startChatListeners } from '../features/chat';
import { startFoodListeners } from '../features/foods';
import { startExportListeners } from '../features/importExport';
import { startHomeScreenListeners, startProgressListeners } from '../features/progress';
import { startNotificationListeners } from '../features/reminders';
import { startTrainingListeners } from '../features/training';

export function startListeners(startListening: AppStartListening): void {
  startSessionListeners(startListening);
  startQueryPersistence(startListening);
  startEntryListeners(startListening);
  startLiveUpdates(startListening);
  startBackgroundSync(startListening);
  startOfflinePrefetch(startListening);
  startChatListeners(startListening);
  startExportListeners(startListening);
  startFoodListeners(startListening);
  startHomeScreenListeners(startListening);
  startNotificationListeners(startListening);
  startProgressListeners(startListening);
  startTrainingListeners(startListening);
}
