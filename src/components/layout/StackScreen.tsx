import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { Column } from './Flex';
import { Screen, useBottomInset } from './Screen';
import { ScrollContent } from './ScrollContent';
import type { StackHeaderProps } from './StackHeader';
import { StackHeader } from './StackHeader';
import type { RefreshHandler } from './useRefreshControl';
import { createThemedStyles, spacing } from '../../theme';
import { useToastClearance } from '../overlays/toastClearance';

interface StackScreenProps extends StackHeaderProps, PropsWithChildren {
  /** Stays at the bottom of the screen, and above the keyboard when that is open. */
  footer?: ReactNode;
  /** Pass false when the body is a list. The body then has no padding. */
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
}

export function StackScreen({
  footer,
  isScrollable = true,
  onRefresh,
  children,
  ...headerProps
}: StackScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFocused = useIsFocused();
  useToastClearance(isFocused && footer ? footerHeight : 0);

  return (
    <Screen>
      <StackHeader {...headerProps} />
      {isScrollable ? (
        <ScrollContent
          onRefresh={onRefresh}
          bottomInset={footer ? 0 : bottomInset}
          keyboardOffset={footer ? footerHeight : 0}
        >
          {children}
        </ScrollContent>
      ) : (
        <Column fill>{children}</Column>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.gap }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    backgroundColor: colors.background,
  },
}));
