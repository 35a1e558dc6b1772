import type { Subject } from "./subject";

const COPIED_COLUMNS = `id, state, name, muscleGroup, templateId, enrollmentId,
  startedAt, endedAt, updatedAt, editedAt, localDay, utcOffsetMin, bodyWeightKg, note,
  healthSyncState, healthRecordId, importBatchId, sourceKey`;

export const workouts: Subject = {
  schema: `
    CREATE TABLE workouts (
      id TEXT PRIMARY KEY,
      state TEXT NOT NULL CHECK (state IN ('in_progress', 'completed', 'discarded')),
      name TEXT,
      muscleGroup TEXT NOT NULL,
      templateId TEXT,
      programId TEXT,
      programDay INTEGER CHECK (programDay >= 1),
      enrollmentId TEXT REFERENCES enrollments,
      startedAt INTEGER NOT NULL,
      endedAt INTEGER CHECK (endedAt > startedAt),
      updatedAt INTEGER NOT NULL,
      editedAt INTEGER,
      localDay TEXT NOT NULL CHECK (localDay IS date(localDay)),
      utcOffsetMin INTEGER NOT NULL,
      bodyWeightKg REAL CHECK (bodyWeightKg > 0),
      note TEXT NOT NULL,
      setCount INTEGER NOT NULL DEFAULT 0,
      repCount INTEGER NOT NULL DEFAULT 0,
      holdSec INTEGER NOT NULL DEFAULT 0,
      volumeKg REAL NOT NULL DEFAULT 0,
      caloriesEst REAL NOT NULL DEFAULT 0,
      healthSyncState TEXT NOT NULL CHECK (healthSyncState IN ('pending', 'synced', 'failed', 'off')),
      healthRecordId TEXT,
      importBatchId TEXT REFERENCES import_batches,
      sourceKey TEXT UNIQUE,
      CHECK (state <> 'completed' OR endedAt IS NOT NULL)
    ) STRICT;
    CREATE UNIQUE INDEX one_active_workout ON workouts (state) WHERE state = 'in_progress';
    -- The total order of workouts, which lists and records share.
    CREATE UNIQUE INDEX workouts_in_order ON workouts (startedAt, id);
    CREATE INDEX workouts_by_enrollment ON workouts (enrollmentId, state, endedAt)
      WHERE enrollmentId IS NOT NULL;
    CREATE INDEX workouts_by_day ON workouts (state, localDay, startedAt, volumeKg, repCount, holdSec);`,

  copyRows: `
    INSERT INTO workouts (programId, programDay, ${COPIED_COLUMNS})
    SELECT iif(challengeDay IS NULL, NULL, 'challenge'), challengeDay, ${COPIED_COLUMNS}
    FROM v1_workouts;`,
};
