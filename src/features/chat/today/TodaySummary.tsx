import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { HealthSummary } from './HealthSummary';
import { NutritionSummary } from './NutritionSummary';
import { TrainingSummary } from './TrainingSummary';
import { useListGoalsQuery, useProfile } from '../../../api';
import {
  type EntryKind,
  findTarget,
  getNutrientTargets,
  selectEntries,
  selectWorkoutEntries,
} from '../../../entries';
import { addLocalDays, useToday } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { durationsMs, spacing } from '../../../theme';

const RECENT_DAY_COUNT = 14;
const HEALTH_KINDS: EntryKind[] = ['sleep', 'habit', 'custom'];

function Collapsible({ isCollapsed, children }: PropsWithChildren<{ isCollapsed: boolean }>) {
  const [height, setHeight] = useState(0);
  const collapsedFraction = useDerivedValue(() =>
    withTiming(isCollapsed ? 1 : 0, { duration: durationsMs.medium }),
  );
  const collapseStyle = useAnimatedStyle(() => ({
    marginTop: -height * collapsedFraction.get(),
    opacity: 1 - collapsedFraction.get(),
  }));

  return (
    <View aria-hidden={isCollapsed} style={styles.clip}>
      <Animated.View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.content, collapseStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

/** Chooses the summary that fits what the user logs: food, else training, else sleep and habits. */
function useSummary(): ReactNode {
  const goals = useListGoalsQuery().data?.results ?? [];
  const goalType = useProfile()?.goalType;
  const firstDate = addLocalDays(useToday(), -RECENT_DAY_COUNT);
  const recentEntries = useAppSelector(selectEntries).filter(
    ({ localDate }) => localDate >= firstDate,
  );
  const hasWorkouts = useAppSelector((state) => selectWorkoutEntries(state).length > 0);
  const hasMeals = recentEntries.some(({ kind }) => kind === 'meal');
  const hasHealthEntries = recentEntries.some(({ kind }) => HEALTH_KINDS.includes(kind));
  const nutrientTargets = getNutrientTargets(goals);

  if (hasMeals) return <NutritionSummary targets={nutrientTargets} />;
  if (hasHealthEntries && (goalType === 'health' || (!hasWorkouts && !nutrientTargets.kcal))) {
    const targetHours = findTarget(goals, 'sleep_hours', 'day');
    return <HealthSummary recentEntries={recentEntries} targetHours={targetHours} />;
  }
  if (hasWorkouts) {
    return <TrainingSummary targetDayCount={findTarget(goals, 'training_days', 'week')} />;
  }
  return nutrientTargets.kcal ? <NutritionSummary targets={nutrientTargets} /> : null;
}

export function TodaySummary({ isCollapsed }: { isCollapsed: boolean }) {
  const summary = useSummary();
  return summary && <Collapsible isCollapsed={isCollapsed}>{summary}</Collapsible>;
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
