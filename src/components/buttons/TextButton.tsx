import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { sizes, spacing } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from './Touchable';

/** A labeled command that a component renders as one of its own buttons. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface TextButtonProps extends Action {
  color?: ColorName;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  icon,
  color,
  size = 'small',
  accessibilityLabel,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel ?? label}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant={size === 'large' ? 'bodyStrong' : 'captionStrong'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
});
