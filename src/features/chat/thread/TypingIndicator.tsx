import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from '../../../components';
import { t } from '../../../i18n';
import { createThemedStyles, durationsMs, radius, spacing } from '../../../theme';

const DOT_INDEXES = [0, 1, 2];
const DIMMED_OPACITY = 0.35;

function Dot({ index }: { index: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(DIMMED_OPACITY);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: durationsMs.long }), -1, true);
    opacity.set(withDelay(index * durationsMs.short, pulse));
  }, [index, opacity]);

  return <Animated.View style={[styles.dot, opacityStyle]} />;
}

export function TypingIndicator() {
  const styles = useStyles();
  return (
    <Row
      gap="xs"
      accessible
      role="status"
      aria-label={t('chat.thread.typing')}
      style={styles.bubble}
    >
      {DOT_INDEXES.map((index) => (
        <Dot key={index} index={index} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    padding: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceInset,
  },
  dot: { width: 7, height: 7, borderRadius: radius.full, backgroundColor: colors.textSecondary },
}));
