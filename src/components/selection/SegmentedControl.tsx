import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { useFittingFontScale, useIsNarrowWindow } from '../layout/windowSize';
import { Text } from '../Text';
import type { SelectionProps } from './option';

const SEGMENT_INSET = 3;
/** How far four labels can grow on a small phone before they reach their segments' edges. */
const FONT_SCALE_HEADROOM = 1.15;

interface SegmentedControlProps<Value extends string> extends SelectionProps<Value> {
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const maxFontScale = useFittingFontScale();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isNarrow && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={maxFontScale * FONT_SCALE_HEADROOM}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.surfaceInset },
  equalWidth: { flexBasis: 0 },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.field - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.primary },
}));
