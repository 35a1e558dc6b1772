import type { Language, MuscleGroup, Units } from "../../catalog/types";
import type { ComparedSet } from "../../db/history/importVersions";
import type { LocalDay, LoggedSet, Workout } from "../../training/types";
import type {
  FileExercise,
  FileSet,
  FileWorkout,
  TrainingLog,
  WallTime,
} from "../csv/types";

/** How the user counted the weight of two dumbbells. */
export interface PairRule {
  /** The weights are the pair's sum. */
  halved: boolean;
  /** Before this day, the opposite of `halved` applies. */
  changedOn: LocalDay | null;
}

/** What becomes of one of the file's exercises. The preview can change it. */
export interface Choice {
  exercise: FileExercise;
  /** Null makes a new custom exercise of it, in `muscleGroup`. */
  exerciseId: string | null;
  muscleGroup: MuscleGroup;
  /** Null follows the draft's rule. */
  pairRule: PairRule | null;
  /** The catalog's exercise of this name, whether or not it is chosen. */
  suggestedId: string | null;
  /** Only the user knows whether it was done with dumbbells. */
  unsure: boolean;
}

export type StoredSet = ComparedSet &
  Pick<LoggedSet, "weightKg" | "supersetId" | "note">;

/** A workout of the journal that one of the file's may duplicate. */
export interface StoredWorkout extends Pick<
  Workout,
  "id" | "sourceKey" | "startedAt" | "endedAt" | "editedAt"
> {
  /** As first imported, if it was imported. */
  wallStart: WallTime;
  currentSets: StoredSet[];
  /** Its sets after each import that wrote to it, oldest first, without the user's edits. */
  importedVersions: ComparedSet[][];
}

export const RESOLUTIONS = ["skip", "replace", "keepBoth"] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

/** An import that has written nothing yet. */
export interface ImportDraft {
  fileName: string;
  log: TrainingLog;
  /** The language of the labels that the import adds to set notes. */
  language: Language;
  today: LocalDay;
  candidates: ReadonlyMap<FileWorkout, StoredWorkout[]>;
  /** The custom exercises that take two dumbbells. */
  customPairIds: ReadonlySet<string>;

  // The user's answers.
  choices: Choice[];
  /** For weights that have no unit in the file. */
  units: Units | null;
  /** Null takes weights as one dumbbell's. */
  pairRule: PairRule | null;
  /** A duplicate that is not in it is skipped. */
  resolutions: ReadonlyMap<FileWorkout, Resolution>;
  includesFuture: boolean;
}

export interface PlannedSet {
  read: FileSet;
  choice: Choice;
  /** The magnitude of the file's weight. */
  loggedKg: number;
  /** Halved if it is a pair's sum, and 0 if the file's weight is negative. */
  weightKg: number;
}

/** One of the file's workouts with the user's answers applied. */
export interface ConvertedWorkout {
  read: FileWorkout;
  day: LocalDay;
  fileSets: PlannedSet[];
}

export interface PlannedWorkout extends ConvertedWorkout {
  /** Those of `fileSets` that the import writes. */
  sets: PlannedSet[];
  /** The stored workout that they join or take over. Null for a new workout. */
  target: { id: string; isReplaced: boolean } | null;
}

export interface Duplicate extends ConvertedWorkout {
  stored: StoredWorkout;
  hasSameSets: boolean;
  resolution: Resolution;
}

export interface ExercisePreview {
  choice: Choice;
  /** The rule in effect, whether the choice's or the draft's. */
  pairRule: PairRule;
  setCount: number;
  heaviestKg: number;
}

/** Only what is new. The preview shows it, and the import writes it. */
export interface ImportPlan {
  workouts: PlannedWorkout[];
  /** The most used first. */
  exercises: ExercisePreview[];
  setCount: number;
  days: LocalDay[];
  /** The workouts that were imported from this tracker before, and have not changed. */
  knownCount: number;
  /** The other workouts that the journal seems to have. */
  duplicates: Duplicate[];
  futureDays: LocalDay[];
  /** The exercise that illustrates the question about pairs. Null if there is nothing to ask. */
  pairExercise: FileExercise | null;
}
