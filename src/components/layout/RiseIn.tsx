import type { ViewProps } from 'react-native';
import Animated, { FadeInDown, ReduceMotion } from 'react-native-reanimated';

import { durationsMs } from '../../theme';

const STAGGER_MS = 40;
const MAX_STAGGER_INDEX = 5;

interface RiseInProps extends ViewProps {
  /** The position among siblings that appear together; each starts after the previous one. */
  index?: number;
}

export function RiseIn({ index = 0, ...viewProps }: RiseInProps) {
  const animation = FadeInDown.duration(durationsMs.medium)
    .delay(Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS)
    .reduceMotion(ReduceMotion.System);
  return <Animated.View entering={animation} {...viewProps} />;
}
