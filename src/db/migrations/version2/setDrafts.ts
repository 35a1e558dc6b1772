import type { Subject } from "./subject";

export const setDrafts: Subject = {
  schema: `
    -- A SetDraft as JSON: what has been entered or sensed for a set that is not logged yet.
    CREATE TABLE set_drafts (
      workoutId TEXT NOT NULL,
      plannedSetId INTEGER NOT NULL,
      draft TEXT NOT NULL CHECK (json_valid(draft)),
      PRIMARY KEY (workoutId, plannedSetId),
      FOREIGN KEY (workoutId, plannedSetId) REFERENCES planned_sets ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID;`,

  // Version 1 names a set by its slot, "itemId:number".
  copyRows: `
    WITH slots AS (
      SELECT id, itemId || ':' || number AS slot, isPending FROM v1_planned_sets
      WHERE workoutId IN (SELECT workoutId FROM v1_sensor_tally))
    INSERT INTO set_drafts (workoutId, plannedSetId, draft)
    SELECT workoutId, slots.id, json_object(
      'mode', 'sensed',
      'count', counted,
      'repTimes', json_array(),
      'dialKg', dialKg,
      'enteredReps', iif(counted = 0, repOffset, NULL),
      'repOffset', iif(counted = 0, NULL, repOffset),
      'weightKg', correctedKg,
      'trial', NULL,
      'mayMissReps', json('false'),
      'splitFromId', (SELECT id FROM slots WHERE slot = splitFrom),
      'wasRejected', json('false'))
    FROM v1_sensor_tally JOIN slots USING (slot) WHERE isPending;`,
};
