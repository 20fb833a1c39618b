import { StyleSheet } from 'react-native';

import type { Palette } from './palettes';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Returns a hook that gives the current theme's styles. `buildStyles` runs once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByPalette.get(theme.colors) ?? StyleSheet.create(buildStyles(theme));
    stylesByPalette.set(theme.colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
