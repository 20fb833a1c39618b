import type { ExerciseTargets } from '../../../api';
import type { SetValues, Target } from '../types';
import { getTopSet, listSimilarSets, type PastSession } from './history';

export function buildUnchangedTarget(values: SetValues, reason: Target['reason']): Target {
  return { ...values, reason, change: { amount: 0, load: 0 } };
}

function isUnknownToServer({ localDate, sets }: PastSession, { lastSession }: ExerciseTargets) {
  if (!lastSession || localDate > lastSession.localDate) return true;
  return localDate === lastSession.localDate && sets.length > lastSession.setCount;
}

/** Returns the sets of the latest comparable session that `targets` do not account for. */
export function listUnsyncedSets(targets: ExerciseTargets, history: PastSession[]): SetValues[] {
  const sets = history
    .filter((session) => isUnknownToServer(session, targets))
    .map((session) => listSimilarSets(session, targets.target.amount))
    .findLast((similarSets) => similarSets.length > 0);
  return sets ?? [];
}

/** Unsynced `sets` earn the target after the one that they made, and are otherwise repeated. */
export function chooseTarget(targets: ExerciseTargets, sets: SetValues[]): Target {
  const { target, followingTargets, setCount } = targets;
  const topSet = getTopSet(sets);
  if (!topSet) return target;

  const madeIndex = [target, ...followingTargets].findLastIndex(
    ({ load, amount }) =>
      sets.filter((set) => set.load === load && set.amount >= amount).length >= setCount,
  );
  return (
    followingTargets[madeIndex] ??
    buildUnchangedTarget({ amount: target.amount, load: topSet.load }, 'repeated')
  );
}
