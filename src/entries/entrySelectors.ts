import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { findEntry, getMonthKey, upsertEntries } from './cache/entryMonths';
import type { Entry, EntryKind, EntryOfKind, WorkoutEntry } from './entry';
import { selectEntryWrites } from './outbox/outboxSlice';
import { getExerciseName } from './workoutSets';
import { groupBy, type LocalDate, memoizeByReference } from '../lib';
import type { RootState } from '../store/hooks';

const NO_ENTRIES: never[] = [];

const removeDeleted = memoizeByReference((entries: Entry[]) =>
  entries.filter((entry) => !entry.deleted),
);

/** Groups one month's entries by date, newest first. */
export const groupEntriesByDate = memoizeByReference((entries: Entry[]) =>
  groupBy(entries, (entry) => entry.localDate),
);

/** `concat` copies whole arrays, where `flat` would visit each of the entries. */
function concatMonths<Item>(months: Item[][]): Item[] {
  return ([] as Item[]).concat(...months);
}

/** The cache with the outbox's writes applied, so a pull never hides a queued write. */
const selectMergedMonths = createSelector(
  [
    (state: RootState) => state.entryCache.months,
    (state: RootState) => state.entryCache.unmergedEntries,
    selectEntryWrites,
  ],
  (months, unmergedEntries, writes) =>
    upsertEntries(months, [...unmergedEntries, ...Object.values(writes).map(({ entry }) => entry)]),
);

/** One array a month, newest first. A month keeps its identity until one of its entries changes. */
export const selectEntriesByMonth = createSelector([selectMergedMonths], (months) =>
  Object.entries(months)
    .sort(([first], [second]) => (first < second ? 1 : -1))
    .map(([, entries]) => removeDeleted(entries)),
);

/** Every entry that is not deleted, newest first. */
export const selectEntries = createSelector([selectEntriesByMonth], concatMonths<Entry>);

export function selectEntryOrTombstone(state: RootState, id: string): Entry | undefined {
  return findEntry(selectMergedMonths(state), id);
}

/** Returns undefined for an entry that is deleted, or not on this phone yet. */
export function selectEntryById(state: RootState, id: string): Entry | undefined {
  const entry = selectEntryOrTombstone(state, id);
  return entry?.deleted ? undefined : entry;
}

export function selectEntriesOnDate(state: RootState, localDate: LocalDate): Entry[] {
  const monthEntries = selectMergedMonths(state)[getMonthKey(localDate)] ?? NO_ENTRIES;
  return groupEntriesByDate(removeDeleted(monthEntries)).get(localDate) ?? NO_ENTRIES;
}

function createKindSelector<Kind extends EntryKind>(kind: Kind) {
  const filterMonth = memoizeByReference((entries: Entry[]) =>
    entries.filter((entry): entry is EntryOfKind<Kind> => entry.kind === kind),
  );
  return createSelector(
    [selectEntriesByMonth],
    (months) => concatMonths(months.map(filterMonth)),
    // A change to another kind returns the previous array, so derived selectors do not run.
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
}

export const selectCustomEntries = createKindSelector('custom');
export const selectHabitEntries = createKindSelector('habit');
export const selectMealEntries = createKindSelector('meal');
export const selectSleepEntries = createKindSelector('sleep');
export const selectWeightEntries = createKindSelector('weight');
export const selectWorkoutEntries = createKindSelector('workout');

/** The most recently trained exercise is first. */
export const selectWorkoutsByExercise = createSelector([selectWorkoutEntries], (entries) =>
  groupBy(entries, getExerciseName),
);

export function selectExerciseHistory(state: RootState, exercise: string): WorkoutEntry[] {
  return selectWorkoutsByExercise(state).get(exercise) ?? NO_ENTRIES;
}
