import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './ConfirmDialog';
import { t } from '../../i18n';

/** Returns a function that asks whether to drop unsaved edits. Sheets call it before closing. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true.
 * Call the returned `disableGuard` after a save or delete, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { disableGuard: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
