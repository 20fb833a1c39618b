export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Removes letter case, diacritics and word separators, so that "Pull-Up" matches "pull up". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
}

/** Returns a predicate that tests whether a normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
