import type { Measure } from './types';

/** The limits that the server sets on a plan. */
export const MAX_AMOUNTS: Record<Measure, number> = { reps: 100, seconds: 7_200 };
export const MAX_LOAD = 1_000;
export const MAX_SET_COUNT = 20;
export const MAX_REST_SEC = 900;
export const MAX_STEP_COUNT = 30;
export const MAX_TITLE_LENGTH = 80;
