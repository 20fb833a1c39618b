import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable element: a button role, with pressed and disabled states. */
export function Touchable({
  onPress,
  isDisabled,
  accessibilityLabel,
  style,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      {...pressableProps}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
