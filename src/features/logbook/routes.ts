import type { Entry, EntryKind } from '../../entries';

export type LogbookRoutes = {
  EntryEditor:
    | { entryId: string }
    | { kind: EntryKind }
    /** An unsaved entry. Its save dispatches `entryDraftSaved`, with `cardId`. */
    | { draft: Entry; cardId?: string };
};

export const logbookScreens = {};
