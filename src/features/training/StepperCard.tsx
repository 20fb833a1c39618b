import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Stepper, Text, useIsNarrowWindow } from '../../components';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

interface StepperCardProps extends ComponentProps<typeof Stepper> {
  /** Takes more of its row, for a value with decimals. */
  isWide?: boolean;
}

/** On a narrow window, each card takes a whole row, with its label beside the stepper. */
export function StepperCard({ isWide, ...stepperProps }: StepperCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.card, isWide && styles.wide, isNarrow && styles.row]}>
      <Text
        aria-hidden
        variant="overline"
        color="textSecondary"
        align={isNarrow ? 'left' : 'center'}
        fill={isNarrow}
      >
        {stepperProps.label}
      </Text>
      <View style={isNarrow && styles.rowStepper}>
        <Stepper {...stepperProps} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    flexBasis: 136,
    gap: spacing.xs,
    padding: spacing.gap,
    paddingTop: spacing.md,
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wide: { flexBasis: 174 },
  row: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.card,
  },
  rowStepper: { width: '66%' },
}));
