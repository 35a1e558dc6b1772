export const LANGUAGES = ["en", "fr", "de", "es", "it"] as const;
export type Language = (typeof LANGUAGES)[number];
export type Localized = Record<Language, string>;

export const MUSCLE_GROUPS = [
  "chest",
  "back",
  "shoulders",
  "biceps",
  "triceps",
  "legs",
  "core",
  "full_body",
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const MUSCLES = [
  "chest",
  "abs",
  "obliques",
  "serratus",
  "lats",
  "traps",
  "upperBack",
  "lowerBack",
  "glutes",
  "frontDelt",
  "sideDelt",
  "rearDelt",
  "biceps",
  "triceps",
  "forearms",
  "quads",
  "adductors",
  "hamstrings",
  "calves",
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const LEVELS = ["beginner", "intermediate", "advanced"] as const;
export type Level = (typeof LEVELS)[number];

export const PATTERNS = [
  "push",
  "pull",
  "squat",
  "hinge",
  "core",
  "isolation",
] as const;
export type Pattern = (typeof PATTERNS)[number];

export const NAMED_MODELS = ["manual_a", "manual_b", "connected"] as const;
export type NamedModel = (typeof NAMED_MODELS)[number];

export const DUMBBELL_MODELS = [...NAMED_MODELS, "other"] as const;
export type DumbbellModel = (typeof DUMBBELL_MODELS)[number];

export const UNITS = ["lb", "kg"] as const;
export type Units = (typeof UNITS)[number];

export const METRICS = ["reps", "duration"] as const;
export type Metric = (typeof METRICS)[number];

/**
 * What a set's weight means: a dial step, weight added to the body, assistance
 * (less is better), or the load of other equipment.
 */
export const LOAD_TYPES = [
  "dumbbell",
  "bodyweight",
  "assisted",
  "external",
] as const;
export type LoadType = (typeof LOAD_TYPES)[number];

export const CATEGORIES = ["strength", "warmup", "stretch"] as const;
export type Category = (typeof CATEGORIES)[number];

/** Finer than `Pattern`: the exercises of a family are versions of one movement. */
export const MOVEMENT_FAMILIES = [
  "horizontalPress",
  "verticalPress",
  "dip",
  "fly",
  "row",
  "verticalPull",
  "pullover",
  "shrug",
  "highPull",
  "lateralRaise",
  "frontRaise",
  "rearDeltRaise",
  "externalRotation",
  "curl",
  "wristCurl",
  "tricepsExtension",
  "kickback",
  "squat",
  "lunge",
  "deadlift",
  "bridge",
  "hipIsolation",
  "calfRaise",
  "crunch",
  "legRaise",
  "plank",
  "rotation",
  "sideBend",
  "carry",
  "squatToPress",
  "olympicLift",
  "mobility",
] as const;
export type MovementFamily = (typeof MOVEMENT_FAMILIES)[number];

/** What an exercise needs besides dumbbells and a mat. */
export const EQUIPMENT = [
  "chair",
  "wall",
  "box",
  "flatBench",
  "inclineBench",
  "declineBench",
  "pullUpBar",
  "dipBars",
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const JOINTS = ["knee", "shoulder", "lowerBack", "wrist"] as const;
export type Joint = (typeof JOINTS)[number];

/** The ways in which an exercise risks a selector dumbbell's plates coming loose. */
export const CAUTIONS = [
  "overhead",
  "fastLift",
  "plateGrip",
  "plateContact",
  "bodySupport",
] as const;
export type Caution = (typeof CAUTIONS)[number];

/** What is true of an exercise in every language. */
export interface ExerciseMetadata {
  id: string;
  category: Category;
  muscleGroup: MuscleGroup;
  pattern: Pattern;
  /** Null for a custom exercise, whose movement is unknown. */
  family: MovementFamily | null;
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  metric: Metric;
  loadType: LoadType;
  /** 0 unless `loadType` is "dumbbell". */
  dumbbells: 0 | 1 | 2;
  /** `dumbbells` is 2, but the same sets and reps also work with one. */
  allowsOneDumbbell: boolean;
  /** It can be done unloaded, so a weight of 0 is allowed. */
  allowsBodyweight: boolean;
  equipment: Equipment[];
  /** One side works at a time, so reps or seconds are counted per side. */
  perSide: boolean;
  /** With `perSide`: the side changes on every rep, not once in mid-set. */
  alternatesSides: boolean;
  /** It requires getting down on the floor. */
  isOnFloor: boolean;
  /** A user who spares one of these joints should avoid the exercise. */
  loadedJoints: Joint[];
  cautions: Caution[];
  level: Level;
  /** The next variation down. It may differ in equipment, metric and muscle group. */
  easierId: string | null;
  /** The next variation up, which may differ likewise. */
  harderId: string | null;
  /** One dumbbell, for a beginner's set of `startTarget`. */
  startWeightKg: number;
  /** A beginner's first set: reps or seconds, according to `metric`. */
  startTarget: number;
  /** The tempo, for one side if `perSide`. In a timed set, this many seconds count as one rep for calories. */
  secondsPerRep: number;
  /** Kilocalories per logged rep, for a 70 kg lifter. */
  caloriesPerRepFactor: number;
  /** Relative to the clips' base URL; `{theme}` stands for light or dark. */
  videoPath: string | null;
}

export interface ExerciseText {
  name: string;
  setup: string;
  cues: string[];
  breathing: string;
  mistake: string;
}

/** An exercise in one language. The user's own leave some texts empty. */
export interface Exercise extends ExerciseMetadata, ExerciseText {
  bundled: boolean;
}

export type CatalogTarget =
  | {
      targetReps: number;
      /** Makes the target a range, from `targetReps` to this. */
      maxReps?: number;
    }
  | { targetSeconds: number; maxSeconds?: number };

/** Straight working sets of one exercise. */
export type CatalogItem = CatalogTarget & {
  exerciseId: string;
  targetSets: number;
  /** Replaces the profile's default rest. */
  restSec?: number;
  /** Adjacent items with the same id form a superset. */
  supersetId?: number;
  /** Takes this item's position for a user who can do it. It needs more than the default equipment. */
  preferred?: CatalogTarget & { exerciseId: string };
};

export interface BuiltInWorkout {
  id: string;
  name: Localized;
  muscleGroup: MuscleGroup;
  items: CatalogItem[];
}
