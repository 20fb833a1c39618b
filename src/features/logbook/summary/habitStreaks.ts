import { createSelector } from '@reduxjs/toolkit';

import { selectHabitEntries } from '../../../entries';
import { groupBy, type LocalDate } from '../../../lib';
import type { RootState } from '../../../store/hooks';

const MS_PER_DAY = 86_400_000;

/** A date-only string parses as UTC, where every day has the same length. */
function getDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

/** Returns the length of the streak that ends on each of `dates`, which are oldest first. */
function countStreaks(dates: LocalDate[]): Map<number, number> {
  const streaksByDay = new Map<number, number>();
  for (const day of dates.map(getDayNumber)) {
    streaksByDay.set(day, (streaksByDay.get(day - 1) ?? 0) + 1);
  }
  return streaksByDay;
}

const selectStreaksByHabit = createSelector([selectHabitEntries], (entries) => {
  const entriesByHabit = groupBy(entries, (entry) => entry.habit.habitKey);
  return new Map(
    [...entriesByHabit].map(([habitKey, habitEntries]) => {
      const doneEntries = habitEntries.filter((entry) => entry.habit.done);
      return [habitKey, countStreaks(doneEntries.map((entry) => entry.localDate).reverse())];
    }),
  );
});

/** The most recently logged habit is first. */
export const selectHabitKeys = createSelector([selectStreaksByHabit], (streaks) => [
  ...streaks.keys(),
]);

/** Returns the number of consecutive done days that end on `localDate`. */
export function selectHabitStreak(
  state: RootState,
  habitKey: string,
  localDate: LocalDate,
): number {
  return selectStreaksByHabit(state).get(habitKey)?.get(getDayNumber(localDate)) ?? 0;
}
