import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './ConfirmDialog';
import { t } from '../../i18n';

function useConfirmDiscard(): () => Promise<boolean> {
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

/** Returns a function that calls a sheet's `onClose`, after a question if `hasUnsavedChanges`. */
export function useGuardedClose(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  };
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
