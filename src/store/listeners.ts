import type { AppStartListening } from './hooks';
import { startQueryPersistence } from './queryPersistence';
import { startSessionListeners } from '../api';
import { startEntryListeners } from '../entries';
import { startLogbookListeners } from '../features/logbook';

export function startListeners(startListening: AppStartListening): void {
  startSessionListeners(startListening);
  startQueryPersistence(startListening);
  startEntryListeners(startListening);
  startLogbookListeners(startListening);
}
