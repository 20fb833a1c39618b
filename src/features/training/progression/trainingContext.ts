import { createSelector } from '@reduxjs/toolkit';

import type { TrainingContext } from './buildSteps';
import { api, selectUnits, useListExercisesQuery } from '../../../api';
import { selectWorkoutsByExercise } from '../../../entries';
import { useAppSelector } from '../../../store/hooks';

const selectCatalog = createSelector(
  [api.endpoints.listExercises.select()],
  ({ data }) => data?.results,
);

export const selectTrainingContext = createSelector(
  [selectWorkoutsByExercise, selectCatalog, selectUnits],
  (entriesByExercise, catalog, unit): TrainingContext => ({
    entriesByExercise,
    catalog: catalog ?? [],
    unit,
  }),
);

/** Keeps the catalog loaded. An exercise outside a plan takes its equipment from there. */
export function useCatalogSubscription(): void {
  useListExercisesQuery(undefined, { refetchOnFocus: false, refetchOnMountOrArgChange: false });
}

export function useTrainingContext(): TrainingContext {
  useCatalogSubscription();
  return useAppSelector(selectTrainingContext);
}
