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

/**
 * Returns the server's target, unless `history` has a session that it does not account for. That
 * session earns the target after the one that it made, and is otherwise repeated.
 */
export function chooseTarget(targets: ExerciseTargets, history: PastSession[]): Target {
  const { target, followingTargets, setCount } = targets;
  const sets = history
    .filter((session) => isUnknownToServer(session, targets))
    .map((session) => listSimilarSets(session, target.amount))
    .findLast((similarSets) => similarSets.length > 0);
  const topSet = getTopSet(sets ?? []);
  if (!sets || !topSet) return target;

  const madeIndex = [target, ...followingTargets].findLastIndex(
    ({ load, amount }) =>
      sets.filter((set) => set.load === load && set.amount >= amount).length >= setCount,
  );
  return (
    followingTargets[madeIndex] ??
    buildUnchangedTarget({ amount: target.amount, load: topSet.load }, 'repeated')
  );
}
