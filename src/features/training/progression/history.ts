import type { WorkoutEntry, WorkoutSet } from '../../../entries';
import { groupBy, type LocalDate, type WeightUnit } from '../../../lib';
import type { Measure, SetValues } from '../types';
import { convertLoad } from './loads';

export interface PastSession {
  localDate: LocalDate;
  sets: SetValues[];
}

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
  return [...entriesByDate]
    .map(([localDate, dayEntries]) => ({
      localDate,
      sets: dayEntries
        .flatMap((entry) => entry.sets)
        .flatMap((set) => toSetValues(set, measure, unit)),
    }))
    .filter(({ sets }) => sets.length > 0);
}

/** Tells a plan's own sets from another plan's, such as sets of 5 from sets of 10. */
export function listSimilarSets({ sets }: PastSession, amount: number): SetValues[] {
  return sets.filter((set) => Math.abs(set.amount - amount) <= Math.max(2, amount * 0.3));
}

/** Returns the heaviest of `sets`; among equals, the one with the most reps or seconds. */
export function getTopSet(sets: SetValues[]): SetValues | undefined {
  return [...sets].sort(
    (first, second) => second.load - first.load || second.amount - first.amount,
  )[0];
}
