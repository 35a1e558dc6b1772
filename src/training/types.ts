import type {
  DumbbellModel,
  Language,
  Level,
  MuscleGroup,
  Units,
} from "../catalog/types";

/** Milliseconds since 1970. */
export type Instant = number;

/** A calendar day, as YYYY-MM-DD. */
export type LocalDay = string;

/** The weights that a dial offers, in kilograms, lightest first. */
export type DialSteps = readonly number[];

export interface Profile {
  id: string;
  units: Units;
  /** Null follows the device. */
  language: Language | null;
  dumbbellModel: DumbbellModel;
  bodyWeightKg: number | null;
  healthSync: boolean;
  restDefaultSec: number;
  experience: Level;
  hasBench: boolean;
  voiceCoach: boolean;
}

export interface OwnExercise {
  id: string;
  name: string;
  muscleGroup: MuscleGroup;
  cues: string[];
  archived: boolean;
}

export interface TemplateItem {
  exerciseId: string;
  targetSets: number;
  targetReps: number;
  /** Null lets the trainer suggest. */
  weightKg: number | null;
  /** The weight applies the first time only, and then the trainer takes over. */
  weightOnce: boolean;
}

export interface Template {
  id: string;
  name: string;
  muscleGroup: MuscleGroup;
  source: "builtin" | "user";
  /** For a template made by "Plan next", what it was planned from. */
  plannedFrom: string | null;
  items: TemplateItem[];
}

export type WorkoutSource =
  | { kind: "template"; templateId: string }
  | { kind: "challenge"; day: number }
  | { kind: "repeat"; workoutId: string };

export const HEALTH_SYNC_STATES = [
  "pending",
  "synced",
  "failed",
  "off",
] as const;
export type HealthSyncState = (typeof HEALTH_SYNC_STATES)[number];

export interface WorkoutTotals {
  setCount: number;
  repCount: number;
  volumeKg: number;
  caloriesEst: number;
}

export interface Workout extends WorkoutTotals {
  id: string;
  state: "in_progress" | "completed" | "discarded";
  /** Null where the catalog names it, so that the name follows the language. */
  name: string | null;
  muscleGroup: MuscleGroup;
  templateId: string | null;
  challengeDay: number | null;
  enrollmentId: string | null;
  startedAt: Instant;
  endedAt: Instant | null;
  /** The last write, from which the 12-hour rule counts. */
  updatedAt: Instant;
  /** The last change that the user made after it was completed. */
  editedAt: Instant | null;
  localDay: LocalDay;
  utcOffsetMin: number;
  bodyWeightKg: number | null;
  note: string;
  healthSyncState: HealthSyncState;
  healthRecordId: string | null;
  importBatchId: string | null;
  sourceKey: string | null;
}

export interface Lift {
  reps: number;
  /** One dumbbell, unrounded. */
  weightKg: number;
}

export type SetSource = "manual" | "sensor" | "sensor_edited";

export interface SetValues extends Lift {
  source: SetSource;
}

/** A set as it is handed to the database, which works out the rest. */
export interface NewSet extends SetValues {
  id: string;
  exerciseId: string;
  planItemId: number | null;
  /** Orders a workout's sets. It may have gaps. */
  sequence: number;
  type: "working" | "warmup";
  note: string;
  completedAt: Instant;
}

export interface LoggedSet extends NewSet {
  workoutId: string;
  /** Counts from 1 within the workout's sets of this exercise. */
  setNo: number;
  weightKey: number;
}

export type RecordKind = "max_weight" | "max_reps_at_weight" | "max_volume";

export interface PersonalRecord extends Lift {
  exerciseId: string;
  kind: RecordKind;
  /** Kilograms, or reps for `max_reps_at_weight`. */
  value: number;
  weightKey: number;
  setId: string;
  workoutId: string;
  achievedAt: Instant;
}

export interface NewRecord extends PersonalRecord {
  /** The value that it beat. */
  previousValue: number;
}

/** Why the trainer suggests what it does. */
export const ADVICE = [
  "first_time",
  "heavy_start",
  "step_up",
  "big_step_up",
  "hold",
  "closing_in",
  "build_up",
  "step_back",
  "too_heavy",
  "after_break",
  "reps_before_jump",
  "reps_before_retry",
  "reps_at_top",
  "new_rep_target",
  "nearest_step",
  "own_weight",
  "nearest_to_own",
  "planned",
  "repeat",
] as const;
export type Advice = (typeof ADVICE)[number];

export interface PlannedExercise {
  exerciseId: string;
  targetSets: number;
  /** What the template asks for. */
  baseReps: number;
  /** What to aim at today, with any reps that the trainer added. */
  targetReps: number;
  weightKg: number;
  advice: Advice;
}

export interface PlanItem extends PlannedExercise {
  /** Unique within its workout. */
  id: number;
  extraSets: number;
  skippedSets: number;
}

/** Where a workout stands. It is stored after every step. */
export interface Plan {
  items: PlanItem[];
  /** Null once no set is left. */
  currentItemId: number | null;
  restSec: number;
  restDeadline: Instant | null;
}

export interface LiveWorkout {
  workout: Workout;
  plan: Plan;
  sets: LoggedSet[];
}

/** An exercise's working sets in one earlier workout. */
export interface Outing {
  startedAt: Instant;
  localDay: LocalDay;
  /** Null where it followed no plan, as in an import. */
  targets: Pick<
    PlannedExercise,
    "targetSets" | "baseReps" | "targetReps"
  > | null;
  sets: Lift[];
}

export interface Enrollment {
  id: string;
  startedAt: Instant;
  currentDay: number;
  status: "active" | "completed" | "abandoned";
  /** The latest of the start, the last challenge workout and the last resume. */
  lastActiveAt: Instant;
}

/** An exercise's best set on a challenge day. */
export interface ChallengeLift extends Lift {
  exerciseId: string;
}

/** What a challenge day came to. It outlives the workout's deletion. */
export interface ChallengeResult {
  enrollmentId: string;
  day: number;
  workoutId: string | null;
  localDay: LocalDay;
  durationSec: number;
  setCount: number;
  volumeKg: number;
  lifts: ChallengeLift[];
}
