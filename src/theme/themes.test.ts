import type { ColorName } from './palettes';
import { THEMES } from './themes';

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceInset'];
const TEXT_COLORS: ColorName[] = [
  'textPrimary',
  'textSecondary',
  'brandText',
  'success',
  'warning',
  'danger',
];
const COLOR_PAIRS: (readonly [text: ColorName, surface: ColorName])[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ['onPrimary', 'primary'],
  ['onMessageBubble', 'messageBubble'],
  ['brandText', 'brandSubtle'],
  ['success', 'successSubtle'],
  ['warning', 'warningSubtle'],
  ['danger', 'dangerSubtle'],
  ['textSecondary', 'warningSubtle'],
  ['textSecondary', 'dangerSubtle'],
];

/** Returns the WCAG 2 relative luminance of a `#rrggbb` color. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))('%s theme', (_name, theme) => {
  test.each(['colors', 'summaryColors'] as const)(
    'text in %s has 4.5:1 contrast',
    (paletteName) => {
      const palette = theme[paletteName];

      const failingPairs = COLOR_PAIRS.filter(
        ([text, surface]) => getContrastRatio(palette[text], palette[surface]) < 4.5,
      );

      expect(failingPairs).toEqual([]);
    },
  );
});
