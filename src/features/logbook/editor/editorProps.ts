import type { Entry } from '../../../entries';

export interface EditorProps<EditedEntry extends Entry = Entry> {
  /** The entry as it was when the editor opened. */
  entry: EditedEntry;
  /** A `new` entry is blank. A `draft` has values, but has not been saved either. */
  mode: 'existing' | 'new' | 'draft';
  /** The confirmation card that a draft came from. */
  cardId?: string;
}
