/** Splits the coach's text at its `**` markers. The parts at odd indexes are emphasized. */
export function splitByEmphasis(text: string): string[] {
  return text.split(/\*\*(.+?)\*\*/);
}
