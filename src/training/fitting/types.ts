import type { ExerciseMetadata, Level } from "../../catalog/types";
import type { DumbbellCount } from "../equipment/restrictions";
import type { Replacements } from "../templates/savedSwaps";
import type { TemplateItem } from "../types";

/** The items of each day of a program. */
export type ProgramDays = readonly (readonly TemplateItem[])[];

export interface FitContext {
  getExercise: (id: string) => ExerciseMetadata;
  canDo: (exercise: ExerciseMetadata) => boolean;
  savedSwaps: Replacements;
  experience: Level;
  defaultRestSec: number;
  /** A guided warm-up takes its share of the minutes. */
  guidedWarmUp: boolean;
  /** Supersets leave room for more sets. */
  dialFreeSupersets: boolean;
  /** How many weights can stay dialed at once. */
  independentDumbbellCount: DumbbellCount;
}

export interface FitOptions {
  /** Null sets no limit. */
  minutes: number | null;
  /** Every day of the program that the workout belongs to, its own included. */
  programDays?: ProgramDays;
}

/**
 * `exerciseId` is the original exercise. An "unsuitable" one has no replacement
 * that the user can do; "removed" and "shortened" save time.
 */
export type FitChange = { exerciseId: string } & (
  | { kind: "replaced"; replacementId: string }
  | { kind: "unsuitable" }
  | { kind: "removed" }
  | { kind: "shortened"; originalSetCount: number; setCount: number }
);

export interface FittedWorkout {
  items: TemplateItem[];
  changes: FitChange[];
}
