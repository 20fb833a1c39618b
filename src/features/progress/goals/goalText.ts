import type { Goal } from '../../../api';
import { t } from '../../../i18n';
import { formatDate, formatNumber, formatQuantity, getToday, MISSING_VALUE } from '../../../lib';

/** Returns, for example, "At least 160 g a day" or "Reach 78 kg". */
export function describeTarget({ direction, period, metricInfo, progress }: Goal): string {
  const target = formatQuantity(progress.target, metricInfo.unit);
  if (metricInfo.isLevel) return t('progress.goals.description.milestone', { target });
  if (metricInfo.isDayCount && period === 'day') return t('progress.goals.description.everyDay');
  return t(`progress.goals.description.${period}`, {
    direction: t(`progress.goals.directions.${direction}`),
    target,
  });
}

/** Returns the `value` and `unit` props of the MetricValue that shows where `goal` stands. */
export function getCurrentValue({ metricInfo, progress }: Goal): { value: string; unit: string } {
  if (progress.current === null) return { value: MISSING_VALUE, unit: '' };
  const unit = metricInfo.isDayCount
    ? t('progress.goals.ofTarget', { target: formatNumber(progress.target) })
    : metricInfo.unit;
  return { value: formatNumber(progress.current, metricInfo.decimals), unit };
}

/** Returns a milestone's projected date when there is one, and otherwise its current value. */
export function describeOutlook({
  metricInfo,
  progress: { current, projectedDate },
}: Goal): string {
  if (current === null) return t('progress.goals.noReading');
  if (projectedDate === null)
    return t('progress.goals.current', {
      value: formatQuantity(current, metricInfo.unit, metricInfo.decimals),
    });
  const isThisYear = projectedDate.slice(0, 4) === getToday().slice(0, 4);
  return t('progress.goals.projected', {
    date: formatDate(projectedDate, isThisYear ? 'dayMonth' : 'shortWithYear'),
  });
}

/** Returns the sentence about the last seven days, or null when single days are not judged. */
export function describeRecentDays({ metricInfo, period, progress }: Goal): string | null {
  const count = progress.metDayCount;
  if (metricInfo.isLevel) return null;
  if (period === 'day') return t('progress.goals.metDays', { count });
  return metricInfo.isDayCount ? t('progress.goals.doneDays', { count }) : null;
}
