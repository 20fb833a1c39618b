import type { AppStartListening } from './hooks';
import { startQueryPersistence } from './queryPersistence';
import { startSessionListeners } from '../api';
import { startEntryListeners } from '../entries';
import { startChatListeners } from '../features/chat';
import { startFoodListeners } from '../features/foods';
import { startLogbookListeners } from '../features/logbook';
import { startHomeScreenListeners, startProgressListeners } from '../features/progress';
import { startTrainingListeners } from '../features/training';

export function startListeners(startListening: AppStartListening): void {
  startSessionListeners(startListening);
  startQueryPersistence(startListening);
  startEntryListeners(startListening);
  startChatListeners(startListening);
  startFoodListeners(startListening);
  startHomeScreenListeners(startListening);
  startLogbookListeners(startListening);
  startProgressListeners(startListening);
  startTrainingListeners(startListening);
}
