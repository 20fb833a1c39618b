import type { Exercise } from '../../../api';
import { createSearchMatcher, memoizeByReference, normalizeSearchText } from '../../../lib';

export type ExerciseOption = Pick<Exercise, 'name' | 'aliases' | 'muscles'>;

const getSearchTerms = memoizeByReference(({ name, aliases }: ExerciseOption) =>
  [name, ...aliases].map(normalizeSearchText),
);

/** Lists the user's own exercises, most recent first, then the catalog's, common ones first. */
export function listExerciseOptions(recentNames: string[], catalog: Exercise[]): ExerciseOption[] {
  const catalogByName = new Map(catalog.map((exercise) => [exercise.name, exercise]));
  const recentOptions = recentNames.map(
    (name) => catalogByName.get(name) ?? { name, aliases: [], muscles: [] },
  );
  const commonOptions = catalog.filter((exercise) => exercise.isCommon);
  return [...new Set([...recentOptions, ...commonOptions, ...catalog])];
}

/** Returns the option that has `query` as its name or alias. */
export function findExactMatch(
  options: ExerciseOption[],
  query: string,
): ExerciseOption | undefined {
  const term = normalizeSearchText(query);
  return options.find((option) => getSearchTerms(option).includes(term));
}

/** Matches names, aliases and muscles. An exact match is first; the rest keep their order. */
export function searchExercises(options: ExerciseOption[], query: string): ExerciseOption[] {
  const matchesQuery = createSearchMatcher(query);
  const exactMatch = findExactMatch(options, query);
  const nameMatches = options.filter((option) => getSearchTerms(option).some(matchesQuery));
  const muscleMatches = options.filter((option) => option.muscles.some(matchesQuery));
  return [...new Set([...(exactMatch ? [exactMatch] : []), ...nameMatches, ...muscleMatches])];
}
