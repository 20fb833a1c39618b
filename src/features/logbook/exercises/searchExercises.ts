import type { Exercise } from '../../../api';
import { createSearchMatcher, memoizeByReference, splitSingularWords } from '../../../lib';

export type ExerciseOption = Pick<Exercise, 'name' | 'aliases' | 'muscles'>;

const getSearchTerms = memoizeByReference(({ name, aliases }: ExerciseOption) => {
  const phrases = [name, ...aliases].map(splitSingularWords);
  const unspacedNames = phrases.map((words) => words.join(''));
  return { unspacedNames, words: [...phrases.flat(), ...unspacedNames] };
});

/** Lists the user's own exercises, most recent first, then the catalog's, common ones first. */
export function listExerciseOptions(recentNames: string[], catalog: Exercise[]): ExerciseOption[] {
  const catalogByName = new Map(catalog.map((exercise) => [exercise.name, exercise]));
  const recentOptions = recentNames.map(
    (name) => catalogByName.get(name) ?? { name, aliases: [], muscles: [] },
  );
  const commonOptions = catalog.filter((exercise) => exercise.isCommon);
  return [...new Set([...recentOptions, ...commonOptions, ...catalog])];
}

/** Returns the option that has `query` as its name or alias, whatever the spacing or plural. */
export function findExactMatch(
  options: ExerciseOption[],
  query: string,
): ExerciseOption | undefined {
  const unspacedQuery = splitSingularWords(query).join('');
  return options.find((option) => getSearchTerms(option).unspacedNames.includes(unspacedQuery));
}

/** Lists an exact match, then matches at the start of a word, then by muscle, then inside a word. */
export function searchExercises(options: ExerciseOption[], query: string): ExerciseOption[] {
  const queryWords = splitSingularWords(query);
  const filterByWords = (isMatch: (word: string, queryWord: string) => boolean) =>
    options.filter((option) =>
      queryWords.every((queryWord) =>
        getSearchTerms(option).words.some((word) => isMatch(word, queryWord)),
      ),
    );
  const matchesQuery = createSearchMatcher(query);
  const exactMatch = findExactMatch(options, query);
  return [
    ...new Set([
      ...(exactMatch ? [exactMatch] : []),
      ...filterByWords((word, queryWord) => word.startsWith(queryWord)),
      ...options.filter((option) => option.muscles.some(matchesQuery)),
      ...filterByWords((word, queryWord) => word.includes(queryWord)),
    ]),
  ];
}
