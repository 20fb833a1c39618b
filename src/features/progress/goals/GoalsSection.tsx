import { useNavigation } from '@react-navigation/native';

import { GoalProgressCard } from './GoalProgressCard';
import { MetGoalsCard, MilestoneCard } from './GoalSummaryCards';
import type { Goal } from '../../../api';
import { useListGoalsQuery } from '../../../api';
import { Card, EmptyState, RiseIn, SectionHeader, SkeletonGroup, Text } from '../../../components';
import { t } from '../../../i18n';
import { CardSkeleton } from '../shared/CardSkeleton';
import { QueryContent, StaleDataBanner } from '../shared/QueryContent';
import { SectionContent } from '../shared/SectionContent';

function GoalCards({ goals }: { goals: Goal[] }) {
  return goals.map((goal, index) => (
    <RiseIn key={goal.id} index={index}>
      <GoalProgressCard goal={goal} />
    </RiseIn>
  ));
}

function GoalGroups({ goals }: { goals: Goal[] }) {
  const navigation = useNavigation();
  const createAction = {
    icon: 'add',
    label: t('progress.goals.new'),
    onPress: () => navigation.navigate('GoalEditor'),
  } as const;

  if (goals.length === 0) {
    return (
      <EmptyState
        icon="flag-outline"
        title={t('progress.goals.emptyTitle')}
        message={t('progress.goals.emptyMessage')}
        action={createAction}
      />
    );
  }

  const [firstMilestone, ...otherMilestones] = goals.filter(
    (goal) => goal.active && goal.metricInfo.isLevel,
  );
  const recurringGoals = goals.filter((goal) => goal.active && !goal.metricInfo.isLevel);
  const pausedGoals = goals.filter((goal) => !goal.active);

  return (
    <>
      {firstMilestone && <MilestoneCard goal={firstMilestone} />}
      {!firstMilestone && recurringGoals.length > 0 && <MetGoalsCard goals={recurringGoals} />}
      <SectionHeader title={t('progress.goals.recurring')} action={createAction} />
      <GoalCards goals={recurringGoals} />
      {recurringGoals.length === 0 && (
        <Card>
          <Text color="textSecondary">{t('progress.goals.noRecurring')}</Text>
        </Card>
      )}
      {otherMilestones.length > 0 && <SectionHeader title={t('progress.goals.milestones')} />}
      <GoalCards goals={otherMilestones} />
      {pausedGoals.length > 0 && <SectionHeader title={t('progress.goals.paused')} />}
      <GoalCards goals={pausedGoals} />
    </>
  );
}

function GoalsSkeleton() {
  return (
    <SkeletonGroup>
      <CardSkeleton isSummary bodyHeight={44} />
      <CardSkeleton bodyHeight={28} />
      <CardSkeleton bodyHeight={28} />
    </SkeletonGroup>
  );
}

export function GoalsSection() {
  const query = useListGoalsQuery();
  return (
    <SectionContent onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryContent
        query={query}
        skeleton={<GoalsSkeleton />}
        errorTitle={t('progress.loadError.goals')}
      >
        {({ results }) => <GoalGroups goals={results} />}
      </QueryContent>
    </SectionContent>
  );
}
