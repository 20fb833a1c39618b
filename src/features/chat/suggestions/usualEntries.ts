import { buildEntryFields, type Entry } from '../../../entries';
import { addLocalDays, groupBy, type LocalDate, normalizeSearchText } from '../../../lib';
import { copyMeal } from '../../foods';

const HISTORY_DAY_COUNT = 28;
const MAX_HOUR_DISTANCE = 1;
const MIN_OCCURRENCE_COUNT = 2;
const MAX_SUGGESTION_COUNT = 3;
const HOURS_PER_DAY = 24;

/** Returns what makes two entries the same thing to log, or '' for one that is not suggested. */
function getRoutineKey(entry: Entry): string {
  if (entry.kind === 'meal') return `meal:${normalizeSearchText(entry.meal.name)}`;
  if (entry.kind === 'habit') return entry.habit.done ? `habit:${entry.habit.habitKey}` : '';
  if (entry.kind === 'custom') return `custom:${entry.measurement.metricKey}`;
  return entry.kind === 'weight' || entry.kind === 'sleep' ? entry.kind : '';
}

function isNearHour(entry: Entry, hour: number): boolean {
  const distance = Math.abs(new Date(entry.occurredAt).getHours() - hour);
  return Math.min(distance, HOURS_PER_DAY - distance) <= MAX_HOUR_DISTANCE;
}

/**
 * Returns the latest entry of each thing that the user often logs around `hour` and has not logged
 * `today`, most frequent first. `entries` is newest first.
 */
export function findUsualEntries(
  entries: readonly Entry[],
  today: LocalDate,
  hour: number,
): Entry[] {
  const firstDate = addLocalDays(today, -HISTORY_DAY_COUNT);
  const recentEntries = entries.filter(
    (entry) => entry.localDate >= firstDate && getRoutineKey(entry),
  );

  return [...groupBy(recentEntries, getRoutineKey).values()]
    .filter((group) => group.every(({ localDate }) => localDate < today))
    .map((group) => group.filter((entry) => isNearHour(entry, hour)))
    .filter((group) => group.length >= MIN_OCCURRENCE_COUNT)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap((group) => group.slice(0, 1));
}

/** Returns a new entry, dated now, with the payload of `entry`. */
export function copyEntry(entry: Entry): Entry {
  const copy = { ...entry, ...buildEntryFields('manual') };
  return copy.kind === 'meal' ? { ...copy, meal: copyMeal(copy.meal) } : copy;
}
