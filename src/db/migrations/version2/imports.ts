import type { Subject } from "./subject";

export const imports: Subject = {
  schema: `
    CREATE TABLE import_batches (
      id TEXT PRIMARY KEY,
      tracker TEXT NOT NULL,
      fileName TEXT NOT NULL,
      importedAt INTEGER NOT NULL,
      -- Whether the user said that weights are a pair's sum. Null if they were not asked.
      isPairSum INTEGER CHECK (isPairSum IN (0, 1))
    ) STRICT;

    -- The exercise that each name in an imported file was matched to.
    CREATE TABLE import_matches (
      importBatchId TEXT NOT NULL REFERENCES import_batches ON DELETE CASCADE,
      nameKey TEXT NOT NULL,
      matchedId TEXT NOT NULL,
      -- matchedId at the time of the import. A later merge leaves it as it is.
      importedId TEXT NOT NULL,
      halved INTEGER NOT NULL CHECK (halved IN (0, 1)),
      -- Before this day, the opposite of halved applies.
      changedOn TEXT,
      -- The user has said since the import how these weights were counted.
      isPairChecked INTEGER NOT NULL DEFAULT 0 CHECK (isPairChecked IN (0, 1)),
      PRIMARY KEY (importBatchId, nameKey)
    ) STRICT;`,

  copyRows: `
    INSERT INTO import_batches (id, tracker, fileName, importedAt)
    SELECT * FROM v1_import_batches ORDER BY rowid;

    INSERT INTO import_matches (importBatchId, nameKey, matchedId, halved, importedId)
    SELECT *, matchedId FROM v1_import_matches;`,
};

// An imported set's id is "<batch id>/<index>". "0" is the character after "/".
const IS_SET_OF_BATCH = `sets.workoutId = workouts.id
  AND sets.id > batch.id || '/' AND sets.id < batch.id || '0'`;

export const importVersions: Subject = {
  schema: `
    -- What each import wrote to a workout. Later edits never change it.
    CREATE TABLE import_versions (
      workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
      importBatchId TEXT NOT NULL REFERENCES import_batches ON DELETE CASCADE,
      -- The local start in the file, encoded as a UTC timestamp.
      wallStart INTEGER NOT NULL,
      isReplacement INTEGER NOT NULL CHECK (isReplacement IN (0, 1)),
      -- JSON: each exercise id maps to its sets, as [reps, seconds, weightKey].
      results TEXT NOT NULL CHECK (json_valid(results)),
      PRIMARY KEY (workoutId, importBatchId)
    ) STRICT, WITHOUT ROWID;

    -- What an import added to a stored set, which undoing it removes.
    CREATE TABLE amended_sets (
      workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
      setId TEXT NOT NULL,
      importBatchId TEXT NOT NULL REFERENCES import_batches ON DELETE CASCADE,
      addedSupersetId INTEGER,
      previousNote TEXT NOT NULL,
      amendedNote TEXT NOT NULL,
      PRIMARY KEY (workoutId, setId, importBatchId)
    ) STRICT, WITHOUT ROWID;

    -- The sets that an import replaced, which undoing it brings back.
    CREATE TABLE replaced_sets (
      workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
      id TEXT NOT NULL,
      exerciseId TEXT NOT NULL,
      plannedSetId INTEGER,
      sequence INTEGER NOT NULL,
      kind TEXT NOT NULL,
      reps INTEGER NOT NULL,
      seconds INTEGER,
      weightKg REAL NOT NULL,
      rpe REAL,
      supersetId INTEGER,
      source TEXT NOT NULL,
      note TEXT NOT NULL,
      completedAt INTEGER NOT NULL,
      importBatchId TEXT NOT NULL REFERENCES import_batches ON DELETE CASCADE,
      PRIMARY KEY (workoutId, id)
    ) STRICT, WITHOUT ROWID;`,

  // A source key is "<tracker> <start>".
  copyRows: `
    INSERT INTO import_versions (workoutId, importBatchId, wallStart, isReplacement, results)
    SELECT workouts.id, batch.id,
      coalesce(1000 * unixepoch(substr(sourceKey, instr(sourceKey, ' ') + 1, 16)),
        startedAt + 60000 * utcOffsetMin),
      0,
      (SELECT json_group_object(exerciseId, json(results)) FROM (
        SELECT exerciseId,
          json_group_array(json_array(reps, NULL, CAST(round(weightKg / 0.45359237 * 20) AS INTEGER))) AS results
        FROM sets WHERE ${IS_SET_OF_BATCH} GROUP BY exerciseId))
    FROM workouts CROSS JOIN import_batches AS batch
    WHERE EXISTS (SELECT 1 FROM sets WHERE ${IS_SET_OF_BATCH});`,
};
