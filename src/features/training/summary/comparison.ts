import type { Tone } from '../../../components';
import { t } from '../../../i18n';
import { sumBy } from '../../../lib';
import { formatLoadOrAmount } from '../format';
import { getTopSet } from '../progression/history';
import type { SetValues, WorkoutStep } from '../types';

function summarizeSets(sets: SetValues[]): SetValues {
  return { load: getTopSet(sets)?.load ?? 0, amount: sumBy(sets, (set) => set.amount) };
}

/** Compares the top load with last time's, and at an equal load the total reps or seconds. */
export function compareWithLastTime(step: WorkoutStep): { label: string; tone: Tone } {
  if (step.previousSets.length === 0)
    return { label: t('training.summary.firstTime'), tone: 'neutral' };
  const current = summarizeSets(step.completedSets);
  const previous = summarizeSets(step.previousSets);
  const change = { load: current.load - previous.load, amount: current.amount - previous.amount };
  const difference = change.load || change.amount;
  if (difference === 0) return { label: t('training.summary.same'), tone: 'neutral' };

  const isLowerBetter = step.loadKind === 'assisted' && change.load !== 0;
  return {
    label: `${difference > 0 ? '+' : '−'}${formatLoadOrAmount(change, step)}`,
    tone: difference < 0 === isLowerBetter ? 'success' : 'neutral',
  };
}
