import type { Subject } from "./subject";

export const provisionalSets: Subject = {
  schema: `
    -- Sets of the workout in progress that were paced, and are not confirmed yet.
    CREATE TABLE provisional_sets (
      workoutId TEXT NOT NULL,
      setId TEXT NOT NULL,
      PRIMARY KEY (workoutId, setId),
      FOREIGN KEY (workoutId, setId) REFERENCES sets ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID;`,
};
