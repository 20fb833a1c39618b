import { groupBy, type LocalDate, memoizeByReference } from '../../lib';
import type { Entry } from '../entry';

/** Entries by `YYYY-MM`, newest first within a month. Deleted entries are included. */
export type EntryMonths = Record<string, Entry[]>;

const indexById = memoizeByReference(
  (entries: Entry[]) => new Map(entries.map((entry) => [entry.id, entry])),
);

export function getMonthKey(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

function compareNewestFirst(first: Entry, second: Entry): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? 1 : -1;
  const timeDifference = Date.parse(second.occurredAt) - Date.parse(first.occurredAt);
  return timeDifference || (first.id < second.id ? 1 : -1);
}

export function findEntry(months: EntryMonths, id: string): Entry | undefined {
  for (const entries of Object.values(months)) {
    const entry = indexById(entries).get(id);
    if (entry) return entry;
  }
  return undefined;
}

/**
 * Returns `months` with `entries` added or replaced. An untouched month keeps its identity, so
 * it is not stored, filtered or rendered again.
 */
export function upsertEntries(months: EntryMonths, entries: readonly Entry[]): EntryMonths {
  if (entries.length === 0) return months;
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const nextMonths = { ...months };

  // An edited date can move an entry out of any month.
  for (const [month, monthEntries] of Object.entries(months)) {
    const monthIndex = indexById(monthEntries);
    if (entries.some(({ id }) => monthIndex.has(id))) {
      nextMonths[month] = monthEntries.filter(({ id }) => !entriesById.has(id));
    }
  }
  const additions = groupBy(entriesById.values(), (entry) => getMonthKey(entry.localDate));
  for (const [month, addedEntries] of additions) {
    nextMonths[month] = [...addedEntries, ...(nextMonths[month] ?? [])].sort(compareNewestFirst);
  }
  return nextMonths;
}

/** Upserts the `entries` that are newer than their version in `months`. Responses can overtake. */
export function mergeNewerEntries(months: EntryMonths, entries: readonly Entry[]): EntryMonths {
  const newerEntries = entries.filter((entry) => {
    const current = findEntry(months, entry.id);
    return !current || Date.parse(entry.updatedAt) > Date.parse(current.updatedAt);
  });
  return upsertEntries(months, newerEntries);
}
