import { useWatch } from 'react-hook-form';

import type { WorkoutForm } from './workoutForm';
import { parseSets } from './workoutValues';
import { Badge, MetricValue, Row, useIsNarrowWindow } from '../../../../components';
import {
  calculateVolume,
  estimateOneRepMax,
  getWorkingSets,
  type WorkoutSet,
} from '../../../../entries';
import { t } from '../../../../i18n';
import {
  formatDuration,
  formatNumber,
  getDistanceUnit,
  MISSING_VALUE,
  sumBy,
  type WeightUnit,
} from '../../../../lib';
import { useCatalogExercises } from '../../exercises/useCatalogExercises';
import { describeDistance, sumCardioSets } from '../../summary/describeSets';
import { useRecordEntryIds } from '../../summary/useRecordEntryIds';
import { useEditedEntry } from '../EditedEntryContext';
import { EntrySummaryCard } from '../EntrySummaryCard';

interface Statistic {
  label: string;
  value: string;
  unit?: string;
}

function listDistanceStatistics(sets: WorkoutSet[], unit: WeightUnit): Statistic[] {
  const { distanceM, durationSec, paceSec } = sumCardioSets(sets, unit);
  const pace =
    paceSec === null
      ? { value: MISSING_VALUE }
      : { value: formatDuration(paceSec), unit: `/${getDistanceUnit(unit)}` };
  return [
    { label: t('logbook.workout.fields.distance'), ...describeDistance(distanceM, unit) },
    {
      label: t('logbook.workout.fields.duration'),
      value: durationSec ? formatDuration(durationSec) : MISSING_VALUE,
    },
    { label: t('logbook.workout.pace'), ...pace },
  ];
}

function listAmountStatistics(amounts: number[], format: (amount: number) => string): Statistic[] {
  return [
    { label: t('logbook.workout.bestSet'), value: format(Math.max(0, ...amounts)) },
    { label: t('logbook.workout.total'), value: format(sumBy(amounts, Number)) },
    { label: t('logbook.workout.workSets'), value: formatNumber(amounts.length) },
  ];
}

function listLoadStatistics(sets: WorkoutSet[], unit: WeightUnit): Statistic[] {
  return [
    {
      label: t('logbook.workout.estimatedMax'),
      value: formatNumber(estimateOneRepMax(sets, unit)),
      unit,
    },
    {
      label: t('logbook.workout.volume'),
      value: formatNumber(calculateVolume(sets, unit), 0),
      unit,
    },
    { label: t('logbook.workout.workSets'), value: formatNumber(sets.length) },
  ];
}

export function WorkoutSummaryCard({ form }: { form: WorkoutForm }) {
  const [exercise, trackingMode, unit, setValues] = useWatch({
    control: form.control,
    name: ['exercise', 'trackingMode', 'unit', 'sets'],
  });
  const valueSize = useIsNarrowWindow() ? 'medium' : 'large';
  const isRecord = useRecordEntryIds().has(useEditedEntry().id);
  const loadType = useCatalogExercises().get(exercise)?.loadType ?? 'external';
  const sets = getWorkingSets(parseSets({ exercise, trackingMode, unit, sets: setValues }));

  function listStatistics(): Statistic[] {
    if (trackingMode === 'duration') {
      return listAmountStatistics(
        sets.map((set) => set.durationSec ?? 0),
        formatDuration,
      );
    }
    if (trackingMode !== 'reps') return listDistanceStatistics(sets, unit);
    // The load of any other type is added weight or assistance, which gives no one-rep max.
    if (loadType === 'external') return listLoadStatistics(sets, unit);
    return listAmountStatistics(
      sets.map((set) => set.reps ?? 0),
      formatNumber,
    );
  }

  return (
    <EntrySummaryCard
      badge={isRecord && <Badge label={t('logbook.workout.record')} tone="brand" icon="trophy" />}
    >
      <Row wrap gap="xs" align="flex-start" justify="space-between">
        {listStatistics().map((statistic) => (
          <MetricValue key={statistic.label} size={valueSize} {...statistic} />
        ))}
      </Row>
    </EntrySummaryCard>
  );
}
