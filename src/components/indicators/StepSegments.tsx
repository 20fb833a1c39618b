import { View } from 'react-native';

import { getProgressAccessibilityProps } from './useAnimatedProgress';
import { createThemedStyles, radius } from '../../theme';
import { Row } from '../layout/Flex';

interface StepSegmentsProps {
  stepCount: number;
  filledCount: number;
  accessibilityLabel: string;
}

export function StepSegments({ stepCount, filledCount, accessibilityLabel }: StepSegmentsProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" {...getProgressAccessibilityProps(accessibilityLabel, filledCount / stepCount)}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.outline },
  filled: { backgroundColor: colors.primary },
}));
