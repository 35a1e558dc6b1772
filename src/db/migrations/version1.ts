const MUSCLE_GROUP = `muscleGroup TEXT NOT NULL CHECK (muscleGroup IN
  ('chest', 'back', 'shoulders', 'biceps', 'triceps', 'legs', 'core', 'full_body'))`;

/** The schema of releases 1.0.0 to 1.2.0. Their backups are loaded into it, and then migrated. */
export const VERSION_1_SCHEMA = `
CREATE TABLE profile (
  id TEXT PRIMARY KEY,
  units TEXT NOT NULL CHECK (units IN ('lb', 'kg')),
  language TEXT CHECK (language IN ('en', 'fr', 'de', 'es', 'it')),
  dumbbellModel TEXT NOT NULL CHECK (dumbbellModel IN ('manual_a', 'manual_b', 'connected')),
  bodyWeightKg REAL CHECK (bodyWeightKg > 0),
  healthSync INTEGER NOT NULL CHECK (healthSync IN (0, 1)),
  restDefaultSec INTEGER NOT NULL CHECK (restDefaultSec BETWEEN 15 AND 300),
  experience TEXT NOT NULL CHECK (experience IN ('beginner', 'intermediate', 'advanced')),
  hasBench INTEGER NOT NULL CHECK (hasBench IN (0, 1)),
  voiceCoach INTEGER NOT NULL CHECK (voiceCoach IN (0, 1))
) STRICT;
CREATE UNIQUE INDEX one_profile ON profile (id IS NOT NULL);

CREATE TABLE own_dial_steps (
  model TEXT NOT NULL CHECK (model IN ('manual_a', 'manual_b', 'connected')),
  units TEXT NOT NULL CHECK (units IN ('lb', 'kg')),
  step REAL NOT NULL CHECK (step > 0),
  PRIMARY KEY (model, units, step)
) STRICT;

CREATE TABLE paired_device (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  lastSeenAt INTEGER NOT NULL,
  batteryPct INTEGER CHECK (batteryPct BETWEEN 0 AND 100)
) STRICT;
CREATE UNIQUE INDEX one_paired_device ON paired_device (id IS NOT NULL);

CREATE TABLE import_batches (
  id TEXT PRIMARY KEY,
  tracker TEXT NOT NULL,
  fileName TEXT NOT NULL,
  importedAt INTEGER NOT NULL
) STRICT;

-- What each name in an imported file became, so that a later export follows suit.
CREATE TABLE import_matches (
  importBatchId TEXT NOT NULL REFERENCES import_batches ON DELETE CASCADE,
  nameKey TEXT NOT NULL,
  matchedId TEXT NOT NULL,
  halved INTEGER NOT NULL CHECK (halved IN (0, 1)),
  PRIMARY KEY (importBatchId, nameKey)
) STRICT;

CREATE TABLE own_exercises (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  ${MUSCLE_GROUP},
  cues TEXT NOT NULL,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  importBatchId TEXT REFERENCES import_batches ON DELETE SET NULL
) STRICT;

CREATE TABLE exercise_notes (
  exerciseId TEXT PRIMARY KEY,
  note TEXT NOT NULL
) STRICT;

CREATE TABLE standing_swaps (
  exerciseId TEXT PRIMARY KEY,
  replacementId TEXT NOT NULL CHECK (replacementId <> exerciseId)
) STRICT;

CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  ${MUSCLE_GROUP},
  plannedFrom TEXT UNIQUE,
  position INTEGER NOT NULL
) STRICT;

CREATE TABLE template_items (
  templateId TEXT NOT NULL REFERENCES templates ON DELETE CASCADE,
  position INTEGER NOT NULL,
  exerciseId TEXT NOT NULL,
  targetSets INTEGER NOT NULL CHECK (targetSets BETWEEN 1 AND 10),
  targetReps INTEGER NOT NULL CHECK (targetReps BETWEEN 1 AND 50),
  weightKg REAL CHECK (weightKg >= 0),
  weightOnce INTEGER NOT NULL CHECK (weightOnce IN (0, 1)),
  PRIMARY KEY (templateId, position)
) STRICT;

CREATE TABLE enrollments (
  id TEXT PRIMARY KEY,
  startedAt INTEGER NOT NULL,
  currentDay INTEGER NOT NULL CHECK (currentDay BETWEEN 1 AND 18),
  status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'abandoned')),
  lastActiveAt INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX one_active_enrollment ON enrollments (status) WHERE status = 'active';

CREATE TABLE workouts (
  id TEXT PRIMARY KEY,
  state TEXT NOT NULL CHECK (state IN ('in_progress', 'completed', 'discarded')),
  name TEXT,
  ${MUSCLE_GROUP},
  templateId TEXT,
  challengeDay INTEGER CHECK (challengeDay BETWEEN 1 AND 18),
  enrollmentId TEXT REFERENCES enrollments,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER CHECK (endedAt > startedAt),
  updatedAt INTEGER NOT NULL,
  editedAt INTEGER,
  localDay TEXT NOT NULL CHECK (localDay IS date(localDay)),
  utcOffsetMin INTEGER NOT NULL,
  bodyWeightKg REAL CHECK (bodyWeightKg > 0),
  note TEXT NOT NULL,
  setCount INTEGER NOT NULL,
  repCount INTEGER NOT NULL,
  volumeKg REAL NOT NULL,
  caloriesEst REAL NOT NULL,
  healthSyncState TEXT NOT NULL CHECK (healthSyncState IN ('pending', 'synced', 'failed', 'off')),
  healthRecordId TEXT,
  importBatchId TEXT REFERENCES import_batches,
  sourceKey TEXT UNIQUE,
  CHECK (state <> 'completed' OR endedAt IS NOT NULL)
) STRICT;
CREATE UNIQUE INDEX one_live_workout ON workouts (state) WHERE state = 'in_progress';
CREATE INDEX workouts_by_day ON workouts (state, localDay, startedAt, volumeKg);

CREATE TABLE plan_items (
  workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
  id INTEGER NOT NULL,
  position INTEGER NOT NULL,
  exerciseId TEXT NOT NULL,
  targetSets INTEGER NOT NULL CHECK (targetSets BETWEEN 1 AND 10),
  baseReps INTEGER NOT NULL CHECK (baseReps BETWEEN 1 AND 50),
  targetReps INTEGER NOT NULL CHECK (targetReps BETWEEN 1 AND 50),
  weightKg REAL NOT NULL CHECK (weightKg >= 0),
  advice TEXT NOT NULL,
  extraSets INTEGER NOT NULL CHECK (extraSets >= 0),
  skippedSets INTEGER NOT NULL CHECK (skippedSets >= 0),
  PRIMARY KEY (workoutId, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE plan_positions (
  workoutId TEXT PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
  currentItemId INTEGER,
  restSec INTEGER NOT NULL CHECK (restSec BETWEEN 15 AND 300),
  restDeadline INTEGER,
  FOREIGN KEY (workoutId, currentItemId) REFERENCES plan_items
) STRICT;

-- What the sensor has counted of the running set. It goes when the workout closes.
CREATE TABLE sensor_tally (
  workoutId TEXT PRIMARY KEY REFERENCES plan_positions ON DELETE CASCADE,
  slot TEXT NOT NULL,
  counted INTEGER NOT NULL CHECK (counted >= 0),
  dialKg REAL NOT NULL CHECK (dialKg >= 0),
  repOffset INTEGER,
  correctedKg REAL CHECK (correctedKg >= 0),
  splitFrom TEXT,
  isExtra INTEGER NOT NULL CHECK (isExtra IN (0, 1))
) STRICT;

CREATE TABLE sets (
  workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
  id TEXT NOT NULL,
  exerciseId TEXT NOT NULL,
  planItemId INTEGER,
  sequence INTEGER NOT NULL,
  setNo INTEGER NOT NULL CHECK (setNo >= 1),
  reps INTEGER NOT NULL CHECK (reps >= 0),
  weightKg REAL NOT NULL CHECK (weightKg >= 0),
  weightKey INTEGER NOT NULL,
  source TEXT NOT NULL CHECK (source = 'manual' OR source = 'sensor' OR source = 'sensor_edited'),
  type TEXT NOT NULL CHECK (type IN ('working', 'warmup')),
  note TEXT NOT NULL,
  completedAt INTEGER NOT NULL,
  PRIMARY KEY (workoutId, id),
  FOREIGN KEY (workoutId, planItemId) REFERENCES plan_items
) STRICT, WITHOUT ROWID;
-- The first entry at each weight is that weight's record, however long the history.
CREATE INDEX sets_best_first ON sets (exerciseId, weightKey, reps DESC, completedAt, sequence, id)
  WHERE type = 'working' AND reps > 0;

CREATE TABLE records (
  exerciseId TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('max_weight', 'max_reps_at_weight', 'max_volume')),
  weightKey INTEGER NOT NULL,
  value REAL NOT NULL,
  reps INTEGER NOT NULL,
  weightKg REAL NOT NULL,
  workoutId TEXT NOT NULL,
  setId TEXT NOT NULL,
  achievedAt INTEGER NOT NULL,
  PRIMARY KEY (exerciseId, kind, weightKey),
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
  repCount INTEGER NOT NULL,
  volumeKg REAL NOT NULL,
  bestWeightKg REAL,
  bestOneRepMaxKg REAL,
  bestReps INTEGER,
  PRIMARY KEY (exerciseId, startedAt, workoutId)
) STRICT, WITHOUT ROWID;
CREATE INDEX exercise_totals_by_workout ON exercise_totals (workoutId);

CREATE TABLE challenge_results (
  enrollmentId TEXT NOT NULL REFERENCES enrollments ON DELETE CASCADE,
  day INTEGER NOT NULL CHECK (day BETWEEN 1 AND 18),
  workoutId TEXT UNIQUE REFERENCES workouts ON DELETE SET NULL,
  localDay TEXT NOT NULL,
  durationSec INTEGER NOT NULL,
  setCount INTEGER NOT NULL,
  volumeKg REAL NOT NULL,
  PRIMARY KEY (enrollmentId, day)
) STRICT;

CREATE TABLE challenge_lifts (
  enrollmentId TEXT NOT NULL,
  day INTEGER NOT NULL,
  position INTEGER NOT NULL,
  exerciseId TEXT NOT NULL,
  reps INTEGER NOT NULL,
  weightKg REAL NOT NULL,
  PRIMARY KEY (enrollmentId, day, position),
  FOREIGN KEY (enrollmentId, day) REFERENCES challenge_results ON DELETE CASCADE
) STRICT;

-- No foreign key: a deletion stays queued after its workout is gone.
-- A newer entry replaces the older under a new ticket, so a worker can tell.
CREATE TABLE health_queue (
  ticket INTEGER PRIMARY KEY AUTOINCREMENT,
  workoutId TEXT NOT NULL UNIQUE,
  action TEXT NOT NULL CHECK (action IN ('write', 'delete'))
) STRICT;
`;
