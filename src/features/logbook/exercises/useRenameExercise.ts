import { api } from '../../../api';
import { useConfirm, useErrorToast, useToast } from '../../../components';
import { pushEntryWrites, selectWorkoutsByExercise, syncRequested } from '../../../entries';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { type AppThunk, useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Resolves to the canonical form of `newName`. */
function renameExercise(exercise: string, newName: string): AppThunk<Promise<string>> {
  return async (dispatch) => {
    // A write that is still queued would keep the old name.
    await dispatch(pushEntryWrites());
    const request = { exerciseRenameRequest: { exercise, newName } };
    const result = await dispatch(api.endpoints.renameExercise.initiate(request)).unwrap();
    dispatch(syncRequested());
    dispatch(api.util.invalidateTags(['workoutPlans']));
    return result.exercise;
  };
}

/**
 * Returns a function that, once confirmed, renames an exercise or merges it into another.
 * It resolves to the new name, or to null when nothing changed.
 */
export function useRenameExercise(): (exercise: string, newName: string) => Promise<string | null> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const workoutsByExercise = useAppSelector(selectWorkoutsByExercise);

  return async (exercise, newName) => {
    if (newName === exercise) return null;
    const operation = workoutsByExercise.has(newName) ? 'merge' : 'rename';
    const names = { name: capitalizeFirst(exercise), newName: capitalizeFirst(newName) };
    const isConfirmed = await confirm({
      title: t(`logbook.exercises.${operation}Title`, names),
      message: t(`logbook.exercises.${operation}Message`),
      confirmLabel: t(`logbook.exercises.${operation}Action`),
    });
    if (!isConfirmed) return null;

    try {
      const name = await dispatch(renameExercise(exercise, newName));
      showToast({
        tone: 'success',
        message: t('logbook.exercises.renamed', { name: capitalizeFirst(name) }),
      });
      return name;
    } catch (error) {
      showError(error);
      return null;
    }
  };
}
