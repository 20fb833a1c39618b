import type { Ref } from 'react';
import { useLayoutEffect, useState } from 'react';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import type { TextVariant } from '../../theme';
import { typography, useTheme } from '../../theme';
import { getMaxFontScale } from '../Text';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/**
 * Returns the typed text as `value` for one commit. Inside a Portal the new `value` arrives a commit
 * late, and React Native would write the old one back to the input, which moves the caret.
 */
function useImmediateValue({ value, onChangeText }: TextInputProps): TextInputProps {
  const [typedText, setTypedText] = useState<string>();
  // The reset has to share a render with the Portal's own layout effect.
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  return {
    value: typedText ?? value,
    onChangeText(text) {
      if (value !== undefined) setTypedText(text);
      onChangeText?.(text);
    },
  };
}

/** An unframed input in the theme's type and colors. Forms use TextField. */
export function TextInput({ variant = 'body', style, ...inputProps }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const valueProps = useImmediateValue(inputProps);
  // `lineHeight` is omitted because it pushes single-line text off center on iOS.
  const { fontFamily, fontSize, letterSpacing } = typography[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...inputProps}
      {...valueProps}
      style={[
        styles.input,
        { fontFamily, fontSize, letterSpacing, color: colors.textPrimary },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
