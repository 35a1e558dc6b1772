import type { Range } from "../training/limits";

// Far past anything that a person logs. A value outside them is a damaged one.
export const FILE_REPS: Range = { min: 0, max: 100_000 };
/** In the file's own unit. Assisted exercises are logged below zero. */
export const FILE_WEIGHT: Range = { min: -5000, max: 5000 };
export const FILE_DURATION_SEC: Range = { min: 1, max: 10 * 366 * 86_400 };
export const FILE_INSTANT: Range = { min: 0, max: Date.UTC(2200, 0) };
export const UTC_OFFSET_MIN: Range = { min: -18 * 60, max: 18 * 60 };

/** The value if it lies in the range, and otherwise null. */
export function within(value: number | null, range: Range): number | null {
  return value !== null && value >= range.min && value <= range.max
    ? value
    : null;
}
