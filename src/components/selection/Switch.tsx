import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, radius, sizes } from '../../theme';
import { Touchable } from '../buttons/Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_DIAMETER = 25;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - TRACK_PADDING * 2;

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

export function Switch({ value, onChange, ...touchableProps }: SwitchProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) },
    ],
  }));
  return (
    <Touchable
      {...touchableProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checked]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  checked: { backgroundColor: colors.brand },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radius.full,
    backgroundColor: colors.onBrand,
  },
}));
