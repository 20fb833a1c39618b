import { convertWeight, roundTo, type WeightUnit } from '../../../lib';
import type { LoadKind, Measure } from '../types';

export const AMOUNT_INCREMENTS: Record<Measure, number> = { reps: 1, seconds: 5 };

export const BAR_LOAD: Record<WeightUnit, number> = { kg: 20, lb: 45 };

export const PLATE_LOADS: Record<WeightUnit, number[]> = {
  kg: [20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 25, 10, 5, 2.5],
};

/** Returns the smallest change from `load` that ordinary gym equipment allows. */
export function getLoadIncrement(loadKind: LoadKind, unit: WeightUnit, load: number): number {
  if (unit === 'lb') return 5;
  if (loadKind === 'kettlebell') return 4;
  // Dumbbell racks rise by 2 kg or by 2.5 kg; a load such as 22.5 shows which.
  const isOnTwoKgRack = load % 2 === 0 || load % 2.5 !== 0;
  return loadKind === 'dumbbell' && isOnTwoKgRack ? 2 : 2.5;
}

function roundToIncrement(value: number, increment: number): number {
  return roundTo(Math.round(value / increment) * increment, 2);
}

/** Converts `load` to the nearest one that plates in the unit `to` can make. */
export function convertLoad(load: number, from: WeightUnit, to: WeightUnit): number {
  if (from === to) return load;
  return roundToIncrement(convertWeight(load, from, to), getLoadIncrement('barbell', to, load));
}

/** Returns the plates on each side of the bar, heaviest first, or null if none add up to `load`. */
export function calculatePlates(load: number, unit: WeightUnit): number[] | null {
  let remainingLoad = (load - BAR_LOAD[unit]) / 2;
  const plates: number[] = [];
  for (const plate of PLATE_LOADS[unit]) {
    for (; remainingLoad >= plate; remainingLoad -= plate) plates.push(plate);
  }
  return remainingLoad === 0 ? plates : null;
}
