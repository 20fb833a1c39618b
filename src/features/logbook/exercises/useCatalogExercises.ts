import { type Exercise, useListExercisesQuery } from '../../../api';

/** Returns the catalog by exercise name. It is empty until it has been fetched once. */
export function useCatalogExercises(): Map<string, Exercise> {
  const { data } = useListExercisesQuery();
  return new Map(data?.results.map((exercise) => [exercise.name, exercise]));
}
