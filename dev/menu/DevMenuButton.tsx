import { Icon, Text, Touchable } from '../../src/components';
import { createThemedStyles, radius, sizes, spacing, SummaryThemeProvider } from '../../src/theme';

interface DevMenuButtonProps {
  isInStatusBar: boolean;
  onPress: () => void;
}

/** Sits in the frame's status bar, or else in the page margin, so it covers no control. */
export function DevMenuButton({ isInStatusBar, onPress }: DevMenuButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel="Developer menu"
      onPress={onPress}
      style={[styles.button, isInStatusBar ? styles.statusBar : styles.margin]}
    >
      {isInStatusBar ? (
        <SummaryThemeProvider>
          <Icon name="construct" size={13} color="brandText" />
          <Text variant="badge">Dev menu</Text>
        </SummaryThemeProvider>
      ) : (
        <Icon name="ellipsis-vertical" size={11} color="textSecondary" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, summaryColors }) => ({
  button: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  statusBar: {
    top: spacing.md,
    alignSelf: 'center',
    width: 118,
    height: 32,
    borderRadius: radius.full,
    backgroundColor: summaryColors.surface,
  },
  margin: {
    top: '42%',
    right: 0,
    width: spacing.card,
    height: sizes.touchTarget,
    borderTopLeftRadius: radius.small,
    borderBottomLeftRadius: radius.small,
    backgroundColor: colors.surfaceInset,
  },
}));
