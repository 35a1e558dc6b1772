export interface Range {
  min: number;
  max: number;
}

/** Binds what the user enters, not what is imported. */
export const REPS: Range = { min: 0, max: 100 };
export const SECONDS: Range = { min: 0, max: 3600 };
/** Bounds every logged weight, whether typed or imported. */
export const WEIGHT_KG: Range = { min: 0, max: 5000 };
export const TARGET_SETS: Range = { min: 1, max: 10 };
export const TARGET_REPS: Range = { min: 1, max: REPS.max };
export const TARGET_SECONDS: Range = { min: 5, max: SECONDS.max };
export const REST_SEC: Range = { min: 15, max: 300 };
export const DEFAULT_REST_SEC = 60;
export const MAX_WORKOUT_NOTE_LENGTH = 2000;
export const MAX_EXERCISE_NOTE_LENGTH = 200;

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
