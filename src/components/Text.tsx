import type { TextProps as NativeTextProps } from 'react-native';
import { Text as NativeText, StyleSheet } from 'react-native';

import type { ColorName, TextVariant } from '../theme';
import { typography, useTheme } from '../theme';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
  isTabular?: boolean;
  decoration?: 'underline' | 'line-through';
}

/** Large type grows less than body text, as it does in the system's own text styles. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize > typography.heading.fontSize ? 1.3 : 2;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  fill,
  isTabular,
  decoration,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, textDecorationLine: decoration },
        fill ? styles.fill : styles.shrink,
        isTabular && styles.tabular,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
