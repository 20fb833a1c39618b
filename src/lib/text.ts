/** Shown in place of a number that is unknown. */
export const MISSING_VALUE = '–';

/** Joins the `details` that are not empty: "640 kcal · 52 g protein". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const PROPER_NOUN_PATTERN =
  /\b(arnold|bulgarian|nordic|pallof|pendlay|romanian|russian|smith|turkish|zercher)\b/g;

/** Formats stored exercise names, which are lowercase, for the middle of a sentence. */
export function capitalizeProperNouns(text: string): string {
  return text.replace(PROPER_NOUN_PATTERN, capitalizeFirst);
}

/** Removes letter case, diacritics and word separators, so that "Pull-Up" matches "pull up". */
export function normalizeSearchText(text: string): string {
  return (
    text
      .toLowerCase()
      // Hermes on Android calls into Java for `normalize`, so ASCII text skips it.
      .replace(/[^ -~]+/g, (characters) => characters.normalize('NFD'))
      .replace(/[\u0300-\u036f'’]/g, '')
      .replace(/[\s_-]+/g, ' ')
      .trim()
  );
}

const PLURAL_ENDING = /(ch|sh|ss)es\b|([^s ])s\b/g;

/** Normalizes `text` and removes regular plural endings: "Pull-ups" gives `['pull', 'up']`. */
export function splitSingularWords(text: string): string[] {
  return normalizeSearchText(text).replace(PLURAL_ENDING, '$1$2').split(' ');
}

/** Returns a predicate that tests whether a normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = splitSingularWords(query);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
