import type { ExerciseTraits } from "../../catalog/exercises";
import type { Units } from "../../catalog/types";
import type { NewSet, SetKind } from "../../training/types";

export type Tracker =
  "Strong" | "Hevy" | "FitNotes" | "Fitbod" | "Detent" | "Spreadsheet";

/** What a clock on the wall showed, in milliseconds, counted as if it were UTC. */
export type WallTime = number;

export interface FileExercise {
  /** Tells it from the file's other exercises, and stays the same in later exports. */
  key: string;
  name: string;
  /** The file's own word for the muscle group, if it has one. */
  category: string;
  /** Only Detent's CSV has ids. */
  id: string | null;
  /** Null if the file does not say how the exercise is loaded. */
  statedTraits: Omit<ExerciseTraits, "metric"> | null;
}

export type FileSetType = SetKind | "failure";

export interface FileWeight {
  /** Negative for assistance, in some trackers. */
  value: number;
  /** Null where the file doesn't say. */
  units: Units | null;
}

export interface FileSet extends Pick<
  NewSet,
  "reps" | "seconds" | "supersetId" | "source" | "note"
> {
  exercise: FileExercise;
  type: FileSetType;
  /** Rating of perceived exertion. */
  rpe: number | null;
  weight: FileWeight;
  /** The time of a set that has reps too. */
  noteSeconds: number | null;
}

export interface FileWorkout {
  id: string | null;
  /** The tracker and the start. Null for a workout first logged in Detent. */
  sourceKey: string | null;
  start: WallTime;
  utcOffsetMin: number;
  durationSec: number | null;
  name: string;
  category: string;
  note: string;
  sets: FileSet[];
}

/** Why a row is left out. */
const SKIP_REASONS = [
  "rest",
  "distance",
  "noReps",
  "notASet",
  "repeated",
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The last two concern rows that are imported, less one value. */
export const REPORT_REASONS = [
  ...SKIP_REASONS,
  "unknownType",
  "unusedValue",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface RowReport {
  count: number;
  firstRows: number[];
}

export type ReportRow = (reason: ReportReason, rowNumber: number) => void;

/** A tracker's export, read but not yet matched to the catalog. */
export interface TrainingLog {
  tracker: Tracker;
  /** Oldest first. Each has at least one set. */
  workouts: FileWorkout[];
  needsUnits: boolean;
  rowReports: Partial<Record<ReportReason, RowReport>>;
  /** The titles of the unknown columns that hold values. */
  ignoredColumns: string[];
}
