import type { Entry } from '../api';
import { createId, toLocalDate } from '../lib';

export type {
  CustomEntry,
  Entry,
  HabitEntry,
  Meal,
  MealEntry,
  MealItem,
  SleepEntry,
  WeightEntry,
  WorkoutEntry,
  WorkoutSet,
} from '../api';

export type EntryKind = Entry['kind'];
export type EntrySource = Entry['source'];
export type EntryOfKind<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

/** The fields that every kind of entry has. */
export type EntryFields = Omit<Entry, 'kind'>;

/** Returns the common fields of a new entry. Its date is fixed here, so travel never moves it. */
export function buildEntryFields(source: EntrySource, occurredAt = new Date()): EntryFields {
  return {
    id: createId(),
    occurredAt: occurredAt.toISOString(),
    localDate: toLocalDate(occurredAt),
    source,
    note: '',
    updatedAt: new Date().toISOString(),
    changedAt: null,
    deleted: false,
  };
}
