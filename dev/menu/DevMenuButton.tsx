import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, Text, Touchable } from '../../src/components';
import { createThemedStyles, radius, sizes, spacing, SummaryThemeProvider } from '../../src/theme';

interface DevMenuButtonProps {
  isInStatusBar: boolean;
  onPress: () => void;
}

/** Sits in the frame's status bar, or else above the screen's title, so it covers no control. */
export function DevMenuButton({ isInStatusBar, onPress }: DevMenuButtonProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  return (
    <Touchable
      accessibilityLabel="Developer menu"
      onPress={onPress}
      style={[styles.target, { top: isInStatusBar ? spacing.xs : topInset }]}
    >
      {isInStatusBar ? (
        <Row gap="xs" justify="center" style={styles.badge}>
          <SummaryThemeProvider>
            <Icon name="construct" size={13} color="brandText" />
            <Text variant="badge">Dev menu</Text>
          </SummaryThemeProvider>
        </Row>
      ) : (
        <Row justify="center" style={styles.handle}>
          <Icon name="ellipsis-horizontal" size={11} color="textSecondary" />
        </Row>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, summaryColors }) => ({
  target: {
    position: 'absolute',
    alignSelf: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  badge: {
    height: 32,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.page,
    borderRadius: radius.full,
    backgroundColor: summaryColors.surface,
  },
  handle: {
    height: spacing.gap,
    borderBottomLeftRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.outline,
  },
}));
