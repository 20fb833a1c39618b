import { api, sessionStarted } from '../../api';
import { syncCompleted } from '../../entries';
import type { AppStartListening } from '../../store/hooks';

export function startLogbookListeners(startListening: AppStartListening): void {
  // Fetching stores these responses, so the editors have them before their first offline use.
  startListening({
    actionCreator: sessionStarted,
    async effect(_action, { cancelActiveListeners, condition, dispatch }) {
      cancelActiveListeners();
      await condition(syncCompleted.match);
      dispatch(api.util.prefetch('listCustomMetrics', undefined));
      dispatch(api.util.prefetch('listExercises', undefined));
    },
  });
}
