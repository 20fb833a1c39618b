import { createContext } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { Column } from '../layout/Flex';
import { RiseIn } from '../layout/RiseIn';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useOverlayContext } from './useOverlayContext';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useOverlayContext(ConfirmContext);
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmRequest) {
  const styles = useStyles();
  const handleCancel = () => onAnswer(false);
  return (
    <Overlay onDismiss={handleCancel}>
      <View style={styles.container}>
        <RiseIn
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <Column gap="sm">
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            ) : null}
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={handleCancel}
            />
          </Column>
        </RiseIn>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'center', padding: spacing.xxl, pointerEvents: 'box-none' },
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    gap: spacing.page,
    padding: spacing.page,
    paddingTop: spacing.xl,
    borderRadius: radius.sheet,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
