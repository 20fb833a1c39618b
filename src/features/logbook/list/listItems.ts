import { type Entry, type EntryKind, getExerciseName, groupEntriesByDate } from '../../../entries';
import { t } from '../../../i18n';
import {
  createSearchMatcher,
  type LocalDate,
  memoizeByReference,
  normalizeSearchText,
} from '../../../lib';

export interface LogbookFilter {
  kind: EntryKind | 'all';
  query: string;
}

export type ListItem =
  | { type: 'day'; key: LocalDate; entries: Entry[] }
  | { type: 'entry'; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

const MEASUREMENT_TITLES = { weight: t('logbook.kinds.weight'), sleep: t('logbook.kinds.sleep') };

function getSearchableName(entry: Entry): string {
  switch (entry.kind) {
    case 'workout':
      return getExerciseName(entry);
    case 'meal':
      return [entry.meal, ...entry.meal.items].map(({ name }) => name).join(' ');
    case 'habit':
      return entry.habit.habitKey;
    case 'custom':
      return entry.measurement.metricKey;
    default:
      return MEASUREMENT_TITLES[entry.kind];
  }
}

const getSearchText = memoizeByReference((entry: Entry) =>
  normalizeSearchText(`${getSearchableName(entry)} ${entry.note}`),
);

function createEntryMatcher({ kind, query }: LogbookFilter): (entry: Entry) => boolean {
  const matchesQuery = createSearchMatcher(query);
  return (entry) =>
    (kind === 'all' || entry.kind === kind) && (!query || matchesQuery(getSearchText(entry)));
}

function buildDayItems(localDate: LocalDate, entries: Entry[]): ListItem[] {
  const entryItems = entries.map((entry, index): ListItem => ({
    type: 'entry',
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'day', key: localDate, entries }, ...entryItems];
}

/**
 * Returns the headers and rows that match `filter`, newest first. It stops after the day that
 * reaches `itemLimit`, so its cost follows what is on screen and not the length of the history.
 */
export function buildListItems(
  entriesByMonth: Entry[][],
  filter: LogbookFilter,
  itemLimit: number,
): ListItem[] {
  const matchesFilter = createEntryMatcher(filter);
  const items: ListItem[] = [];
  for (const monthEntries of entriesByMonth) {
    for (const [localDate, dayEntries] of groupEntriesByDate(monthEntries)) {
      const entries = dayEntries.filter(matchesFilter);
      if (entries.length > 0) items.push(...buildDayItems(localDate, entries));
      if (items.length >= itemLimit) return items;
    }
  }
  return items;
}
