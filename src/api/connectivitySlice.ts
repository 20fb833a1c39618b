import { createSlice } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    networkConnected: (state) => ({ ...state, isOnline: true }),
    networkDisconnected: (state) => ({ ...state, isOnline: false }),
    appForegrounded: (state) => ({ ...state, isForeground: true }),
    appBackgrounded: (state) => ({ ...state, isForeground: false }),
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { appBackgrounded, appForegrounded, networkConnected, networkDisconnected } =
  connectivitySlice.actions;
export const { selectIsForeground, selectIsOnline } = connectivitySlice.selectors;
