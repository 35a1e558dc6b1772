import metadata from "./data/exercises.json";
import de from "./data/text/de.json";
import en from "./data/text/en.json";
import es from "./data/text/es.json";
import fr from "./data/text/fr.json";
import it from "./data/text/it.json";
import type {
  Exercise,
  ExerciseMetadata,
  ExerciseText,
  Language,
  LoadType,
  Muscle,
  MuscleGroup,
} from "./types";

/** The tests check the JSON against a schema, so launch need not. */
export const EXERCISE_METADATA = metadata as ExerciseMetadata[];

const METADATA_BY_ID = new Map(
  EXERCISE_METADATA.map((entry) => [entry.id, entry]),
);

const TEXTS: Record<Language, Record<string, ExerciseText>> = {
  en,
  fr,
  de,
  es,
  it,
};

/** About the catalog's median, for exercises that it does not know. */
const CUSTOM_CALORIES_PER_REP = 0.9;

const MUSCLES_OF_GROUP: Record<MuscleGroup, Muscle[]> = {
  chest: ["chest"],
  back: ["lats", "upperBack"],
  shoulders: ["frontDelt", "sideDelt", "rearDelt"],
  biceps: ["biceps"],
  triceps: ["triceps"],
  legs: ["quads", "glutes", "hamstrings"],
  core: ["abs", "obliques"],
  full_body: ["quads", "glutes", "upperBack", "frontDelt", "abs"],
};

export function findBundledMetadata(id: string): ExerciseMetadata | undefined {
  return METADATA_BY_ID.get(id);
}

export function getBundledExercises(language: Language): Exercise[] {
  return EXERCISE_METADATA.map((entry) => ({
    ...entry,
    ...(TEXTS[language][entry.id] as ExerciseText),
    bundled: true,
  }));
}

/** Returns the name in each language, or none for a custom exercise. */
export function getBundledNames(exerciseId: string): string[] {
  return Object.values(TEXTS).flatMap((texts) => texts[exerciseId]?.name ?? []);
}

/** What the user states about how a custom exercise is logged. */
export type ExerciseTraits = Pick<
  ExerciseMetadata,
  "metric" | "loadType" | "dumbbells" | "perSide"
>;

export const DEFAULT_EXERCISE_TRAITS: ExerciseTraits = {
  metric: "reps",
  loadType: "dumbbell",
  dumbbells: 2,
  perSide: false,
};

const CUSTOM_START_WEIGHTS_KG: Record<LoadType, number> = {
  dumbbell: 5,
  bodyweight: 0,
  assisted: 20,
  external: 10,
};

/** Fills in what the user is not asked about a custom exercise. */
export function fromCustomExercise({
  id,
  name,
  muscleGroup,
  cues,
  metric,
  loadType,
  dumbbells,
  perSide,
}: Pick<Exercise, "id" | "name" | "muscleGroup" | "cues"> &
  ExerciseTraits): Exercise {
  return {
    id,
    name,
    muscleGroup,
    cues,
    setup: "",
    breathing: "",
    mistake: "",
    category: "strength",
    pattern: "isolation",
    family: null,
    primaryMuscles: MUSCLES_OF_GROUP[muscleGroup],
    secondaryMuscles: [],
    metric,
    loadType,
    dumbbells,
    perSide,
    alternatesSides: false,
    equipment: [],
    isOnFloor: false,
    loadedJoints: [],
    cautions: [],
    allowsOneDumbbell: false,
    allowsBodyweight: true,
    level: "beginner",
    easierId: null,
    harderId: null,
    startWeightKg: CUSTOM_START_WEIGHTS_KG[loadType],
    startTarget: metric === "reps" ? 10 : 30,
    secondsPerRep: 4,
    caloriesPerRepFactor: CUSTOM_CALORIES_PER_REP,
    videoPath: null,
    bundled: false,
  };
}
