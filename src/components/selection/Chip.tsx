import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import type { Action } from '../buttons/TextButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { Text } from '../Text';

const CHIP_HEIGHT = 36;
const CHIP_GAP = 7;
const TARGET_OVERHANG = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps extends Action {
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  isSelected,
  accessibilityLabel,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel ?? label}
      aria-selected={isSelected}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** `scroll` expects a parent with the page margin, and scrolls out to the screen's edges. */
  variant?: 'scroll' | 'wrap' | 'center';
}

export function ChipRow({ variant = 'scroll', children }: ChipRowProps) {
  const styles = useStyles();
  if (variant !== 'scroll') {
    return <View style={[styles.wrap, variant === 'center' && styles.center]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: 260, paddingVertical: TARGET_OVERHANG },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    borderRadius: radius.full,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CHIP_GAP,
    marginVertical: -TARGET_OVERHANG,
  },
  center: { justifyContent: 'center' },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.page,
    marginVertical: -TARGET_OVERHANG,
  },
  scrollContent: { gap: CHIP_GAP, paddingHorizontal: spacing.page },
}));
