import type { Palette } from './palettes';
import { DARK_PALETTE, FOREST_PALETTE, LIGHT_PALETTE, OCEAN_PALETTE } from './palettes';

export const THEME_NAMES = ['system', 'light', 'dark', 'ocean', 'forest'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** The palette that replaces `colors` inside a SummaryCard. */
  summaryColors: Palette;
}

function buildSummaryPalette(surface: string, overrides: Partial<Palette> = {}): Palette {
  return {
    ...DARK_PALETTE,
    background: surface,
    surface,
    surfaceInset: '#2a2a2e',
    outline: '#2a2a2e',
    brand: '#f7562b',
    brandText: '#ff8562',
    ...overrides,
  };
}

export const THEMES: Record<Exclude<ThemeName, 'system'>, Theme> = {
  light: { isDark: false, colors: LIGHT_PALETTE, summaryColors: buildSummaryPalette('#111113') },
  dark: { isDark: true, colors: DARK_PALETTE, summaryColors: buildSummaryPalette('#18181b') },
  ocean: {
    isDark: true,
    colors: OCEAN_PALETTE,
    summaryColors: {
      ...OCEAN_PALETTE,
      background: '#14263a',
      surface: '#14263a',
      surfaceInset: '#21354d',
    },
  },
  forest: {
    isDark: false,
    colors: FOREST_PALETTE,
    summaryColors: buildSummaryPalette('#10231a', {
      surfaceInset: '#20362b',
      outline: '#20362b',
      brand: '#5fd699',
      brandText: '#5fd699',
      brandSubtle: '#1b3b2b',
      successSubtle: '#1b3b2b',
      warningSubtle: '#2e361b',
    }),
  },
};

export const LOGO_COLORS = { background: '#111113', line: '#ffffff', dot: '#f7562b' };
