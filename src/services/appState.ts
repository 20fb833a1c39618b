import { AppState } from 'react-native';

export interface AppStateService {
  /** Calls `listener` when the app enters the foreground or background. Returns an unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const appState: AppStateService = {
  subscribe(listener) {
    // A background task launches the app with no change of state.
    if (AppState.currentState === 'background') listener(false);

    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` for system dialogs, during which the app is still on screen.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
