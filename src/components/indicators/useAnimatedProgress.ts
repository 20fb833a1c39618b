import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../../theme';

/** Animates from 0 to `progress`, clamped to 0..1. Reduce Motion makes the change immediate. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: durationsMs.long, easing: Easing.out(Easing.cubic) };
    animatedProgress.set(withTiming(clamp(progress, 0, 1), timing));
  }, [animatedProgress, progress]);
  return animatedProgress;
}

export function getProgressAccessibilityProps(label: string, progress: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clamp(progress, 0, 1) * 100),
  };
}
