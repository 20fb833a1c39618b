import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { useDeepLinks } from './deepLinks';
import { RootNavigator } from './RootNavigator';
import { OverlayProvider } from '../components';
import { useTheme } from '../theme';

/** The navigation container and every screen. `children` are drawn above the screens. */
export function AppNavigation({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  useDeepLinks();

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider>
        <RootNavigator />
        {children}
      </OverlayProvider>
    </NavigationContainer>
  );
}
