import { WEIGHT_KG, type Range } from "../training/limits";

const BYTES_PER_MB = 1_000_000;

export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * BYTES_PER_MB;

// Limit of the JSON in a zipped backup, which Restore holds in memory.
export const MAX_UNZIPPED_MB = 200;
export const MAX_UNZIPPED_BYTES = MAX_UNZIPPED_MB * BYTES_PER_MB;

// Limits of the history after an import. They leave a zipped backup enough
// capacity for a lifetime of workouts that are logged later.
export const MAX_SET_COUNT = 200_000;
export const MAX_HISTORY_MB = 45;
export const MAX_HISTORY_BYTES = MAX_HISTORY_MB * BYTES_PER_MB;

// Far past anything that a person logs. A value outside them is a damaged one.
export const FILE_REPS: Range = { min: 0, max: 100_000 };
/** Assisted exercises are logged with a negative weight. */
export const FILE_WEIGHT_KG: Range = {
  min: -WEIGHT_KG.max,
  max: WEIGHT_KG.max,
};
export const FILE_DURATION_SEC: Range = { min: 1, max: 10 * 366 * 86_400 };
export const FILE_INSTANT: Range = { min: 0, max: Date.UTC(2200, 0) };
export const UTC_OFFSET_MIN: Range = { min: -18 * 60, max: 18 * 60 };

/** The value if it lies in the range, and otherwise null. */
export function within(value: number | null, range: Range): number | null {
  return value !== null && value >= range.min && value <= range.max
    ? value
    : null;
}
