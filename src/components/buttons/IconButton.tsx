import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { createThemedStyles, radius, sizes } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

const MEDIUM_DIAMETER = 40;
const TARGET_OVERHANG = (sizes.touchTarget - MEDIUM_DIAMETER) / 2;

interface IconButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
  icon: IconName;
  accessibilityLabel: string;
  variant?: 'secondary' | 'primary' | 'plain';
  size?: 'medium' | 'large';
  color?: ColorName;
}

export function IconButton({
  icon,
  variant = 'secondary',
  size = 'medium',
  color,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const defaultColor = variant === 'primary' ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable {...touchableProps} style={[styles.target, size === 'medium' && styles.medium]}>
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <Icon name={icon} size={size === 'medium' ? 20 : 22} color={color ?? defaultColor} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  medium: { padding: TARGET_OVERHANG, margin: -TARGET_OVERHANG },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceInset },
}));
