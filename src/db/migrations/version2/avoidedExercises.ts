import type { Subject } from "./subject";

export const avoidedExercises: Subject = {
  schema: `
    -- Exercises that the user reported as painful.
    CREATE TABLE avoided_exercises (exerciseId TEXT PRIMARY KEY) STRICT;`,
};
