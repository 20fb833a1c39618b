import type { Reminder, ReminderSchedule } from '../../api';
import { t } from '../../i18n';
import {
  addLocalDays,
  countDaysBetween,
  formatDate,
  formatPastDate,
  formatTime,
  getToday,
  getWeekStart,
  type LocalDate,
  toLocalDate,
} from '../../lib';

/** Monday is 0, as in the API. */
export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const WEEK_POSITIONS = ['first', 'second', 'third', 'fourth'] as const;

export function formatWeekday(
  index: number,
  style: 'weekday' | 'weekdayShort' | 'weekdayNarrow',
): string {
  return formatDate(addLocalDays(getWeekStart(getToday()), index), style);
}

/** Formats the time of day at `index` in `schedule.hours`. */
export function formatScheduleTime({ hours, minute }: ReminderSchedule, index = 0): string {
  // The date is arbitrary, but must have no clock change.
  return formatTime(new Date(2027, 0, 1, hours.at(index), minute));
}

/** January is 1, as in the API. */
function formatMonth(month: number): string {
  return formatDate(toLocalDate(new Date(2027, month - 1)), 'month');
}

function describeDays({
  frequency,
  monthDays,
  startDate,
  weekdays,
  weekOfMonth,
}: ReminderSchedule) {
  if (frequency === 'yearly') return formatDate(startDate, 'dayMonth');
  const style = weekdays.length === 1 ? 'weekday' : 'weekdayShort';
  const names = [
    ...weekdays.map((index) => formatWeekday(index, style)),
    ...monthDays.map((day) =>
      day > 0 ? t('reminders.schedule.monthDay', { day }) : t('reminders.schedule.lastMonthDay'),
    ),
  ].join(', ');
  if (!weekOfMonth) return names;
  const position = WEEK_POSITIONS[weekOfMonth - 1] ?? 'last';
  return t(`reminders.schedule.weekOfMonth.${position}`, { weekday: names });
}

/** Describes all of `schedule` but its first time of day: "Every 2 weeks on Monday". */
export function describeSchedule(schedule: ReminderSchedule): string {
  const { endDate, frequency, hours, interval, months = [], startDate } = schedule;
  if (frequency === 'once')
    return t('reminders.schedule.once', { date: formatPastDate(startDate) });

  const period = t(`reminders.schedule.${frequency}`, { count: interval });
  const days = describeDays(schedule);
  const laterTimes = { count: hours.length - 1, time: formatScheduleTime(schedule, -1) };
  return [
    days ? t('reminders.schedule.onDays', { period, days }) : period,
    hours.length > 1 && t('reminders.schedule.laterTimes', laterTimes),
    months.length > 0 &&
      t('reminders.schedule.months', { months: months.map(formatMonth).join(', ') }),
    endDate && t('reminders.schedule.until', { date: formatDate(endDate, 'dayMonth') }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the weekdays of `schedule`, or null if they alone do not describe it. */
export function getPlainWeekdays(schedule: ReminderSchedule): number[] | null {
  const { endDate, frequency, hours, interval, months, weekdays } = schedule;
  if (interval > 1 || hours.length > 1 || months?.length || endDate) return null;
  if (frequency === 'daily') return WEEKDAY_INDEXES;
  return frequency === 'weekly' ? weekdays : null;
}

export function describeStatus({ active, nextFireAt }: Reminder, today: LocalDate): string {
  if (!nextFireAt) return t('reminders.status.ended');
  if (!active) return t('reminders.status.paused');
  const date = toLocalDate(nextFireAt);
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('reminders.status.today');
  if (dayCount === 1) return t('reminders.status.tomorrow');
  const isWithinWeek = dayCount > 0 && dayCount < WEEKDAY_INDEXES.length;
  return t('reminders.status.later', { day: formatDate(date, isWithinWeek ? 'weekday' : 'short') });
}

export function describeCondition({ metricLabel }: NonNullable<Reminder['condition']>): string {
  return t('reminders.condition', { metric: metricLabel.toLowerCase() });
}
