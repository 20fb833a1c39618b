/** Makes the spaces in `phrase` non-breaking, so that it moves to a new line whole. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}
