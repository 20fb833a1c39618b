import { buildMealEntry } from './meals';
import { useToast } from '../../../components';
import { deleteEntry, type EntrySource, type Meal, saveEntries } from '../../../entries';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';

/** Returns a function that saves a meal as eaten now and offers Undo. */
export function useLogMeal(source: EntrySource): (meal: Meal) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useServices();

  return async (meal) => {
    const entry = buildMealEntry(meal, source);
    await dispatch(saveEntries([entry]));
    haptics.play('saved');
    showToast({
      tone: 'success',
      message: t('foods.logged', { name: meal.name }),
      action: { label: t('common.undo'), onPress: () => dispatch(deleteEntry(entry.id)) },
    });
  };
}
