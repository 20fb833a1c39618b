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
import type { ToastClearance } from './toastClearance';
import { useOverlayContext } from './useOverlayContext';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;
/** The keyboard covers the tab bar, and leaves at most the composer or a button to clear. */
const MAX_KEYBOARD_DISTANCE = 84;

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

interface ToastProps {
  toast: ToastOptions;
  clearances: ToastClearance[];
  onDismiss: () => void;
}

export function Toast({ toast, clearances, onDismiss }: ToastProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const bottom = Math.max(bottomInset, ...clearances.map(({ height }) => height)) + spacing.gap;
  const keyboardDistance = Math.min(bottom - bottomInset + spacing.gap, MAX_KEYBOARD_DISTANCE);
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
      offset={{ opened: bottom - keyboardDistance }}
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
