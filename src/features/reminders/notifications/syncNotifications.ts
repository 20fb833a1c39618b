import { buildNudgeNotification, reconcileReminders } from './localNotifications';
import { nudgeAnnounced, selectAnnouncedNudgeIds } from './notificationsSlice';
import { api, type GetNotificationsApiResponse, selectAccountId } from '../../../api';
import type { AppThunk } from '../../../store/hooks';

// The generated query would share a request that started before the latest change.
const { fetchNotifications } = api.injectEndpoints({
  endpoints: (build) => ({
    fetchNotifications: build.mutation<GetNotificationsApiResponse, void>({
      query: () => ({ url: '/notifications' }),
    }),
  }),
}).endpoints;

/** Schedules the upcoming reminders, and raises one notification for each new nudge. */
export function syncNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const accountId = selectAccountId(getState());
    const isSignedOut = () => selectAccountId(getState()) !== accountId;
    if ((await push.getPermissionStatus()) !== 'granted' || isSignedOut()) return;

    const { occurrences, nudges } = await dispatch(
      fetchNotifications.initiate(undefined, { track: false }),
    ).unwrap();
    await reconcileReminders(push, occurrences, isSignedOut);

    for (const nudge of nudges) {
      if (isSignedOut() || selectAnnouncedNudgeIds(getState()).includes(nudge.id)) continue;
      await push.schedule(buildNudgeNotification(nudge));
      dispatch(nudgeAnnounced(nudge.id));
    }
  };
}
