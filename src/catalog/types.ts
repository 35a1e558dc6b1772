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

export const DUMBBELL_MODELS = ["manual_a", "manual_b", "connected"] as const;
export type DumbbellModel = (typeof DUMBBELL_MODELS)[number];

export const UNITS = ["lb", "kg"] as const;
export type Units = (typeof UNITS)[number];

/** What is true of an exercise in every language. */
export interface ExerciseFacts {
  id: string;
  muscleGroup: MuscleGroup;
  pattern: Pattern;
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  dumbbells: 1 | 2;
  /** One side works at a time, so reps are counted per side. */
  perSide: boolean;
  needsBench: boolean;
  /** It can be done unloaded, so a weight of 0 is allowed. */
  allowsBodyweight: boolean;
  level: Level;
  /** One dumbbell, for a beginner's set of ten. */
  startWeightKg: number;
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
export interface Exercise extends ExerciseFacts, ExerciseText {
  bundled: boolean;
}

export interface CatalogItem {
  exerciseId: string;
  targetSets: number;
  targetReps: number;
  /** Takes the place of a bench exercise for a user who has no bench. */
  noBenchExerciseId?: string;
}

export interface BuiltInWorkout {
  id: string;
  name: Localized;
  muscleGroup: MuscleGroup;
  items: CatalogItem[];
}

export interface ChallengeDay {
  day: number;
  title: Localized;
  note: Localized;
  items: CatalogItem[];
}
