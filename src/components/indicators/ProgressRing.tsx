import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { getProgressAccessibilityProps, useAnimatedProgress } from './useAnimatedProgress';
import { useTheme } from '../../theme';

const DEFAULT_SIZE = 104;
const MAX_WINDOW_FRACTION = 1 / 3;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1; larger values close the ring. */
  progress: number;
  accessibilityLabel: string;
  /** By default, the ring grows with the text inside it. */
  size?: number;
  strokeWidth?: number;
}

export function ProgressRing({
  progress,
  accessibilityLabel,
  size: fixedSize,
  strokeWidth = 9,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const { fontScale, width } = useWindowDimensions();
  const size =
    fixedSize ?? clamp(DEFAULT_SIZE * fontScale, DEFAULT_SIZE, width * MAX_WINDOW_FRACTION);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      {...getProgressAccessibilityProps(accessibilityLabel, progress)}
      style={[styles.container, { width: size, height: size, padding: strokeWidth }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceInset} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.brand}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
