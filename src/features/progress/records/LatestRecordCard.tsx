import { useNavigation } from '@react-navigation/native';

import type { ChartSeries, RecordEvent, RecordsOverview } from '../../../api';
import { t } from '../../../i18n';
import { roundTo } from '../../../lib';
import { ChartPanel } from '../charts/ChartPanel';

/** Makes `record` the headline of `series`, in place of the whole range's value and change. */
function applyRecordHeadline(
  series: ChartSeries,
  { type, value, unit, improvement }: RecordEvent,
): ChartSeries {
  return {
    ...series,
    value,
    valueUnit: t(`progress.records.units.${type}`, { unit }),
    change: improvement
      ? { value: roundTo(improvement, 1), unit: '', sentiment: 'positive' }
      : null,
  };
}

export function LatestRecordCard({ overview }: { overview: RecordsOverview }) {
  const navigation = useNavigation();
  const { latestRecord: record, latestRecordChart: chart } = overview;
  if (!record || !chart) return null;

  return (
    <ChartPanel
      variant="summary"
      title={t('progress.records.latest', { exercise: record.exercise })}
      chart={{
        ...chart,
        series: chart.series.map((series) => applyRecordHeadline(series, record)),
      }}
      onPress={() => navigation.navigate('Exercise', { name: record.exercise })}
    />
  );
}
