import facts from "./data/exercises.json";
import de from "./data/text/de.json";
import en from "./data/text/en.json";
import es from "./data/text/es.json";
import fr from "./data/text/fr.json";
import it from "./data/text/it.json";
import type {
  Exercise,
  ExerciseFacts,
  ExerciseText,
  Language,
  Muscle,
  MuscleGroup,
} from "./types";

/** The tests check the JSON against a schema, so launch need not. */
export const EXERCISE_FACTS = facts as ExerciseFacts[];

const FACTS_BY_ID = new Map(EXERCISE_FACTS.map((entry) => [entry.id, entry]));

const TEXTS: Record<Language, Record<string, ExerciseText>> = {
  en,
  fr,
  de,
  es,
  it,
};

/** About the catalog's median, for exercises that it does not know. */
const OWN_CALORIES_PER_REP = 0.9;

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

export function bundledFacts(id: string): ExerciseFacts | undefined {
  return FACTS_BY_ID.get(id);
}

export function caloriesPerRep(exerciseId: string): number {
  return bundledFacts(exerciseId)?.caloriesPerRepFactor ?? OWN_CALORIES_PER_REP;
}

export function bundledExercises(language: Language): Exercise[] {
  return EXERCISE_FACTS.map((entry) => ({
    ...entry,
    ...(TEXTS[language][entry.id] as ExerciseText),
    bundled: true,
  }));
}

/** Fills in what the user is not asked about their own exercise. */
export function fromOwnExercise({
  id,
  name,
  muscleGroup,
  cues,
}: Pick<Exercise, "id" | "name" | "muscleGroup" | "cues">): Exercise {
  return {
    id,
    name,
    muscleGroup,
    cues,
    setup: "",
    breathing: "",
    mistake: "",
    pattern: "isolation",
    primaryMuscles: MUSCLES_OF_GROUP[muscleGroup],
    secondaryMuscles: [],
    dumbbells: 2,
    perSide: false,
    needsBench: false,
    allowsBodyweight: true,
    level: "beginner",
    startWeightKg: 5,
    caloriesPerRepFactor: OWN_CALORIES_PER_REP,
    videoPath: null,
    bundled: false,
  };
}
