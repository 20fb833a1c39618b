import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { RefreshHandler } from './useRefreshControl';
import { useRefreshControl } from './useRefreshControl';
import { spacing } from '../../theme';

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: RefreshHandler;
  /** Extra space after the last child, for the home indicator or a floating button. */
  bottomInset?: number;
  /** Extra space to keep between the focused field and the keyboard. */
  keyboardOffset?: number;
}

/** A keyboard-aware scrolling body with the page margin and the standard gap between children. */
export function ScrollContent({
  onRefresh,
  bottomInset = 0,
  keyboardOffset = 0,
  children,
}: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardOffset + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.page }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.page },
});
