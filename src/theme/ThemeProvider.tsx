import type { PropsWithChildren } from 'react';
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import type { Theme, ThemeName } from './themes';
import { THEMES } from './themes';

const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({
  themeName,
  children,
}: PropsWithChildren<{ themeName: ThemeName }>) {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeName === 'system' ? systemThemeName : themeName];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Provides the summary palette as `colors`, so descendants need no dark-surface variant. */
export function SummaryThemeProvider({ children }: PropsWithChildren) {
  const { summaryColors } = useTheme();
  return (
    <ThemeContext value={{ isDark: true, colors: summaryColors, summaryColors }}>
      {children}
    </ThemeContext>
  );
}
