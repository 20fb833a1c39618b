import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { SpacingName } from '../../theme';
import { createThemedStyles, radius, sizes, spacing, SummaryThemeProvider } from '../../theme';
import { Touchable } from '../buttons/Touchable';

interface CardProps extends PropsWithChildren {
  /** `list` has no vertical padding, because rows bring their own. */
  variant?: 'plain' | 'list' | 'warning' | 'summary';
  gap?: SpacingName;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
}

export function Card({
  variant = 'plain',
  gap = 'none',
  fill,
  onPress,
  onLongPress,
  accessibilityLabel,
  children,
}: CardProps) {
  const styles = useStyles();
  const style = [styles.card, styles[variant], { gap: spacing[gap] }, fill && styles.fill];

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={style}
    >
      {children}
    </Touchable>
  );
}

/** A screen's one near-black card. Its children are themed with the summary palette. */
export function SummaryCard(props: Omit<CardProps, 'variant'>) {
  return (
    <SummaryThemeProvider>
      <Card {...props} variant="summary" />
    </SummaryThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  plain: { padding: spacing.card },
  list: { paddingHorizontal: spacing.card, paddingVertical: spacing.xxs },
  warning: { padding: spacing.card, borderColor: colors.warningOutline },
  summary: { padding: spacing.summaryCard, borderRadius: radius.summaryCard, borderWidth: 0 },
  fill: { flex: 1 },
}));
