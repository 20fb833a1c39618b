import {
  addDays,
  differenceInCalendarDays,
  formatISO,
  parseISO,
  set,
  startOfISOWeek,
} from 'date-fns';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type LocalDate = string;

/** Returns the calendar date of `date` in the device's time zone. */
export function toLocalDate(date: Date | number | string): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function getToday(): LocalDate {
  return toLocalDate(Date.now());
}

/** Returns local midnight. `new Date(localDate)` would return UTC midnight instead. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

/** Returns the instant on `localDate` that has the hour and minute of `time`. */
export function combineDateAndTime(localDate: LocalDate, time: Date): Date {
  return set(parseLocalDate(localDate), { hours: time.getHours(), minutes: time.getMinutes() });
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Returns `end` minus `start` in calendar days. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}

/** Returns the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseLocalDate(localDate)));
}
