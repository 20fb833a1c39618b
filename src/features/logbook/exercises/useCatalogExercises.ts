import { type Exercise, type ExercisePage, useListExercisesQuery } from '../../../api';

/** The catalog is large and rarely changes, so it is not fetched again on each mount or focus. */
export function useExerciseCatalog(): { data?: ExercisePage; isError: boolean } {
  return useListExercisesQuery(undefined, {
    refetchOnFocus: false,
    refetchOnMountOrArgChange: false,
  });
}

/** Returns the catalog by exercise name. It is empty until it has been fetched once. */
export function useCatalogExercises(): Map<string, Exercise> {
  const { data } = useExerciseCatalog();
  return new Map(data?.results.map((exercise) => [exercise.name, exercise]));
}
