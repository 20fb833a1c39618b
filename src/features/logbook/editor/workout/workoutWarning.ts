import {
  findLikelyValue,
  getSetLoad,
  getTopLoad,
  MAX_USUAL_LOAD,
  MAX_USUAL_REPS,
  type WorkoutEntry,
  type WorkoutSet,
} from '../../../../entries';
import { t } from '../../../../i18n';
import { formatNumber, formatQuantity } from '../../../../lib';
import type { EntryWarning } from '../EntryWarningSheet';

const MIN_SESSION_COUNT = 3;
const MAX_MULTIPLE_OF_BEST = 2;

/** Returns 0 until there are enough sessions to judge by. */
function getBestLoad(history: readonly WorkoutEntry[], { loadUnit }: WorkoutSet): number {
  const sessionCount = new Set(history.map((entry) => entry.localDate)).size;
  if (sessionCount < MIN_SESSION_COUNT) return 0;
  return getTopLoad(
    history.flatMap((entry) => entry.sets),
    loadUnit,
  );
}

function findLoadWarning(
  entry: WorkoutEntry,
  { load, loadUnit }: WorkoutSet,
  bestLoad: number,
): EntryWarning<WorkoutEntry> | undefined {
  const maximum = Math.min(MAX_USUAL_LOAD, bestLoad * MAX_MULTIPLE_OF_BEST || Infinity);
  if (load <= maximum) return undefined;

  const loads = {
    load: formatQuantity(load, loadUnit, 2),
    best: formatQuantity(bestLoad, loadUnit),
  };
  const message = t(
    `logbook.workout.${load > MAX_USUAL_LOAD ? 'highLoad' : 'loadOverBest'}`,
    loads,
  );
  const likelyLoad = findLikelyValue(load, { minimum: bestLoad / MAX_MULTIPLE_OF_BEST, maximum });
  if (likelyLoad === undefined) return { message, entry };

  const sets = entry.sets.map((set) => (set.load === load ? { ...set, load: likelyLoad } : set));
  const valueText = formatQuantity(likelyLoad, loadUnit, 2);
  return { message, entry, correction: { valueText, entry: { ...entry, sets } } };
}

function hasSameAmounts(first: WorkoutSet, second: WorkoutSet): boolean {
  return first.reps === second.reps && getSetLoad(first, 'kg') === getSetLoad(second, 'kg');
}

/** Finds a set to confirm. `history` has every saved entry of the exercise, this one included. */
export function findWorkoutWarning(
  entry: WorkoutEntry,
  history: readonly WorkoutEntry[],
): EntryWarning<WorkoutEntry> | undefined {
  const confirmedSets = history.find(({ id }) => id === entry.id)?.sets ?? [];
  const otherEntries = history.filter(({ id }) => id !== entry.id);

  for (const set of entry.sets) {
    if (confirmedSets.some((confirmed) => hasSameAmounts(confirmed, set))) continue;
    const loadWarning = findLoadWarning(entry, set, getBestLoad(otherEntries, set));
    if (loadWarning) return loadWarning;
    if (set.reps !== null && set.reps > MAX_USUAL_REPS) {
      return { message: t('logbook.workout.highReps', { reps: formatNumber(set.reps) }), entry };
    }
  }
  return undefined;
}
