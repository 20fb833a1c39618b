import { createAction } from '@reduxjs/toolkit';

import type { Entry } from '../../../entries';

/** The editor saved the draft of the confirmation card `cardId`. */
export const entryDraftSaved = createAction<{ cardId: string; entry: Entry }>(
  'logbook/entryDraftSaved',
);
