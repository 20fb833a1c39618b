/** An inclusive range. The server enforces the same ones, in `core/bounds.py`. */
export interface Bounds {
  minimum: number;
  maximum: number;
}

/** Above these, a set is saved only after the user confirms it. */
export const MAX_USUAL_REPS = 100;
export const MAX_USUAL_LOAD = 1_000;

export const REPS_BOUNDS: Bounds = { minimum: 1, maximum: 1_000 };
export const LOAD_BOUNDS: Bounds = { minimum: 0, maximum: 2_500 };
export const RPE_BOUNDS: Bounds = { minimum: 0, maximum: 10 };
export const DURATION_SEC_BOUNDS: Bounds = { minimum: 1, maximum: 7 * 24 * 60 * 60 };
/** In the unit shown. The server's limit is 2,000 km, which is 1,243 miles. */
export const DISTANCE_BOUNDS: Bounds = { minimum: 0, maximum: 1_200 };
export const BODY_WEIGHT_KG_BOUNDS: Bounds = { minimum: 20, maximum: 400 };
export const SLEEP_HOURS_BOUNDS: Bounds = { minimum: 0, maximum: 24 };
export const CUSTOM_VALUE_BOUNDS: Bounds = { minimum: -1e9, maximum: 1e9 };

export const MAX_SET_COUNT = 200;
export const MAX_KEY_LENGTH = 100;
export const MAX_NOTE_LENGTH = 4_000;

export function isWithinBounds(value: number, { minimum, maximum }: Bounds): boolean {
  return value >= minimum && value <= maximum;
}

/** Returns what an out-of-range `value` would be with a missed decimal point: 81.4 for 814. */
export function findLikelyValue(value: number, bounds: Bounds): number | undefined {
  if (isWithinBounds(value, bounds)) return undefined;
  return [value / 10, value / 100].find((candidate) => isWithinBounds(candidate, bounds));
}
