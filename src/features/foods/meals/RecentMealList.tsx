import { MealList } from './MealList';
import { useRecentMeals } from './recentMeals';
import { useLogMeal } from './useLogMeal';
import { t } from '../../../i18n';

/** The latest distinct meals. A press logs one again. */
export function RecentMealList({ limit, onLogged }: { limit: number; onLogged: () => void }) {
  const logMeal = useLogMeal('manual');
  return (
    <MealList
      title={t('foods.add.sections.recent')}
      meals={useRecentMeals(limit)}
      onSelect={(meal) => {
        void logMeal(meal);
        onLogged();
      }}
    />
  );
}
