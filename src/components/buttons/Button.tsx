import { ActivityIndicator } from 'react-native';

import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { useIsVeryNarrowWindow } from '../layout/windowSize';
import { Text } from '../Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'onPrimary', secondary: 'textPrimary', danger: 'danger' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  fill,
  isLoading = false,
  isDisabled,
  accessibilityLabel,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  const hasRoomForIcon = !useIsVeryNarrowWindow() || !fill;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], fill && styles.fill]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && hasRoomForIcon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant={size === 'large' ? 'subheading' : 'label'} color={color} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.button, borderRadius: radius.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radius.field },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  danger: { backgroundColor: colors.dangerSubtle },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
}));
