import type { CustomMetric } from '../../../api';
import type { CustomEntry, Entry, HabitEntry } from '../../../entries';
import { groupBy, type LocalDate, sumBy } from '../../../lib';

type TrackedEntry = CustomEntry | HabitEntry;

export interface TrackedItem {
  /** The latest entry. For a metric logged today, its value is today's aggregate. */
  entry: TrackedEntry;
  isLoggedToday: boolean;
}

function getItemKey(entry: TrackedEntry): string {
  return `${entry.kind}:${entry.kind === 'habit' ? entry.habit.habitKey : entry.measurement.metricKey}`;
}

function aggregateEntries(
  latestEntry: CustomEntry,
  entries: TrackedEntry[],
  metrics: readonly CustomMetric[],
): CustomEntry {
  const { measurement } = latestEntry;
  const aggregation = metrics.find(({ key }) => key === measurement.metricKey)?.aggregation;
  if (aggregation !== 'sum' && aggregation !== 'avg') return latestEntry;

  const total = sumBy(entries, (entry) => (entry.kind === 'custom' ? entry.measurement.value : 0));
  const value = aggregation === 'sum' ? total : total / entries.length;
  return { ...latestEntry, measurement: { ...measurement, value } };
}

/** Lists the habits and custom metrics in `entries`, most logged first. `entries` is newest first. */
export function listTrackedItems(
  entries: readonly Entry[],
  metrics: readonly CustomMetric[],
  today: LocalDate,
): TrackedItem[] {
  const trackedEntries = entries.filter(
    (entry) => entry.kind === 'habit' || entry.kind === 'custom',
  );
  return [...groupBy(trackedEntries, getItemKey).values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((group) => {
      const [latestEntry] = group;
      if (!latestEntry) return [];
      const dayEntries = group.filter(({ localDate }) => localDate === latestEntry.localDate);
      const entry =
        latestEntry.kind === 'custom'
          ? aggregateEntries(latestEntry, dayEntries, metrics)
          : latestEntry;
      return { entry, isLoggedToday: latestEntry.localDate === today };
    });
}
