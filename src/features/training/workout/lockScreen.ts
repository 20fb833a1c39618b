import { t } from '../../../i18n';
import type { LiveActivityState } from '../../../services/liveActivity';
import type { AppThunk } from '../../../store/hooks';
import { describeNextSet } from '../format';
import { selectWorkoutInProgress } from '../trainingSlice';
import type { Workout } from '../types';
import { countSets } from './workoutStatus';

export const WORKOUT_PATH = 'workout';
const WORKOUT_URL = `chalkline://${WORKOUT_PATH}`;
const REST_NOTIFICATION_ID = 'rest-timer';

function buildLiveActivityState(workout: Workout): LiveActivityState {
  const { title, startedAtMs, rest } = workout;
  const { completedCount, totalCount } = countSets(workout);
  return {
    ...describeNextSet(workout),
    workoutTitle: title,
    startedAtMs,
    progress: completedCount / Math.max(1, totalCount),
    rest: rest && { startedAtMs: rest.startedAtMs, endsAtMs: rest.endsAtMs },
    url: WORKOUT_URL,
  };
}

export function updateLiveActivity(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { liveActivity }) => {
    const workout = selectWorkoutInProgress(getState());
    return workout ? liveActivity.show(buildLiveActivityState(workout)) : liveActivity.end();
  };
}

/** Keeps one notification scheduled for the deadline of the current rest. */
export function updateRestNotification(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { push }) => {
    const isAllowed = (await push.getPermissionStatus()) === 'granted';
    const workout = selectWorkoutInProgress(getState());
    if (!workout?.rest || !isAllowed) return push.cancel(REST_NOTIFICATION_ID);

    const { exerciseName, detail } = describeNextSet(workout);
    return push.schedule({
      id: REST_NOTIFICATION_ID,
      channel: 'restTimer',
      title: t('training.rest.over'),
      body: `${exerciseName} · ${detail}`,
      fireAtMs: workout.rest.endsAtMs,
      url: WORKOUT_URL,
    });
  };
}

/** Asks once a workout, after its first set, when the reason for notifications is plain. */
export function requestRestNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { permissions }) => {
    const workout = selectWorkoutInProgress(getState());
    if (!workout || countSets(workout).completedCount !== 1) return;
    await permissions.request('notifications');
    // Android's live activity is a notification too.
    await Promise.all([dispatch(updateRestNotification()), dispatch(updateLiveActivity())]);
  };
}
