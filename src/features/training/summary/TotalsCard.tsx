import { useEffect } from 'react';

import { type PersonalRecord, useUnits } from '../../../api';
import {
  Column,
  Divider,
  IconTile,
  MetricValue,
  RiseIn,
  Row,
  SummaryCard,
  Text,
  useIsVeryNarrowWindow,
} from '../../../components';
import { calculateVolume } from '../../../entries';
import { t } from '../../../i18n';
import { capitalizeFirst, convertWeight, formatNumber } from '../../../lib';
import { useServices } from '../../../services/ServicesContext';
import type { Workout } from '../types';
import { toWorkoutSets } from '../workout/saveChangedSets';
import { countSets } from '../workout/workoutStatus';

export function TotalsCard({ workout, records }: { workout: Workout; records: PersonalRecord[] }) {
  const { haptics } = useServices();
  const unit = useUnits();
  const durationMin = Math.max(1, (workout.lastActionAtMs - workout.startedAtMs) / 60_000);
  const liftedSets = workout.steps
    .filter((step) => step.loadKind !== 'assisted')
    .flatMap(toWorkoutSets);
  const volume = calculateVolume(liftedSets, unit);
  const { completedCount } = countSets(workout);
  const hasRecord = records.length > 0;

  useEffect(() => {
    if (hasRecord) haptics.play('personalRecord');
  }, [haptics, hasRecord]);

  return (
    <SummaryCard gap="card">
      <Row wrap justify="space-between">
        <MetricValue
          size="large"
          value={formatNumber(durationMin, 0)}
          unit={t('training.unit.minutes')}
          label={t('training.summary.time')}
        />
        {volume > 0 && (
          <MetricValue
            size="large"
            value={formatNumber(volume, 0)}
            unit={unit}
            label={t('training.summary.volume')}
          />
        )}
        <MetricValue
          size="large"
          value={formatNumber(completedCount)}
          label={t('training.summary.sets', { count: completedCount })}
        />
      </Row>
      {hasRecord && <Divider />}
      {records.map((record, index) => (
        <RiseIn key={record.entryId} index={index}>
          <RecordRow record={record} />
        </RiseIn>
      ))}
    </SummaryCard>
  );
}

function RecordRow({ record: { exercise, type, value } }: { record: PersonalRecord }) {
  const unit = useUnits();
  const isVeryNarrow = useIsVeryNarrowWindow();
  const isReps = type === 'max_reps';
  return (
    <Row gap="md">
      {!isVeryNarrow && <IconTile name="trophy" />}
      <Column fill>
        <Text variant="bodyStrong">{capitalizeFirst(exercise)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`training.summary.recordType.${type}`)}
        </Text>
      </Column>
      <MetricValue
        color="brandText"
        value={formatNumber(isReps ? value : convertWeight(value, 'kg', unit))}
        unit={isReps ? t('training.unit.reps') : unit}
      />
    </Row>
  );
}
