import type { Subject } from "./subject";

export const profile: Subject = {
  schema: `
    CREATE TABLE profile (
      id TEXT PRIMARY KEY,
      units TEXT NOT NULL CHECK (units IN ('lb', 'kg')),
      language TEXT,
      dumbbellModel TEXT NOT NULL,
      seenRecapWeek TEXT,
      healthSync INTEGER NOT NULL CHECK (healthSync IN (0, 1)),
      restDefaultSec INTEGER NOT NULL CHECK (restDefaultSec >= 0),
      experience TEXT NOT NULL,
      isCalendarFolded INTEGER NOT NULL DEFAULT 0 CHECK (isCalendarFolded IN (0, 1)),
      dumbbellCount INTEGER NOT NULL DEFAULT 2,
      bench TEXT NOT NULL,
      extraEquipment TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(extraEquipment)),
      sparedAreas TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(sparedAreas)),
      workoutMinutes INTEGER CHECK (workoutMinutes > 0),
      guidedWarmUp INTEGER NOT NULL DEFAULT 0 CHECK (guidedWarmUp IN (0, 1)),
      dialFreeSupersets INTEGER NOT NULL DEFAULT 0 CHECK (dialFreeSupersets IN (0, 1)),
      voiceCoach INTEGER NOT NULL CHECK (voiceCoach IN (0, 1)),
      followAlong INTEGER NOT NULL DEFAULT 0 CHECK (followAlong IN (0, 1)),
      followAlongMuted INTEGER NOT NULL DEFAULT 0 CHECK (followAlongMuted IN (0, 1)),
      tempo TEXT NOT NULL DEFAULT 'normal',
      hasSeenPlateNotice INTEGER NOT NULL DEFAULT 0 CHECK (hasSeenPlateNotice IN (0, 1))
    ) STRICT;
    CREATE UNIQUE INDEX one_profile ON profile (id IS NOT NULL);

    CREATE TABLE custom_dial_steps (
      model TEXT NOT NULL,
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

    CREATE TABLE exercise_notes (
      exerciseId TEXT PRIMARY KEY,
      note TEXT NOT NULL
    ) STRICT;`,

  copyRows: `
    INSERT INTO profile (id, units, language, dumbbellModel,
      healthSync, restDefaultSec, experience, bench, voiceCoach)
    SELECT id, units, language, dumbbellModel,
      healthSync, restDefaultSec, experience, iif(hasBench, 'adjustable', 'none'), voiceCoach
    FROM v1_profile;

    INSERT INTO custom_dial_steps (model, units, step) SELECT * FROM v1_own_dial_steps;
    INSERT INTO paired_device (id, name, lastSeenAt, batteryPct) SELECT * FROM v1_paired_device;
    INSERT INTO exercise_notes (exerciseId, note) SELECT * FROM v1_exercise_notes;`,
};
