import { useNavigation } from '@react-navigation/native';

import { isEntryInMetric } from './isEntryInMetric';
import type { Chart } from '../../../api';
import { EmptyState, SectionHeader } from '../../../components';
import { selectEntries } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, formatPastDate } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { EntryRow, useCatalogExercises } from '../../logbook';
import { ExpandableList } from '../shared/ExpandableList';

const INITIAL_ENTRY_COUNT = 15;

/** Lists the entries behind `chart`, from the phone's own cache. */
export function ChartEntries({ chart }: { chart: Chart }) {
  const navigation = useNavigation();
  const metrics = chart.series.map((series) => series.metric);
  const exercises = useCatalogExercises();
  const entries = useAppSelector(selectEntries)
    .filter(({ localDate }) => localDate >= chart.startDate && localDate <= chart.endDate)
    .filter((entry) => metrics.some((metric) => isEntryInMetric(entry, metric, exercises)));

  if (entries.length === 0) {
    const kind = metrics[0]?.entryKind;
    return (
      <EmptyState
        icon="book-outline"
        title={t('progress.chart.noEntries')}
        message={t('progress.chart.noEntriesMessage')}
        action={
          kind && {
            label: t('progress.chart.addEntry'),
            onPress: () => navigation.navigate('EntryEditor', { kind }),
          }
        }
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('progress.chart.entries')} detail={formatNumber(entries.length)} />
      <ExpandableList
        items={entries}
        initialCount={INITIAL_ENTRY_COUNT}
        renderItem={(entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            subtitle={formatPastDate(entry.localDate)}
            onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
          />
        )}
      />
    </>
  );
}
