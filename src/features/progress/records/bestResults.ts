import type { ExerciseSummary } from '../../../api';
import { t } from '../../../i18n';
import { convertFromMeters, formatDuration, formatNumber, getDistanceUnit } from '../../../lib';

const MAX_RESULT_COUNT = 3;

interface BestResult {
  label: string;
  value: string;
  unit: string;
}

/** Lists the bests that apply to an exercise: loads for a lift, distance and time for a run. */
export function listBestResults(summary: ExerciseSummary): BestResult[] {
  const { unit } = summary;
  const distanceUnit = getDistanceUnit(unit);
  const buildResult = (
    label: string,
    value: number | null,
    resultUnit = '',
    formatValue: (value: number) => string = formatNumber,
  ) => (value ? [{ label, value: formatValue(value), unit: resultUnit }] : []);

  return [
    ...buildResult(t('progress.records.types.1rm_est'), summary.estimatedOneRepMax, unit),
    ...buildResult(t('progress.records.types.max_load'), summary.maxLoad, unit),
    ...buildResult(t('progress.records.types.max_reps'), summary.maxReps),
    ...buildResult(
      t('progress.records.farthest'),
      convertFromMeters(summary.maxDistanceM ?? 0, distanceUnit),
      distanceUnit,
    ),
    ...buildResult(t('progress.records.longest'), summary.maxDurationSec, '', formatDuration),
  ].slice(0, MAX_RESULT_COUNT);
}
