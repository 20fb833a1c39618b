import { createSelector } from '@reduxjs/toolkit';

import type { WorkoutPlan } from '../../../api';
import { getExerciseName, selectWorkoutEntries, type WorkoutEntry } from '../../../entries';
import type { RootState } from '../../../store/hooks';
import { selectSessions } from '../trainingSlice';

export const selectTrainingDates = createSelector(
  [selectWorkoutEntries],
  (entries) => new Set(entries.map((entry) => entry.localDate)),
);

function hasReps(entry: WorkoutEntry): boolean {
  return entry.sets.some((set) => set.reps !== null);
}

/** The latest day with lifting, however it was logged, and its exercises in order. */
export const selectLastTrainingDay = createSelector([selectWorkoutEntries], (entries) => {
  const localDate = entries.find(hasReps)?.localDate;
  if (!localDate) return null;
  const dayEntries = entries.filter(
    (entry) => entry.localDate === localDate && entry.sets.every((set) => set.distanceM === null),
  );
  return { localDate, exercises: [...new Set(dayEntries.reverse().map(getExerciseName))] };
});

/** Returns the first of `plans` never completed, or else the one completed longest ago. */
export function selectNextPlan(state: RootState, plans: WorkoutPlan[]): WorkoutPlan | undefined {
  const { completedAtByPlanId } = selectSessions(state);
  const getCompletedAtMs = (plan: WorkoutPlan) =>
    Math.max(
      ...[plan.lastCompletedAt, completedAtByPlanId[plan.id]].map((time) =>
        time ? Date.parse(time) : 0,
      ),
    );
  return [...plans].sort((first, second) => getCompletedAtMs(first) - getCompletedAtMs(second))[0];
}
