import { t } from '../../../i18n';
import type { LocalDate } from '../../../lib';
import { addLocalDays, countDaysBetween, formatDate, getToday } from '../../../lib';
import type { AxisLabel, DateRange, Plot } from '../types';

export const DAYS_PER_WEEK = 7;
export const DATE_AXIS_HEIGHT = 22;
export const DATE_LABEL_OFFSET = 15;
const MIN_WIDTH_FOR_MIDDLE_LABEL = 200;
const MIN_DAYS_FOR_YEAR = 300;

/** Lists the dates from `startDate` to `endDate` inclusive, `stepDays` apart. */
export function listDates({ startDate, endDate }: DateRange, stepDays = 1): LocalDate[] {
  const length = Math.floor(countDaysBetween(startDate, endDate) / stepDays) + 1;
  return Array.from({ length }, (_, index) => addLocalDays(startDate, index * stepDays));
}

function formatAxisDate(date: LocalDate, range: DateRange): string {
  if (date === getToday()) return t('common.today');
  if (countDaysBetween(range.startDate, range.endDate) < DAYS_PER_WEEK) {
    return formatDate(date, 'weekdayShort');
  }
  return formatDate(
    date,
    countDaysBetween(date, range.endDate) < MIN_DAYS_FOR_YEAR ? 'short' : 'shortWithYear',
  );
}

/** Labels both ends of `range`, and its middle when there is room. */
export function buildDateLabels(range: DateRange, plot: Plot): AxisLabel[] {
  const spanDays = countDaysBetween(range.startDate, range.endDate);
  const buildLabel = (date: LocalDate, x: number, anchor: AxisLabel['anchor']) => ({
    text: formatAxisDate(date, range),
    x,
    y: plot.bottom + DATE_LABEL_OFFSET,
    anchor,
  });

  const labels = [buildLabel(range.endDate, plot.right, 'end')];
  if (spanDays > 1 && plot.right - plot.left >= MIN_WIDTH_FOR_MIDDLE_LABEL) {
    const middleDate = addLocalDays(range.startDate, Math.round(spanDays / 2));
    labels.unshift(buildLabel(middleDate, (plot.left + plot.right) / 2, 'middle'));
  }
  if (spanDays > 0) labels.unshift(buildLabel(range.startDate, plot.left, 'start'));
  return labels;
}
