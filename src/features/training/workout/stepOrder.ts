import type { WorkoutStep } from '../types';

export function countRemainingSets(step: WorkoutStep | undefined): number {
  return !step || step.isSkipped ? 0 : step.setCount - step.completedSets.length;
}

/** Returns the indexes of the superset that holds the step at `index`, or that index alone. */
function listSupersetIndexes(steps: WorkoutStep[], index: number): number[] {
  let firstIndex = index;
  while (steps[firstIndex - 1]?.isSupersetWithNext) firstIndex -= 1;
  let lastIndex = index;
  while (steps[lastIndex]?.isSupersetWithNext) lastIndex += 1;
  return [...steps.keys()].slice(firstIndex, lastIndex + 1);
}

/**
 * Returns the step to do after a set of the step at `index`, or null when no set remains.
 * `isSameRound` is true when it follows in a superset, with no rest between.
 */
export function findNextStep(
  steps: WorkoutStep[],
  index: number,
): { index: number; isSameRound: boolean } | null {
  const supersetIndexes = listSupersetIndexes(steps, index);
  const roundIndexes = supersetIndexes.filter((candidate) => candidate > index);
  const allIndexes = [...steps.keys()];
  const nextIndex = [
    ...roundIndexes,
    ...supersetIndexes,
    ...allIndexes.slice(index),
    ...allIndexes,
  ].find((candidate) => countRemainingSets(steps[candidate]) > 0);
  return nextIndex === undefined
    ? null
    : { index: nextIndex, isSameRound: roundIndexes.includes(nextIndex) };
}
