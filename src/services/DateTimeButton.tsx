import { View } from 'react-native';

import { Text, Touchable } from '../components';
import { formatPastDate, formatTime, toLocalDate } from '../lib';
import { createThemedStyles, radius, sizes, spacing } from '../theme';

interface DateTimeButtonProps {
  mode: 'date' | 'time';
  value: Date;
  label: string;
  onPress: () => void;
}

/** Shows `value` where the picker has no inline form of its own. */
export function DateTimeButton({ mode, value, label, onPress }: DateTimeButtonProps) {
  const styles = useStyles();
  const text = mode === 'date' ? formatPastDate(toLocalDate(value)) : formatTime(value);
  return (
    <Touchable accessibilityLabel={`${label}, ${text}`} onPress={onPress} style={styles.target}>
      <View style={styles.value}>
        <Text variant="label" isTabular>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  value: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceInset,
  },
}));
