export { createThemedStyles } from './createThemedStyles';
export type { ColorName, Palette } from './palettes';
export { SummaryThemeProvider, ThemeProvider, useTheme } from './ThemeProvider';
export { LOGO_COLORS, THEME_NAMES, THEMES, type ThemeName } from './themes';
export { durationsMs, radius, sizes, spacing, type SpacingName } from './tokens';
export { FONT_ASSETS, typography, type TextVariant } from './typography';
