import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { selectNextPlan } from './selectors';
import type { WorkoutPlan } from '../../../api';
import {
  Button,
  Column,
  ProgressBar,
  Skeleton,
  SkeletonGroup,
  SummaryCard,
  Text,
} from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { describePlanSize, PlanTargets, StartPlanButton } from '../plans/PlanOverview';
import type { Workout } from '../types';
import { countSets } from '../workout/workoutStatus';

interface CardLayoutProps extends PropsWithChildren {
  overline: string;
  title: string;
  caption: string;
}

function CardLayout({ overline, title, caption, children }: CardLayoutProps) {
  return (
    <SummaryCard gap="md">
      <Column gap="xxs">
        <Text variant="overline" color="textSecondary">
          {overline}
        </Text>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Column>
      {children}
    </SummaryCard>
  );
}

export function UpNextCard({ plans }: { plans: WorkoutPlan[] }) {
  const navigation = useNavigation();
  const plan = useAppSelector((state) => selectNextPlan(state, plans));

  if (!plan) {
    return (
      <CardLayout
        overline={t('training.empty.overline')}
        title={t('training.empty.title')}
        caption={t('training.empty.message')}
      >
        <Button
          icon="add"
          label={t('training.plans.new')}
          onPress={() => navigation.navigate('PlanEditor', {})}
        />
      </CardLayout>
    );
  }
  return (
    <CardLayout
      overline={t('training.plans.upNext')}
      title={plan.title}
      caption={describePlanSize(plan)}
    >
      <PlanTargets plan={plan} />
      <StartPlanButton plan={plan} />
    </CardLayout>
  );
}

export function InProgressCard({ workout }: { workout: Workout }) {
  const navigation = useNavigation();
  const { completedCount, totalCount } = countSets(workout);
  const caption = t('training.set.progress', { completedCount, totalCount });

  return (
    <CardLayout overline={t('training.workout.inProgress')} title={workout.title} caption={caption}>
      <ProgressBar
        progress={completedCount / Math.max(1, totalCount)}
        accessibilityLabel={caption}
      />
      <Button
        icon="play"
        label={t('training.workout.resume')}
        onPress={() => navigation.navigate('GuidedWorkout')}
      />
    </CardLayout>
  );
}

export function UpNextSkeleton() {
  return (
    <SummaryCard>
      <SkeletonGroup>
        <Skeleton width="22%" />
        <Skeleton width="45%" height={30} />
        <Skeleton height={84} radius="field" />
        <Skeleton height={54} radius="button" />
      </SkeletonGroup>
    </SummaryCard>
  );
}
