import { useNavigation } from '@react-navigation/native';

import { QuickStartList } from './QuickStartList';
import { InProgressCard, UpNextCard, UpNextSkeleton } from './UpNextCard';
import { useTrainingWeek, WeekCard } from './WeekCard';
import {
  getErrorMessage,
  useIsOnline,
  useListGoalsQuery,
  useListWorkoutPlansQuery,
} from '../../../api';
import { Banner, ErrorState, ScrollContent, TabScreen } from '../../../components';
import { findTarget, selectIsEntryCacheLoaded } from '../../../entries';
import { t } from '../../../i18n';
import { countDaysBetween, useToday } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { PlanList } from '../plans/PlanList';
import { StarterPlanList } from '../plans/StarterPlanList';
import { selectWorkout, selectWorkoutInProgress } from '../trainingSlice';
import { countSets } from '../workout/workoutStatus';

const MAX_PLAN_COUNT_WITH_STARTERS = 3;
const ABANDONED_NOTICE_DAYS = 2;

export function TrainScreen() {
  const { data, error, refetch } = useListWorkoutPlansQuery();
  const plans = data?.results;
  const isOnline = useIsOnline();
  const isHistoryLoaded = useAppSelector(selectIsEntryCacheLoaded);
  const workout = useAppSelector(selectWorkoutInProgress);
  const days = useTrainingWeek();
  const subtitle = useWeekSubtitle(days.filter((day) => day.hasWorkout).length);

  function renderSummaryCard() {
    if (workout) return <InProgressCard workout={workout} />;
    if (plans && isHistoryLoaded) return <UpNextCard plans={plans} />;
    if (plans || !error) return <UpNextSkeleton />;
    return (
      <ErrorState
        title={t('training.plans.loadFailed')}
        message={getErrorMessage(error)}
        isOffline={!isOnline}
        onRetry={refetch}
      />
    );
  }

  return (
    <TabScreen title={t('navigation.tabs.Train')} subtitle={subtitle}>
      <ScrollContent onRefresh={refetch}>
        {!isOnline && (
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            title={t('common.offline.title')}
            message={t('training.offline')}
          />
        )}
        <AbandonedNotice />
        {renderSummaryCard()}
        <WeekCard days={days} />
        {plans && plans.length > 0 && <PlanList plans={plans} />}
        {!workout && <QuickStartList />}
        {plans && plans.length <= MAX_PLAN_COUNT_WITH_STARTERS && (
          <StarterPlanList ownPlans={plans} />
        )}
      </ScrollContent>
    </TabScreen>
  );
}

function useWeekSubtitle(count: number): string {
  const target = findTarget(useListGoalsQuery().data?.results ?? [], 'training_days', 'week');
  return target && count <= target
    ? t('training.week.withGoal', { completedCount: count, count: target })
    : t('training.week.total', { count });
}

function AbandonedNotice() {
  const navigation = useNavigation();
  const today = useToday();
  const workout = useAppSelector(selectWorkout);
  if (workout?.state !== 'abandoned' || countSets(workout).completedCount === 0) return null;
  if (countDaysBetween(workout.localDate, today) > ABANDONED_NOTICE_DAYS) return null;

  return (
    <Banner
      tone="neutral"
      icon="time-outline"
      title={t('training.workout.abandoned.title', { title: workout.title })}
      message={t('training.workout.abandoned.message')}
      action={{
        label: t('training.workout.abandoned.action'),
        onPress: () => navigation.navigate('GuidedWorkout'),
      }}
    />
  );
}
