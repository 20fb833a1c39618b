import type { PropsWithChildren, ReactNode } from 'react';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { t } from '../../i18n';
import { createThemedStyles, durationsMs, radius, sizes, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Column, Row } from '../layout/Flex';
import { useBottomInset } from '../layout/Screen';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useToastClearance } from './toastClearance';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  if (!isVisible) return null;
  return (
    <Overlay onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function useSwipeToDismiss(onDismiss: () => void) {
  const offset = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const swipeGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      // `onDismiss` can keep the sheet open, for example to ask about unsaved changes.
      offset.set(withTiming(0));
    });
  return { swipeGesture, swipeStyle };
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  isFullHeight,
  footer,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const bottomPadding = { paddingBottom: bottomInset };
  const { swipeGesture, swipeStyle } = useSwipeToDismiss(onClose);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer ? footerHeight : 0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacing.gap - bottomInset}
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: topInset + spacing.xl }]}
    >
      <Animated.View
        entering={SlideInDown.duration(durationsMs.medium)}
        exiting={SlideOutDown.duration(durationsMs.short)}
        style={[styles.shrink, isFullHeight && styles.grow]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.panel, isFullHeight && styles.grow, swipeStyle]}
        >
          <GestureDetector gesture={swipeGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row>
                <Column fill>
                  <Text variant="heading" role="heading" numberOfLines={3}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="textSecondary">
                      {subtitle}
                    </Text>
                  ) : null}
                </Column>
                <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View
              style={[styles.content, styles.footer, bottomPadding]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 ${sizes.border}px ${colors.outline}`,
  },
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    paddingBottom: spacing.card,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.page },
  footer: { paddingTop: spacing.card },
}));
