import { roundTo, type WeightUnit } from '../../../lib';
import type { LoadKind, Measure, SetValues, Target, TargetReason } from '../types';
import { BAR_LOAD, getLoadIncrement, roundToIncrement } from './loads';

export interface Prescription {
  setCount: number;
  amount: number;
  measure: Measure;
  /** Null lets the history set the load. */
  load: number | null;
  loadKind: LoadKind;
  unit: WeightUnit;
  /** A stated value is progressed only by sessions from this time on. */
  prescribedAtMs: number;
}

export interface PastSession {
  occurredAtMs: number;
  sets: SetValues[];
}

/** The value that rises from session to session: the load, or without one the reps or seconds. */
interface Progression {
  value: number;
  change: number;
  reason: TargetReason;
  missCount: number;
}

interface Attempt {
  value: number;
  outcome: 'made' | 'missed' | 'incomplete';
}

const MISSES_BEFORE_DELOAD = 3;
const DELOAD_FRACTION = 0.1;
export const AMOUNT_INCREMENTS: Record<Measure, number> = { reps: 1, seconds: 5 };

function startProgression(value: number, reason: TargetReason): Progression {
  return { value, change: 0, reason, missCount: 0 };
}

/** The progression rule. `increment` is negative where a lower value is harder. */
function applyAttempt(
  previous: Progression,
  { value, outcome }: Attempt,
  increment: number,
): Progression {
  const changeValue = (change: number, reason: TargetReason): Progression => {
    const nextValue = Math.max(0, roundTo(value + change, 2));
    return { ...startProgression(nextValue, reason), change: roundTo(nextValue - value, 2) };
  };
  if (outcome === 'made') return changeValue(increment, 'progressed');

  const earlierMissCount = value === previous.value ? previous.missCount : 0;
  const missCount = earlierMissCount + (outcome === 'missed' ? 1 : 0);
  const stepSize = Math.abs(increment);
  const deload = Math.max(stepSize, roundToIncrement(value * DELOAD_FRACTION, stepSize));
  if (missCount < MISSES_BEFORE_DELOAD || deload >= value) {
    return { value, change: 0, reason: outcome, missCount };
  }
  return changeValue(-Math.sign(increment) * deload, 'deloaded');
}

function classifyOutcome(sets: SetValues[], setCount: number, amount: number): Attempt['outcome'] {
  const madeCount = sets.filter((set) => set.amount >= amount).length;
  if (madeCount >= setCount) return 'made';
  return madeCount < sets.length ? 'missed' : 'incomplete';
}

/** Tells a plan's own sets from another plan's, such as sets of 5 from sets of 10. */
export function hasSimilarAmount(set: SetValues, amount: number): boolean {
  return Math.abs(set.amount - amount) <= Math.max(2, amount * 0.3);
}

/** Converts the best of `sets` to the load for the prescribed reps, by the Epley formula. */
function estimateLoad(
  sets: SetValues[],
  { amount, measure, loadKind, unit }: Prescription,
): number {
  const isScalable = measure === 'reps' && loadKind !== 'assisted' && loadKind !== 'bodyweight';
  const load = Math.max(
    ...sets.map((set) => (isScalable ? (set.load * (30 + set.amount)) / (30 + amount) : set.load)),
  );
  const increment = getLoadIncrement(loadKind, unit, load);
  return Math.floor(load / increment) * increment;
}

function progressLoad(prescription: Prescription, sessions: PastSession[]): Progression {
  const { setCount, amount, load, loadKind, unit } = prescription;
  const direction = loadKind === 'assisted' ? -1 : 1;
  let progression = load === null ? null : startProgression(load, 'planned');

  for (const session of sessions) {
    const targetLoad = progression?.value;
    const sets = session.sets.filter(
      (set) => hasSimilarAmount(set, amount) || set.load === targetLoad,
    );
    if (sets.length === 0) continue;
    const loads = sets.map((set) => set.load);
    const value = direction > 0 ? Math.max(...loads) : Math.min(...loads);
    const outcome = classifyOutcome(
      sets.filter((set) => set.load === value),
      setCount,
      amount,
    );
    progression = applyAttempt(
      progression ?? startProgression(value, 'planned'),
      { value, outcome },
      direction * getLoadIncrement(loadKind, unit, value),
    );
  }
  return (
    progression ??
    startProgression(estimateLoad(sessions.at(-1)?.sets ?? [], prescription), 'estimated')
  );
}

function progressAmount(
  { setCount, amount, measure }: Prescription,
  sessions: PastSession[],
): Progression {
  return sessions.reduce(
    (progression, { sets }) => {
      const outcome = classifyOutcome(sets, setCount, progression.value);
      const lowestAmount = Math.min(...sets.map((set) => set.amount));
      const value =
        outcome === 'made' ? Math.max(progression.value, lowestAmount) : progression.value;
      return applyAttempt(progression, { value, outcome }, AMOUNT_INCREMENTS[measure]);
    },
    startProgression(amount, 'planned'),
  );
}

/** Returns the next target for `prescription`, given the exercise's `history`, oldest first. */
export function computeTarget(prescription: Prescription, history: PastSession[]): Target {
  const { amount, load, loadKind, unit, prescribedAtMs } = prescription;
  const lastSets = history.at(-1)?.sets;
  if (load === null && !lastSets && loadKind !== 'bodyweight') {
    const firstLoad = loadKind === 'barbell' ? BAR_LOAD[unit] : 0;
    return { amount, load: firstLoad, reason: 'first', change: { amount: 0, load: 0 } };
  }

  const laterSessions = history.filter(({ occurredAtMs }) => occurredAtMs >= prescribedAtMs);
  const isLoaded = load === null ? lastSets?.some((set) => set.load > 0) : load > 0;
  if (isLoaded) {
    const { value, change, reason } = progressLoad(
      prescription,
      load === null ? history : laterSessions,
    );
    return { amount, load: value, reason, change: { amount: 0, load: change } };
  }
  const { value, change, reason } = progressAmount(prescription, laterSessions);
  return { amount: value, load: 0, reason, change: { amount: change, load: 0 } };
}
