import { useNavigation } from '@react-navigation/native';

import { compareWithLastTime } from './comparison';
import { NextTimeAdvice } from './NextTimeAdvice';
import { TotalsCard } from './TotalsCard';
import { useNewRecords } from './useNewRecords';
import { useIsOnline, useUnits } from '../../../api';
import {
  Badge,
  Banner,
  Button,
  Column,
  Headline,
  ListGroup,
  ListRow,
  SectionHeader,
  StackScreen,
} from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { describeSets } from '../../logbook';
import type { Workout } from '../types';
import { toWorkoutSets } from '../workout/saveChangedSets';
import { listPerformedSteps } from '../workout/workoutStatus';

export function WorkoutSummary({ workout }: { workout: Workout }) {
  const navigation = useNavigation();
  const unit = useUnits();
  const isOnline = useIsOnline();
  const steps = listPerformedSteps(workout);
  const records = useNewRecords(steps);
  const isAbandoned = workout.state === 'abandoned';

  return (
    <StackScreen
      leading="close"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Column gap="lg">
        <Headline
          text={t(isAbandoned ? 'training.summary.ended' : 'training.summary.done', {
            title: workout.title,
          })}
          accentText={
            records.length > 0
              ? t('training.summary.records', { count: records.length })
              : t('training.summary.saved')
          }
          description={isAbandoned ? t('training.workout.abandoned.message') : undefined}
        />
        <TotalsCard workout={workout} records={records} />
      </Column>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('training.summary.offline.title')}
          message={t('training.summary.offline.message')}
        />
      )}
      <SectionHeader title={t('training.summary.comparison')} />
      <ListGroup>
        {steps.map((step) => (
          <ListRow
            key={step.id}
            title={capitalizeFirst(step.exercise)}
            subtitle={describeSets(toWorkoutSets(step), unit)}
            trailing={<Badge {...compareWithLastTime(step)} />}
          />
        ))}
      </ListGroup>
      <NextTimeAdvice workout={workout} />
    </StackScreen>
  );
}
