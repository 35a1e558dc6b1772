import type { Units } from "../../catalog/types";
import type { NewSet } from "../../training/types";

export type Tracker = "Strong" | "Hevy" | "FitNotes" | "Detent";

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
}

/** `drop` and `failure` are stored as working sets, with a label in the note. */
export type FileSetType = NewSet["type"] | "drop" | "failure";

export interface FileSet extends Pick<NewSet, "reps" | "source" | "note"> {
  exercise: FileExercise;
  type: FileSetType;
  /** Rating of perceived exertion. */
  rpe: number | null;
  weight: number;
  /** Null where the file doesn't say. */
  units: Units | null;
}

export interface FileWorkout {
  id: string | null;
  /** The tracker and the start. Null for a workout first logged in Detent. */
  sourceKey: string | null;
  start: WallTime;
  utcOffsetMin: number | null;
  durationSec: number | null;
  name: string;
  category: string;
  note: string;
  sets: FileSet[];
}

export const SKIP_REASONS = ["rest", "timed", "noReps", "notASet"] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** A tracker's export, read but not yet matched to the catalog. */
export interface TrainingLog {
  tracker: Tracker;
  /** Oldest first. Each has at least one set. */
  workouts: FileWorkout[];
  needsUnits: boolean;
  /** The numbers of the rows that are not sets. */
  skipped: Record<SkipReason, number[]>;
}
