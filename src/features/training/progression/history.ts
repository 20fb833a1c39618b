import type { WorkoutEntry, WorkoutSet } from '../../../entries';
import { groupBy, type WeightUnit } from '../../../lib';
import type { Measure, SetValues } from '../types';
import type { PastSession } from './computeTarget';
import { convertLoad } from './loads';

const MAX_ENTRY_COUNT = 60;

function toSetValues(set: WorkoutSet, measure: Measure, unit: WeightUnit): SetValues[] {
  const amount = measure === 'reps' ? set.reps : set.durationSec;
  const isCounted = amount !== null && set.setType !== 'warmup' && set.setType !== 'drop';
  return isCounted ? [{ amount, load: convertLoad(set.load, set.loadUnit, unit) }] : [];
}

/** Groups one exercise's `entries`, newest first, into a session a day, oldest first. */
export function listPastSessions(
  entries: WorkoutEntry[],
  measure: Measure,
  unit: WeightUnit,
): PastSession[] {
  const entriesByDate = groupBy(
    entries.slice(0, MAX_ENTRY_COUNT).reverse(),
    (entry) => entry.localDate,
  );
  return [...entriesByDate.values()]
    .map((dayEntries) => ({
      occurredAtMs: Math.max(...dayEntries.map((entry) => Date.parse(entry.occurredAt))),
      sets: dayEntries
        .flatMap((entry) => entry.sets)
        .flatMap((set) => toSetValues(set, measure, unit)),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** Returns the heaviest of `sets`; among equals, the one with the most reps or seconds. */
export function getTopSet(sets: SetValues[]): SetValues | undefined {
  return [...sets].sort(
    (first, second) => second.load - first.load || second.amount - first.amount,
  )[0];
}
