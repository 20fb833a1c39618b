import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';

/** Returns the padding that keeps content clear of the home indicator or the screen's edge. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The page background, with its content below the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  return <View style={[styles.screen, { paddingTop }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
