import { addHours, getISODay, set, startOfHour } from 'date-fns';
import { z } from 'zod';

import type { Reminder, ReminderInputRequest, ReminderSchedule } from '../../../api';
import { t } from '../../../i18n';
import { getToday, parseLocalDate, toLocalDate } from '../../../lib';

export const MAX_TEXT_LENGTH = 200;

const HOURS_PER_DAY = 24;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

export const reminderFormSchema = z.object({
  text: z.string().trim().min(1, t('reminders.editor.errors.text')),
  adaptive: z.boolean(),
  condition: z.custom<Reminder['condition']>(),
  schedule: z
    .custom<ReminderSchedule>()
    .refine(
      ({ frequency, weekdays }) => frequency !== 'weekly' || weekdays.length > 0,
      t('reminders.editor.errors.weekdays'),
    )
    .refine(
      (schedule) => schedule.frequency !== 'once' || getStart(schedule) > new Date(),
      t('reminders.editor.errors.past'),
    ),
});

export type ReminderFormValues = z.infer<typeof reminderFormSchema>;

export function getStart({ startDate, hours, minute }: ReminderSchedule): Date {
  return set(parseLocalDate(startDate), { hours: hours[0], minutes: minute });
}

export function buildFormValues(reminder: Reminder | undefined): ReminderFormValues {
  if (reminder) {
    const { text, adaptive, condition, schedule } = reminder;
    return { text, adaptive, condition, schedule };
  }
  const start = startOfHour(addHours(Date.now(), 1));
  const schedule: ReminderSchedule = {
    frequency: 'daily',
    interval: 1,
    hours: [start.getHours()],
    minute: 0,
    weekdays: [],
    monthDays: [],
    weekOfMonth: null,
    startDate: toLocalDate(start),
    endDate: null,
  };
  return { text: '', adaptive: false, condition: null, schedule };
}

/** A monthly schedule repeats on the day of its start date. */
export function setStartDate(schedule: ReminderSchedule, date: Date): ReminderSchedule {
  const moved = { ...schedule, startDate: toLocalDate(date) };
  if (schedule.frequency !== 'monthly') return moved;
  return { ...moved, monthDays: [date.getDate()], weekdays: [], weekOfMonth: null };
}

export function setFrequency(
  schedule: ReminderSchedule,
  frequency: ReminderSchedule['frequency'],
): ReminderSchedule {
  if (frequency === schedule.frequency) return schedule;
  const date = parseLocalDate(schedule.startDate > getToday() ? schedule.startDate : getToday());
  const weekdays = frequency === 'weekly' ? [getISODay(date) - 1] : [];
  const days = { weekdays, monthDays: [], weekOfMonth: null, months: [] };
  return setStartDate({ ...schedule, ...days, frequency, interval: 1, endDate: null }, date);
}

/** Later times of the day keep their distance from the first. */
export function setFirstTime(schedule: ReminderSchedule, time: Date): ReminderSchedule {
  const shiftHours = time.getHours() - Math.min(...schedule.hours);
  const hours = schedule.hours.map((hour) => hour + shiftHours);
  return {
    ...schedule,
    hours: hours.filter((hour) => hour < HOURS_PER_DAY),
    minute: time.getMinutes(),
  };
}

function formatRule(schedule: ReminderSchedule): string | null {
  const { endDate, frequency, hours, interval, minute, monthDays, weekdays } = schedule;
  if (frequency === 'once') return null;
  const parts = {
    FREQ: frequency.toUpperCase(),
    INTERVAL: interval > 1 && interval,
    BYMONTH: schedule.months?.join(),
    BYDAY: weekdays.map((index) => `${schedule.weekOfMonth ?? ''}${WEEKDAY_CODES[index]}`).join(),
    BYMONTHDAY: monthDays.join(),
    BYHOUR: hours.join(),
    BYMINUTE: String(minute),
    UNTIL: endDate?.replaceAll('-', ''),
    WKST: schedule.weekStart && WEEKDAY_CODES[schedule.weekStart],
  };
  return Object.entries(parts)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(';');
}

export function toReminderRequest(values: ReminderFormValues): ReminderInputRequest {
  const { text, adaptive, condition, schedule } = values;
  return {
    text,
    adaptive,
    conditionMetricKey: condition?.metricKey ?? null,
    rrule: formatRule(schedule),
    nextFireAt: getStart(schedule).toISOString(),
  };
}
