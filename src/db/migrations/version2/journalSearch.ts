import type { Subject } from "./subject";

/** No rows are copied: `rebuildDerivedData` fills `note_words` after a migration. */
export const journalSearch: Subject = {
  schema: `
    CREATE INDEX workouts_by_title ON workouts (
      json_object('name', name, 'muscleGroup', muscleGroup, 'templateId', templateId,
        'programId', programId, 'programDay', iif(templateId IS NULL, programDay, NULL)),
      startedAt, id) WHERE state = 'completed';

    -- One row per completed workout with a note, on itself or on a set.
    CREATE TABLE note_words (
      startedAt INTEGER NOT NULL,
      workoutId TEXT NOT NULL UNIQUE REFERENCES workouts ON DELETE CASCADE,
      words TEXT NOT NULL,
      PRIMARY KEY (startedAt, workoutId)
    ) STRICT, WITHOUT ROWID;`,
};
