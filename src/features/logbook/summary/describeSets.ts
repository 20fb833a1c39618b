import { getSetLoad, getTopLoad, getWorkingSets, type WorkoutSet } from '../../../entries';
import { t } from '../../../i18n';
import {
  convertFromMeters,
  formatDuration,
  formatNumber,
  getDistanceUnit,
  joinDetails,
  sumBy,
  type WeightUnit,
} from '../../../lib';

interface Quantity {
  value: string;
  unit: string;
}

const MAX_LISTED_SETS = 4;
const MIN_LONG_DISTANCE_M = 1_000;

export function describeDistance(distanceM: number, units: WeightUnit): Quantity {
  if (distanceM < MIN_LONG_DISTANCE_M) {
    return { value: formatNumber(distanceM, 0), unit: t('logbook.units.meters') };
  }
  const unit = getDistanceUnit(units);
  return { value: formatNumber(convertFromMeters(distanceM, unit), 2), unit };
}

/** Returns the total distance and time of `sets`, and the pace where it means something. */
export function sumCardioSets(
  sets: readonly WorkoutSet[],
  units: WeightUnit,
): { distanceM: number; durationSec: number; paceSec: number | null } {
  const distanceM = sumBy(sets, (set) => set.distanceM ?? 0);
  const durationSec = sumBy(sets, (set) => set.durationSec ?? 0);
  const hasPace = distanceM >= MIN_LONG_DISTANCE_M && sets.every((set) => set.durationSec);
  const paceSec = hasPace
    ? durationSec / convertFromMeters(distanceM, getDistanceUnit(units))
    : null;
  return { distanceM, durationSec, paceSec };
}

/** A load as the user gave it keeps two decimals, for 1.25 kg plates. A converted one keeps one. */
export function getLoadFractionDigits(loadUnit: string, displayUnit: WeightUnit): number {
  return loadUnit === displayUnit ? 2 : 1;
}

function formatTopLoad(sets: readonly WorkoutSet[], units: WeightUnit): string {
  return formatNumber(
    getTopLoad(sets, units),
    getLoadFractionDigits(sets[0]?.loadUnit ?? units, units),
  );
}

/** Warm-ups are left out, unless there is nothing else. */
function getDescribedSets(sets: readonly WorkoutSet[]): readonly WorkoutSet[] {
  const workingSets = getWorkingSets(sets);
  return workingSets.length > 0 ? workingSets : sets;
}

/** Returns "3 sets of 5", "10, 10 and 9 reps" or "3 sets of 1:00". */
function describeSetCounts(sets: readonly WorkoutSet[]): string {
  const setCount = t('logbook.summary.sets', { count: sets.length });
  const amounts = sets.map((set) => set.reps ?? formatDuration(set.durationSec ?? 0));
  const last = amounts.at(-1) ?? 0;
  if (amounts.every((amount) => amount === last)) {
    return t('logbook.summary.setsOf', { sets: setCount, amount: last });
  }
  if (sets.some((set) => set.reps === null)) return setCount;
  if (sets.length <= MAX_LISTED_SETS) {
    return t('logbook.summary.repList', { first: amounts.slice(0, -1).join(', '), last });
  }
  return t('logbook.summary.totalReps', {
    sets: setCount,
    reps: sumBy(sets, (set) => set.reps ?? 0),
  });
}

/** Splits `allSets` into a headline figure and the line that explains it. */
export function summarizeSets(
  allSets: readonly WorkoutSet[],
  units: WeightUnit,
): Quantity & { detail: string } {
  const sets = getDescribedSets(allSets);
  const { distanceM, durationSec, paceSec } = sumCardioSets(sets, units);
  const hasLoad = getTopLoad(sets, units) > 0;

  if (distanceM > 0) {
    const pace = { duration: formatDuration(paceSec ?? 0), unit: getDistanceUnit(units) };
    const detail = joinDetails(
      hasLoad && `${formatTopLoad(sets, units)} ${units}`,
      durationSec > 0 && formatDuration(durationSec),
      paceSec !== null && t('logbook.summary.pace', pace),
    );
    return { ...describeDistance(distanceM, units), detail };
  }

  const detail = describeSetCounts(sets);
  if (hasLoad) return { value: formatTopLoad(sets, units), unit: units, detail };
  const count = sumBy(sets, (set) => set.reps ?? 0);
  if (count > 0)
    return { value: formatNumber(count), unit: t('logbook.units.reps', { count }), detail };
  return {
    value: durationSec % 60 === 0 ? formatNumber(durationSec / 60) : formatDuration(durationSec),
    unit: durationSec % 60 === 0 ? t('logbook.units.minutes') : '',
    detail: sets.length > 1 ? detail : '',
  };
}

/** Describes `allSets` in one line, such as "3 sets of 5 at 97.5 kg". */
export function describeSets(allSets: readonly WorkoutSet[], units: WeightUnit): string {
  const sets = getDescribedSets(allSets);
  const { value, unit, detail } = summarizeSets(sets, units);
  const quantity = `${value} ${unit}`.trim();
  const topLoad = getTopLoad(sets, units);

  if (sets.some((set) => set.distanceM)) return joinDetails(quantity, detail);
  if (topLoad === 0) return detail || quantity;
  const hasOneLoad = sets.every((set) => getSetLoad(set, units) === topLoad);
  return t(`logbook.summary.${hasOneLoad ? 'atLoad' : 'upToLoad'}`, {
    sets: detail,
    load: quantity,
  });
}
