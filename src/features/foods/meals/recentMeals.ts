import { createSelector } from '@reduxjs/toolkit';

import { type Meal, selectMealEntries } from '../../../entries';
import { createSearchMatcher, normalizeSearchText, uniqueBy } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';

const MAX_SCANNED_ENTRY_COUNT = 1_000;

const selectRecentMeals = createSelector([selectMealEntries], (entries) => {
  const meals = entries.slice(0, MAX_SCANNED_ENTRY_COUNT).map((entry) => entry.meal);
  return uniqueBy(meals, (meal) => meal.name.toLowerCase()).map((meal) => ({
    meal,
    searchText: normalizeSearchText([meal, ...meal.items].map(({ name }) => name).join(' ')),
  }));
});

/** Returns the latest version of each meal that matches `query`, newest first. */
export function useRecentMeals(limit: number, query = ''): Meal[] {
  const isMatch = createSearchMatcher(query);
  return useAppSelector(selectRecentMeals)
    .filter(({ searchText }) => isMatch(searchText))
    .slice(0, limit)
    .map(({ meal }) => meal);
}
