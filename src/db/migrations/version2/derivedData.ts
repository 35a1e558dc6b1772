import type { Subject } from "./subject";

/** No rows are copied: `rebuildDerivedData` fills these tables after a migration. */
export const derivedData: Subject = {
  schema: `
    -- Position 0 is the exercise's headline record.
    CREATE TABLE records (
      exerciseId TEXT NOT NULL,
      position INTEGER NOT NULL,
      kind TEXT NOT NULL,
      weightKey INTEGER NOT NULL,
      value REAL NOT NULL,
      reps INTEGER NOT NULL,
      seconds INTEGER,
      weightKg REAL NOT NULL,
      workoutId TEXT NOT NULL,
      setId TEXT NOT NULL,
      achievedAt INTEGER NOT NULL,
      PRIMARY KEY (exerciseId, position),
      FOREIGN KEY (workoutId, setId) REFERENCES sets ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX records_by_set ON records (workoutId, setId);

    -- One row per exercise of a completed workout, for charts and the trainer.
    CREATE TABLE exercise_totals (
      exerciseId TEXT NOT NULL,
      startedAt INTEGER NOT NULL,
      workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
      localDay TEXT NOT NULL,
      setCount INTEGER NOT NULL,
      workingSetCount INTEGER NOT NULL,
      countedSetCount INTEGER NOT NULL,
      repCount INTEGER NOT NULL,
      volumeKg REAL NOT NULL,
      bestWeightKg REAL,
      bestOneRepMaxKg REAL,
      bestReps INTEGER,
      bestSeconds INTEGER,
      -- The set that stands for the workout in the strength trend. All null if none does.
      trendReps INTEGER,
      trendSeconds INTEGER,
      trendWeightKg REAL,
      PRIMARY KEY (exerciseId, startedAt, workoutId)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX exercise_totals_by_workout ON exercise_totals (workoutId);`,
};
