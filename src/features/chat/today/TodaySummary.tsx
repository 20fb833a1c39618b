import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { NutritionSummary } from './NutritionSummary';
import { TrainingSummary } from './TrainingSummary';
import { useListGoalsQuery } from '../../../api';
import {
  findTarget,
  getNutrientTargets,
  selectMealEntries,
  selectWorkoutEntries,
} from '../../../entries';
import { addLocalDays, useToday } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { durationsMs, spacing } from '../../../theme';

const RECENT_DAY_COUNT = 14;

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

/** Today's food, or the week's training for a user who logs no food. */
export function TodaySummary({ isCollapsed }: { isCollapsed: boolean }) {
  const goals = useListGoalsQuery().data?.results ?? [];
  const nutrientTargets = getNutrientTargets(goals);
  const lastMealDate = useAppSelector((state) => selectMealEntries(state)[0]?.localDate ?? '');
  const hasRecentMeal = lastMealDate >= addLocalDays(useToday(), -RECENT_DAY_COUNT);
  const hasWorkouts = useAppSelector((state) => selectWorkoutEntries(state).length > 0);
  if (!hasRecentMeal && !hasWorkouts && !nutrientTargets.kcal) return null;

  return (
    <Collapsible isCollapsed={isCollapsed}>
      {hasWorkouts && !hasRecentMeal ? (
        <TrainingSummary targetDayCount={findTarget(goals, 'training_days', 'week')} />
      ) : (
        <NutritionSummary targets={nutrientTargets} />
      )}
    </Collapsible>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
