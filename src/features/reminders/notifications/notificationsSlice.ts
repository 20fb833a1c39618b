import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The server lists a nudge for 24 hours and sends one a day, so older IDs cannot recur. */
const RETAINED_ID_COUNT = 5;

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { announcedNudgeIds: [] as string[] },
  reducers: {
    nudgeAnnounced(state, { payload }: PayloadAction<string>) {
      state.announcedNudgeIds = [payload, ...state.announcedNudgeIds].slice(0, RETAINED_ID_COUNT);
    },
  },
  selectors: { selectAnnouncedNudgeIds: (state) => state.announcedNudgeIds },
});

export const { nudgeAnnounced } = notificationsSlice.actions;
export const { selectAnnouncedNudgeIds } = notificationsSlice.selectors;
