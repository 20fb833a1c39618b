import { createContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles, radius, spacing } from '../../theme';
import type { Action } from '../buttons/TextButton';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../Icon';
import { RiseIn } from '../layout/RiseIn';
import { useBottomInset } from '../layout/Screen';
import { Text } from '../Text';
import { useOverlayContext } from './useOverlayContext';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;
/** Clears the tab bar together with the composer or floating button above it. */
const BOTTOM_OFFSET = 132;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger';
  action?: Action;
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  return useOverlayContext(ToastContext);
}

export function Toast({ toast, onDismiss }: { toast: ToastOptions; onDismiss: () => void }) {
  const styles = useStyles();
  const bottom = useBottomInset() + BOTTOM_OFFSET;
  const { message, tone, action } = toast;
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action || toast.tone === 'danger' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      offset={{ opened: bottom / 2 }}
      pointerEvents="box-none"
      style={[styles.container, { bottom }]}
    >
      <RiseIn pointerEvents={action ? 'auto' : 'none'} style={styles.toast}>
        {tone && (
          <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color={tone} />
        )}
        <View role="status" style={styles.message}>
          <Text variant="bodyMedium">{message}</Text>
        </View>
        {action && (
          <TextButton
            label={action.label}
            size="large"
            color="brandText"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </RiseIn>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.page, right: spacing.page },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceInset,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.card },
}));
