import { WEIGHT_KG, type Range } from "../training/limits";
import type { TransferErrorDetails } from "./errors";

const BYTES_PER_MB = 1_000_000;

export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * BYTES_PER_MB;

// Limit of the JSON in a zipped backup, which Restore holds in memory.
export const MAX_UNZIPPED_MB = 200;
export const MAX_UNZIPPED_BYTES = MAX_UNZIPPED_MB * BYTES_PER_MB;

// Limits of the history after an import. They leave a zipped backup enough
// capacity for a lifetime of workouts that are logged later.
export const MAX_SET_COUNT = 200_000;
const MAX_HISTORY_MB = 55;
export const MAX_HISTORY_BYTES = MAX_HISTORY_MB * BYTES_PER_MB;
/** Allows each set a rest timer's row and a note's. */
export const MAX_FILE_ROW_COUNT = 3 * MAX_SET_COUNT;

export const HISTORY_FULL: TransferErrorDetails = {
  code: "historyFull",
  maxSetCount: MAX_SET_COUNT,
  limitMb: MAX_HISTORY_MB,
};

// Far past anything that a person logs. A value outside them is a damaged one.
export const FILE_REPS: Range = { min: 0, max: 100_000 };
/** Assisted exercises are logged with a negative weight. */
export const FILE_WEIGHT_KG: Range = {
  min: -WEIGHT_KG.max,
  max: WEIGHT_KG.max,
};
export const FILE_SET_SECONDS: Range = { min: 0, max: 86_400 };
export const FILE_DURATION_SEC: Range = { min: 1, max: 10 * 366 * 86_400 };
export const FILE_INSTANT: Range = {
  min: Date.UTC(1950, 0),
  max: Date.UTC(9999, 0),
};
/** SQLite's date range: with a wrong device clock, the app can store any of it. */
export const STORED_INSTANT: Range = {
  min: Date.parse("0000-01-01"),
  max: Date.UTC(10_000, 0) - 1,
};
export const UTC_OFFSET_MIN: Range = { min: -18 * 60, max: 18 * 60 };

/** The value if it lies in the range, and otherwise null. */
export function within(value: number | null, range: Range): number | null {
  return value !== null && value >= range.min && value <= range.max
    ? value
    : null;
}
