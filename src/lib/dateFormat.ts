import { getToday, parseLocalDate, type LocalDate } from './localDate';
import { getLanguageTag } from './locale';

const DATE_STYLES = {
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 8 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time: { timeStyle: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();

function formatWallClock(date: Date, style: DateStyle): string {
  // A cached formatter keeps the time zone it was built in, so it uses UTC and `date` is shifted.
  const dateFormat =
    dateFormats.get(style) ??
    new Intl.DateTimeFormat(getLanguageTag(), { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(style, dateFormat);
  return dateFormat.format(date.getTime() - date.getTimezoneOffset() * 60_000);
}

export function formatDate(localDate: LocalDate, style: Exclude<DateStyle, 'time'>): string {
  return formatWallClock(parseLocalDate(localDate), style);
}

/** Formats `localDate` as "Fri 8 Jan" in the current year, and as "8 Jan 2026" in others. */
export function formatPastDate(localDate: LocalDate): string {
  const isCurrentYear = localDate.slice(0, 4) === getToday().slice(0, 4);
  return formatDate(localDate, isCurrentYear ? 'medium' : 'shortWithYear');
}

/** Formats the time of day of `instant` in the device's time zone. */
export function formatTime(instant: Date | number | string): string {
  return formatWallClock(new Date(instant), 'time');
}
