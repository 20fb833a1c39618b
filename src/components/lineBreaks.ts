const QUANTITY_PATTERN = /\d ((kg|lb|g protein|g|kcal|h|min|km|mi|days?|reps?)\b|sets? of \d)/g;

/** Makes the spaces in `phrase` non-breaking, so that it moves to a new line whole. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00a0');
}

/** Keeps each number in `text` on the same line as its unit. */
export function preventQuantityBreaks(text: string): string {
  return text.replace(QUANTITY_PATTERN, preventLineBreaks);
}
