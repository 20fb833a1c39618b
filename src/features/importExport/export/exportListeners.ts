import { sessionEnded } from '../../../api';
import type { AppStartListening } from '../../../store/hooks';

export function startExportListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.fileSharing.deleteDownloads(),
  });
}
