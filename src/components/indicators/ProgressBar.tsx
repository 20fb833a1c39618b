import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getProgressAccessibilityProps, useAnimatedProgress } from './useAnimatedProgress';
import type { ColorName } from '../../theme';
import { createThemedStyles, radius, useTheme } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1; larger values fill the bar. */
  progress: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({ progress, accessibilityLabel, color = 'brand' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View {...getProgressAccessibilityProps(accessibilityLabel, progress)} style={styles.track}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceInset,
  },
  bar: { height: '100%', borderRadius: radius.full },
}));
