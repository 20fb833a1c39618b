import { useRef } from 'react';

import type { TrackingMode, WorkoutForm, WorkoutValues } from './workoutForm';
import { buildWorkoutValues } from './workoutValues';
import type { Exercise } from '../../../../api';
import { selectWorkoutsByExercise } from '../../../../entries';
import { useAppSelector } from '../../../../store/hooks';
import { useCatalogExercises } from '../../exercises/useCatalogExercises';

const TRACKING_MODES_BY_LOAD_TYPE: Partial<Record<Exercise['loadType'], TrackingMode>> = {
  timed: 'duration',
  cardio: 'distance',
};

/**
 * Returns a function that sets the form's exercise. It also fills in that exercise's previous
 * session, unless the table holds sets that the user saved or typed.
 */
export function useSelectExercise(form: WorkoutForm): (exercise: string) => void {
  const catalog = useCatalogExercises();
  const workoutsByExercise = useAppSelector(selectWorkoutsByExercise);
  const prefilledSetsJson = useRef<string>(null);

  function buildPrefilledValues(exercise: string): WorkoutValues {
    const previousSets = workoutsByExercise.get(exercise)?.[0]?.sets ?? [];
    const sets = previousSets.map((set) => ({ ...set, rpe: null }));
    const values = buildWorkoutValues(exercise, sets, form.getValues('unit'));
    if (sets.length > 0) return values;
    const loadType = catalog.get(exercise)?.loadType ?? 'external';
    return { ...values, trackingMode: TRACKING_MODES_BY_LOAD_TYPE[loadType] ?? 'reps' };
  }

  return (exercise) => {
    const isPrefilled = JSON.stringify(form.getValues('sets')) === prefilledSetsJson.current;
    if (form.getValues('exercise') && !isPrefilled) {
      form.setValue('exercise', exercise, { shouldDirty: true });
      return;
    }
    const values = buildPrefilledValues(exercise);
    prefilledSetsJson.current = JSON.stringify(values.sets);
    form.reset(values, { keepDefaultValues: true });
  };
}
