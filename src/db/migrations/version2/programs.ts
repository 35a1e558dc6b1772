import type { Subject } from "./subject";

export const programs: Subject = {
  schema: `
    CREATE TABLE rotations (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      daysPerWeek INTEGER NOT NULL CHECK (daysPerWeek >= 1)
    ) STRICT;

    CREATE TABLE rotation_templates (
      rotationId TEXT NOT NULL REFERENCES rotations ON DELETE CASCADE,
      templateId TEXT NOT NULL,
      position INTEGER NOT NULL,
      PRIMARY KEY (rotationId, templateId)
    ) STRICT;

    CREATE TABLE enrollments (
      id TEXT PRIMARY KEY,
      programId TEXT NOT NULL,
      status TEXT NOT NULL,
      startedAt INTEGER NOT NULL,
      resumedAt INTEGER NOT NULL
    ) STRICT;
    CREATE UNIQUE INDEX one_active_enrollment ON enrollments (status) WHERE status = 'active';`,

  copyRows: `
    INSERT INTO enrollments (id, programId, status, startedAt, resumedAt)
    SELECT id, 'challenge', status, startedAt, lastActiveAt FROM v1_enrollments ORDER BY rowid;`,
};

/** Separate from `programs`, because done days refer to workouts, which refer to enrollments. */
export const doneDays: Subject = {
  schema: `
    CREATE TABLE done_days (
      enrollmentId TEXT NOT NULL REFERENCES enrollments ON DELETE CASCADE,
      day INTEGER NOT NULL CHECK (day >= 1),
      workoutId TEXT NOT NULL UNIQUE REFERENCES workouts ON DELETE CASCADE,
      PRIMARY KEY (enrollmentId, day)
    ) STRICT;`,

  copyRows: `
    INSERT INTO done_days (enrollmentId, day, workoutId)
    SELECT enrollmentId, day, workoutId FROM v1_challenge_results WHERE workoutId IS NOT NULL;`,
};
