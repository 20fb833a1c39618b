import type { Ref } from 'react';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import type { TextVariant } from '../../theme';
import { typography, useTheme } from '../../theme';
import { getMaxFontScale } from '../Text';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the theme's type and colors. Forms use TextField. */
export function TextInput({ variant = 'body', style, ...inputProps }: TextInputProps) {
  const { colors, isDark } = useTheme();
  // `lineHeight` is omitted because it pushes single-line text off center on iOS.
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, letterSpacing, color: colors.textPrimary },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
