import { type Action, EmptyState } from '../../../components';
import type { Meal } from '../../../entries';
import { t } from '../../../i18n';
import { MealList } from '../meals/MealList';
import { useRecentMeals } from '../meals/recentMeals';

const MAX_MATCH_COUNT = 3;
const MAX_MEAL_COUNT = 30;

interface RecentMealsProps {
  section: 'search' | 'recent';
  query: string;
  onSelect: (meal: Meal) => void;
  emptyAction: Action;
}

/** Earlier meals: a few that match above search results, and otherwise the whole list. */
export function RecentMeals({ section, query, onSelect, emptyAction }: RecentMealsProps) {
  const isAboveResults = section === 'search' && query !== '';
  const meals = useRecentMeals(isAboveResults ? MAX_MATCH_COUNT : MAX_MEAL_COUNT, query);

  if (meals.length > 0 || isAboveResults) {
    return <MealList title={t('foods.add.hadBefore')} meals={meals} onSelect={onSelect} />;
  }
  return section === 'search' ? (
    <EmptyState
      icon="restaurant-outline"
      title={t('foods.search.startTitle')}
      message={t('foods.search.startMessage')}
      action={emptyAction}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={query ? t('foods.search.emptyTitle', { query }) : t('foods.recent.emptyTitle')}
      message={t('foods.recent.emptyMessage')}
      action={emptyAction}
    />
  );
}
