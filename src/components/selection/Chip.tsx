import { use, useEffect, useState } from 'react';
import type { LayoutRectangle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import type { Action } from '../buttons/TextButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { Text } from '../Text';
import { CHIP_HEIGHT, CHIP_TARGET_OVERHANG, ScrollToChipContext } from './ChipRow';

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
  const scrollToChip = use(ScrollToChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isSelected && layout) scrollToChip?.(layout);
  }, [isSelected, layout, scrollToChip]);

  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel ?? label}
      aria-selected={isSelected}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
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

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: 260, paddingVertical: CHIP_TARGET_OVERHANG },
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
}));
