import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { appForegrounded, sessionStarted } from '../../api';
import { startSyncWorker } from '../../entries';
import { startTargetListeners } from './progression/targetListeners';
import { workoutSessionChanged } from './sessions/sessionsReducer';
import {
  isSessionInvalidation,
  pushSessions,
  startRequestedWorkout,
  toWorkoutSession,
} from './sessions/sessionSync';
import { selectWorkout, selectWorkoutInProgress } from './trainingSlice';
import {
  requestRestNotifications,
  updateLiveActivity,
  updateRestNotification,
} from './workout/lockScreen';
import { saveChangedSets } from './workout/saveChangedSets';
import { clockAdvanced, setCompleted } from './workout/workoutEvents';
import { getNextDeadlineMs } from './workout/workoutStatus';
import type { AppStartListening, RootState } from '../../store/hooks';

function hasWorkoutChanged(
  _action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return selectWorkout(state) !== selectWorkout(previousState);
}

/** Timers stop while the app is suspended, and iOS starts a live activity only in the foreground. */
function needsRefresh(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return (
    isAnyOf(sessionStarted, appForegrounded)(action) ||
    hasWorkoutChanged(action, state, previousState)
  );
}

function startDeadlineTimer(startListening: AppStartListening): void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  startListening({
    predicate: needsRefresh,
    effect(_action, { dispatch, extra, getState }) {
      clearTimeout(timeoutId);
      const workout = selectWorkoutInProgress(getState());
      if (!workout) return;
      const deadlineMs = getNextDeadlineMs(workout);
      const advanceClock = () =>
        void dispatch(clockAdvanced(undefined, Math.max(deadlineMs, Date.now())));
      if (deadlineMs <= Date.now()) return advanceClock();
      timeoutId = setTimeout(() => {
        if (workout.rest) extra.haptics.play('timerEnded');
        advanceClock();
      }, deadlineMs - Date.now());
    },
  });
}

export function startTrainingListeners(startListening: AppStartListening): void {
  startListening({
    predicate: hasWorkoutChanged,
    effect(action, { dispatch, getOriginalState, getState }) {
      const workout = selectWorkout(getState());
      if (!workout || sessionStarted.match(action)) return;
      dispatch(saveChangedSets(workout, selectWorkout(getOriginalState())));
      dispatch(workoutSessionChanged(toWorkoutSession(workout)));
    },
  });

  startDeadlineTimer(startListening);
  startTargetListeners(startListening);

  startListening({
    predicate: needsRefresh,
    async effect(_action, { dispatch }) {
      await Promise.all([dispatch(updateLiveActivity()), dispatch(updateRestNotification())]);
    },
  });

  startListening({
    actionCreator: setCompleted,
    async effect(_action, { dispatch, extra }) {
      extra.haptics.play('setCompleted');
      await dispatch(requestRestNotifications());
    },
  });

  startSyncWorker(startListening, { isTrigger: workoutSessionChanged.match, run: pushSessions });
  startSyncWorker(startListening, { isTrigger: isSessionInvalidation, run: startRequestedWorkout });
}
