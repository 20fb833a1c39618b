export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type DistanceUnit = 'm' | 'km' | 'mi';

const KG_PER_LB = 0.45359;
const METERS_PER_UNIT: Record<DistanceUnit, number> = { m: 1, km: 1000, mi: 1609.344 };

export function convertWeight(value: number, from: WeightUnit, to: WeightUnit): number {
  if (from === to) return value;
  return from === 'lb' ? value * KG_PER_LB : value / KG_PER_LB;
}

/** Returns the distance unit of the measurement system that `weightUnit` belongs to. */
export function getDistanceUnit(weightUnit: WeightUnit): 'km' | 'mi' {
  return weightUnit === 'kg' ? 'km' : 'mi';
}

export function convertFromMeters(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METERS_PER_UNIT[unit];
}

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return distance * METERS_PER_UNIT[unit];
}
