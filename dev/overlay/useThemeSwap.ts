import { useEffect } from 'react';

import { api, useProfile } from '../../src/api';
import { useAppDispatch } from '../../src/store/hooks';
import type { ThemeName } from '../../src/theme';

declare global {
  interface Window {
    /** Applies `theme` without a request, and returns the previous theme. Needs a profile. */
    swapTheme?: (theme: ThemeName) => Promise<ThemeName>;
  }
}

/** Lets the screenshot scripts change the theme in any state, offline included. */
export function useThemeSwap(): void {
  const dispatch = useAppDispatch();
  const profile = useProfile();

  useEffect(() => {
    if (!profile) return;
    window.swapTheme = async (theme) => {
      await dispatch(api.util.upsertQueryData('getProfile', undefined, { ...profile, theme }));
      return profile.theme;
    };
    return () => {
      window.swapTheme = undefined;
    };
  }, [dispatch, profile]);
}
