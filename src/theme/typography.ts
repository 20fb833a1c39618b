import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

// Android does not select a custom font's file by `fontWeight`, so each weight is its own family.
const FONT_FAMILIES = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} satisfies Record<number, keyof typeof FONT_ASSETS>;

function buildTextStyle(
  weight: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
  trackingEm = 0,
) {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight,
    letterSpacing: fontSize * trackingEm,
  };
}

export const typography = {
  timer: { ...buildTextStyle(800, 76, 84, -0.035), fontVariant: ['tabular-nums'] },
  metricDisplay: buildTextStyle(800, 52, 58, -0.035),
  display: buildTextStyle(800, 38, 42, -0.035),
  title: buildTextStyle(800, 28, 32, -0.035),
  metricValue: buildTextStyle(800, 22, 26, -0.03),
  heading: buildTextStyle(800, 20, 26, -0.025),
  subheading: buildTextStyle(700, 16, 22, -0.005),
  body: buildTextStyle(400, 15, 21),
  bodyMedium: buildTextStyle(500, 15, 21),
  bodyStrong: buildTextStyle(700, 15, 21, -0.01),
  tab: buildTextStyle(600, 15, 21),
  label: buildTextStyle(700, 14, 20, -0.005),
  caption: buildTextStyle(400, 13, 18),
  captionStrong: buildTextStyle(600, 13, 18),
  unit: buildTextStyle(500, 12, 16),
  badge: buildTextStyle(700, 12, 16),
  footnote: buildTextStyle(500, 11, 14),
  overline: { ...buildTextStyle(700, 11, 14, 0.1), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
