import type { Subject } from "./subject";

export const journalSearch: Subject = {
  schema: `
    CREATE INDEX workouts_by_title ON workouts (
      json_object('name', name, 'muscleGroup', muscleGroup, 'templateId', templateId,
        'programId', programId, 'programDay', iif(templateId IS NULL, programDay, NULL)),
      startedAt, id) WHERE state = 'completed';
    CREATE INDEX workouts_with_note ON workouts (startedAt, id, note, state) WHERE note <> '';
    CREATE INDEX sets_with_note ON sets (workoutStartedAt, note) WHERE note <> '';`,
};
