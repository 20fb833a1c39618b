import { parseDecimal } from './decimalInput';

const CLOCK_DURATION = /^\d+(:[0-5]?\d){1,2}$/;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `durationSec` as "1:30", or as "1:02:03" from one hour. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Parses "m:ss", "h:mm:ss" or a number of minutes into seconds. Returns null for other text. */
export function parseDuration(text: string): number | null {
  const trimmedText = text.trim();
  if (CLOCK_DURATION.test(trimmedText)) {
    return trimmedText.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
  }
  const minutes = parseDecimal(trimmedText);
  return minutes === null ? null : Math.round(minutes * 60);
}
