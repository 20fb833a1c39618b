import { z } from 'zod';

import { SLEEP_HOURS_BOUNDS, type SleepEntry } from '../../../../entries';
import { t } from '../../../../i18n';
import {
  addLocalDays,
  combineDateAndTime,
  formatDecimalInput,
  type LocalDate,
  parseDecimal,
  parseDuration,
  toLocalDate,
} from '../../../../lib';
import { buildNumberTextSchema } from '../numberSchemas';

const MS_PER_HOUR = 3_600_000;

const sleepPeriodSchema = z.object({ startedAt: z.string(), endedAt: z.string() });

export type SleepPeriod = z.infer<typeof sleepPeriodSchema>;

/** Parses "7.5" or "7:30" into hours. */
function parseHours(text: string): number | null {
  const minutes = text.split(':').length === 2 ? parseDuration(text) : null;
  return minutes === null ? parseDecimal(text) : minutes / 60;
}

export const sleepFormSchema = z.object({
  hours: buildNumberTextSchema({
    label: t('logbook.sleep.hours'),
    bounds: SLEEP_HOURS_BOUNDS,
    parse: parseHours,
  }),
  period: sleepPeriodSchema.nullable(),
});

export function getSleepPeriod({
  measurement: { startedAt, endedAt },
}: SleepEntry): SleepPeriod | null {
  return startedAt && endedAt ? { startedAt, endedAt } : null;
}

/** Returns the period that has the clock times of `period` and ends on `wakeDate`. */
export function moveSleepPeriod(period: SleepPeriod, wakeDate: LocalDate): SleepPeriod {
  const bedTime = new Date(period.startedAt);
  const end = combineDateAndTime(wakeDate, new Date(period.endedAt));
  const startsOnWakeDate = combineDateAndTime(wakeDate, bedTime) < end;
  const start = combineDateAndTime(
    startsOnWakeDate ? wakeDate : addLocalDays(wakeDate, -1),
    bedTime,
  );
  return { startedAt: start.toISOString(), endedAt: end.toISOString() };
}

export function getSleepHours({ startedAt, endedAt }: SleepPeriod): number {
  return (Date.parse(endedAt) - Date.parse(startedAt)) / MS_PER_HOUR;
}

export function applySleepValues(
  entry: SleepEntry,
  { hours, period }: z.infer<typeof sleepFormSchema>,
): SleepEntry {
  const { measurement, localDate } = entry;
  const isEdited = hours !== formatDecimalInput(measurement.value);
  const value = isEdited ? (parseHours(hours) ?? 0) : measurement.value;
  const isMoved = period && toLocalDate(period.endedAt) !== localDate;
  const times = isMoved ? moveSleepPeriod(period, localDate) : period;
  return {
    ...entry,
    measurement: { ...measurement, value, startedAt: null, endedAt: null, ...times },
  };
}
