import { describeEntry, type EntrySummary } from './describeEntry';
import { selectHabitStreak } from './habitStreaks';
import { useListCustomMetricsQuery, useUnits } from '../../../api';
import type { Entry } from '../../../entries';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';

/** `describeEntry` in the user's units, with a habit's streak and a metric's own label. */
export function useEntrySummary(entry: Entry): EntrySummary {
  const summary = describeEntry(entry, useUnits());
  const { data: metrics } = useListCustomMetricsQuery(undefined, { skip: entry.kind !== 'custom' });
  const streak = useAppSelector((state) =>
    entry.kind === 'habit' && entry.habit.done
      ? selectHabitStreak(state, entry.habit.habitKey, entry.localDate)
      : 0,
  );

  if (entry.kind === 'custom') {
    const metric = metrics?.results.find(({ key }) => key === entry.measurement.metricKey);
    return { ...summary, title: metric?.label ?? summary.title };
  }
  return streak > 0
    ? { ...summary, detail: t('logbook.summary.streak', { count: streak }) }
    : summary;
}
