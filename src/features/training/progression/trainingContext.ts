import { createSelector } from '@reduxjs/toolkit';

import type { TrainingContext } from './buildSteps';
import { api, selectUnits } from '../../../api';
import { selectWorkoutsByExercise } from '../../../entries';
import { useAppSelector } from '../../../store/hooks';
import { useExerciseCatalog } from '../../logbook';

const selectCatalog = createSelector(
  [api.endpoints.listExercises.select()],
  ({ data }) => data?.results,
);

const selectExerciseTargets = createSelector(
  [api.endpoints.listExerciseTargets.select()],
  ({ data }) => data?.results,
);

export const selectTrainingContext = createSelector(
  [selectWorkoutsByExercise, selectExerciseTargets, selectCatalog, selectUnits],
  (entriesByExercise, exerciseTargets, catalog, unit): TrainingContext => ({
    entriesByExercise,
    exerciseTargets: exerciseTargets ?? [],
    catalog: catalog ?? [],
    unit,
  }),
);

export function useTrainingContext(): TrainingContext {
  // An exercise outside a plan takes its equipment from the catalog.
  useExerciseCatalog();
  return useAppSelector(selectTrainingContext);
}
