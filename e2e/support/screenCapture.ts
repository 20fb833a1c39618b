import type { Page } from '@playwright/test';
import { z } from 'zod';

import type { ThemeName } from '../../src/theme';

const PHONE_HEIGHTS = { '320': 693, '390': 844, '430': 932 };
const COLOR_SCHEMES = { light: 'light', dark: 'dark', ocean: 'dark', forest: 'light' } as const;
// Reanimated's animations run in JavaScript, where Playwright cannot observe their end.
const ANIMATION_DURATION_MS = 700;
const LAYOUT_DURATION_MS = 300;

const variantSchema = z.tuple([
  z.enum(['light', 'dark', 'ocean', 'forest']),
  z.enum(['320', '390', '430']).optional(),
]);

/** `SCREENSHOT_VARIANTS` lists themes, each with an optional width: `light,ocean-320,forest-430`. */
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? 'light,dark').split(',').map((suffix) => {
  const [theme, width] = variantSchema.parse(suffix.split('-'));
  return {
    suffix,
    theme,
    viewport: width && { width: Number(width), height: PHONE_HEIGHTS[width] },
  };
});

/** Resolves to undefined on a page with no profile, which follows the system's color scheme. */
function swapTheme(page: Page, theme: ThemeName): Promise<ThemeName | undefined> {
  return page.evaluate((name) => window.swapTheme?.(name), theme);
}

/** Writes `screenshots/<name>.<variant>.png` for each variant, then restores the page. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  const initialViewport = page.viewportSize()!;
  await page.waitForTimeout(ANIMATION_DURATION_MS);

  for (const { suffix, theme, viewport = initialViewport } of VARIANTS) {
    const colorScheme = COLOR_SCHEMES[theme];
    await page.setViewportSize(viewport);
    const previousTheme = theme === colorScheme ? undefined : await swapTheme(page, theme);
    if (!previousTheme) await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
    if (previousTheme) await swapTheme(page, previousTheme);
  }

  await page.setViewportSize(initialViewport);
}
