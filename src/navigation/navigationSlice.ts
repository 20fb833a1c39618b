import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface NavigationRequest {
  name: string;
  params?: object;
}

/** Holds a link's or listener's destination until the signed-in screens can open it. */
export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: { request: null as NavigationRequest | null },
  reducers: {
    navigationRequested: (_state, { payload }: PayloadAction<NavigationRequest>) => ({
      request: payload,
    }),
    navigationHandled: () => ({ request: null }),
  },
  selectors: { selectNavigationRequest: (state) => state.request },
});

export const { navigationHandled, navigationRequested } = navigationSlice.actions;
export const { selectNavigationRequest } = navigationSlice.selectors;
