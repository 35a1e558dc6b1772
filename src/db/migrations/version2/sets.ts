import { moveImportedNotesToFields } from "./importedNotes";
import type { Subject } from "./subject";

export const sets: Subject = {
  schema: `
    CREATE TABLE sets (
      workoutId TEXT NOT NULL,
      id TEXT NOT NULL,
      exerciseId TEXT NOT NULL,
      plannedSetId INTEGER,
      sequence INTEGER NOT NULL,
      kind TEXT NOT NULL,
      reps INTEGER NOT NULL CHECK (reps >= 0),
      seconds INTEGER CHECK (seconds IS NULL OR seconds >= 0 AND reps = 0),
      weightKg REAL NOT NULL CHECK (weightKg >= 0),
      rpe REAL,
      supersetId INTEGER,
      source TEXT NOT NULL,
      note TEXT NOT NULL,
      completedAt INTEGER NOT NULL,
      -- changeSets derives the remaining columns.
      setNo INTEGER NOT NULL CHECK (setNo >= 1),
      weightKey INTEGER NOT NULL,
      workoutStartedAt INTEGER NOT NULL,
      -- The metric, and the reps or seconds. Both are null unless the set counts for records.
      recordMetric TEXT,
      recordAmount INTEGER,
      PRIMARY KEY (workoutId, id),
      FOREIGN KEY (workoutId, workoutStartedAt) REFERENCES workouts (id, startedAt)
        ON UPDATE CASCADE ON DELETE CASCADE,
      FOREIGN KEY (workoutId, plannedSetId) REFERENCES planned_sets
    ) STRICT, WITHOUT ROWID;
    -- The first entry at each weight is that weight's record, however long the history.
    CREATE INDEX sets_best_first ON sets
      (exerciseId, recordMetric, weightKey, recordAmount DESC, workoutStartedAt, workoutId, sequence)
      WHERE recordMetric IS NOT NULL;`,

  copyRows: `
    INSERT INTO sets (workoutId, id, exerciseId, plannedSetId, sequence, kind, reps, weightKg,
      source, note, completedAt, setNo, weightKey, workoutStartedAt, recordMetric, recordAmount)
    SELECT s.workoutId, s.id, s.exerciseId, planned.id, s.sequence, s.type, s.reps, s.weightKg,
      s.source, s.note, s.completedAt, s.setNo, s.weightKey,
      workout.startedAt,
      iif(s.type = 'working' AND s.reps > 0, 'reps', NULL),
      iif(s.type = 'working' AND s.reps > 0, s.reps, NULL)
    FROM v1_sets AS s
    LEFT JOIN v1_workouts AS workout ON workout.id = s.workoutId
    LEFT JOIN v1_planned_sets AS planned ON planned.workoutId = s.workoutId AND planned.setId = s.id;`,

  convertRows: moveImportedNotesToFields,
};
