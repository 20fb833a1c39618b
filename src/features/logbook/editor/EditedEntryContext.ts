import { createContext, use } from 'react';

import type { EntryFields } from '../../../entries';

export const EditedEntryContext = createContext<EntryFields | null>(null);

/** Returns the common fields of the entry in the editor, with its unsaved date, time and note. */
export function useEditedEntry(): EntryFields {
  const entry = use(EditedEntryContext);
  if (!entry) throw new Error('useEditedEntry must be called inside an EntryForm.');
  return entry;
}

/** Returns the latest of `entries`, which are newest first, from before the edited entry. */
export function usePreviousEntry<Item extends EntryFields>(
  entries: readonly Item[],
): Item | undefined {
  const { id, occurredAt } = useEditedEntry();
  return entries.find(
    (entry) => entry.id !== id && Date.parse(entry.occurredAt) <= Date.parse(occurredAt),
  );
}
