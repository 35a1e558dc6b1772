import type { Subject } from "./subject";

export const schedule: Subject = {
  schema: `
    -- 0 is Sunday.
    CREATE TABLE training_days (weekday INTEGER PRIMARY KEY CHECK (weekday BETWEEN 0 AND 6)) STRICT;

    CREATE TABLE reminder_settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      reminderMinute INTEGER NOT NULL,
      remindsToTrain INTEGER NOT NULL CHECK (remindsToTrain IN (0, 1)),
      remindsToSave INTEGER NOT NULL CHECK (remindsToSave IN (0, 1)),
      -- Not backed up, because the permission belongs to one phone.
      hasAnsweredOffer INTEGER NOT NULL DEFAULT 0 CHECK (hasAnsweredOffer IN (0, 1))
    ) STRICT;`,
};
