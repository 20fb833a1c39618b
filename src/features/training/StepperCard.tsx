import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Stepper, Text } from '../../components';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

interface StepperCardProps extends ComponentProps<typeof Stepper> {
  /** Takes more of its row, for a value with decimals. */
  isWide?: boolean;
}

export function StepperCard({ isWide, ...stepperProps }: StepperCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isWide && styles.wide]}>
      <Text aria-hidden variant="overline" color="textSecondary" align="center" numberOfLines={1}>
        {stepperProps.label}
      </Text>
      <Stepper {...stepperProps} />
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
}));
