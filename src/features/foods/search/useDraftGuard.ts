import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { useUnsavedChangesGuard } from '../../../components';
import { selectEntryWrite } from '../../../entries';
import { createId } from '../../../lib';
import type { RootState } from '../../../store/hooks';

interface DraftGuard {
  draftId: string;
  disableGuard: () => void;
}

/** Guards unsaved changes until the entry editor saves the draft that has `draftId`. */
export function useDraftGuard(hasUnsavedChanges: boolean): DraftGuard {
  const store = useStore<RootState>();
  const [draftId] = useState(createId);
  const { disableGuard } = useUnsavedChangesGuard(hasUnsavedChanges);

  // A subscription, because the editor closes this screen before it can render again.
  useEffect(
    () =>
      store.subscribe(() => {
        if (selectEntryWrite(store.getState(), draftId)) disableGuard();
      }),
    [disableGuard, draftId, store],
  );

  return { draftId, disableGuard };
}
