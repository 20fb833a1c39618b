import type { PropsWithChildren, ReactNode } from 'react';

import { useFinishWorkout } from './useFinishWorkout';
import { Row, StackScreen, StepSegments, Text, TextButton } from '../../../components';
import { t } from '../../../i18n';
import { ElapsedTime } from '../timers/Timers';
import type { Workout } from '../types';
import { countSets } from '../workout/workoutStatus';

const MAX_SEGMENT_COUNT = 30;

interface WorkoutLayoutProps extends PropsWithChildren {
  workout: Workout;
  footer: ReactNode;
}

export function WorkoutLayout({ workout, footer, children }: WorkoutLayoutProps) {
  const { completedCount, totalCount } = countSets(workout);
  const segmentCount = Math.min(totalCount, MAX_SEGMENT_COUNT);
  return (
    <StackScreen
      leading="minimize"
      headerContent={<WorkoutHeader workout={workout} />}
      footer={footer}
    >
      {totalCount > 0 && (
        <StepSegments
          stepCount={segmentCount}
          filledCount={(completedCount * segmentCount) / totalCount}
          accessibilityLabel={t('training.set.progress', { completedCount, totalCount })}
        />
      )}
      {children}
    </StackScreen>
  );
}

/** A long title is truncated before the timer is. */
function WorkoutHeader({ workout }: { workout: Workout }) {
  const finishWorkout = useFinishWorkout(workout);
  return (
    <Row>
      <Row fill gap="xs" justify="center">
        <Text variant="subheading" role="heading" numberOfLines={1}>
          {workout.title}
        </Text>
        <Row gap="xs">
          <Text variant="subheading" aria-hidden>
            ·
          </Text>
          <ElapsedTime variant="subheading" startedAtMs={workout.startedAtMs} />
        </Row>
      </Row>
      <TextButton
        size="large"
        color="brandText"
        label={t('training.workout.finish')}
        onPress={finishWorkout}
      />
    </Row>
  );
}
