import type { AppStartListening } from './hooks';
import { startQueryPersistence } from './queryPersistence';
import { startSessionListeners } from '../api';
import { startEntryListeners } from '../entries';
import { startLogbookListeners } from '../features/logbook';
import { startProgressListeners } from '../features/progress';

export function startListeners(startListening: AppStartListening): void {
  startSessionListeners(startListening);
  startQueryPersistence(startListening);
  startEntryListeners(startListening);
  startLogbookListeners(startListening);
  startProgressListeners(startListening);
}
