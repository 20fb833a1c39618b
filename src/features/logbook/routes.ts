import { EntryEditorScreen } from './editor/EntryEditorScreen';
import type { Entry, EntryKind } from '../../entries';
import type { ScreenList } from '../../navigation/types';

export type LogbookRoutes = {
  EntryEditor:
    | { entryId: string }
    | { kind: EntryKind }
    /** An unsaved entry. With a `cardId`, its save dispatches `entryDraftSaved`. */
    | { draft: Entry; cardId?: string };
};

export const logbookScreens = {
  EntryEditor: { component: EntryEditorScreen, path: 'entries/:entryId' },
} satisfies ScreenList<LogbookRoutes>;
