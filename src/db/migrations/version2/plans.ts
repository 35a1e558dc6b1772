import type { Subject } from "./subject";

/** Bounds the rows that a damaged `extraSets` in a backup expands to. Logged sets are never cut. */
const MAX_UNLOGGED_SET_COUNT = 100;

// Version 1 has counters per item. This expands them to a row per set, numbered
// within the item: first its logged sets, then its skipped sets, then the rest.
// The ids follow the order of performance, in which pending sets come last,
// from the current item to the end and then from the first item.
const EXPAND_ITEMS = `
  CREATE TABLE v1_numbered_sets AS
  SELECT workoutId, planItemId AS itemId, id AS setId, sequence, type, weightKg,
    row_number() OVER (PARTITION BY workoutId, planItemId ORDER BY sequence) AS number
  FROM v1_sets WHERE planItemId IS NOT NULL;
  CREATE INDEX v1_numbered_sets_key ON v1_numbered_sets (workoutId, itemId, number);

  CREATE TABLE v1_planned_sets AS
  WITH RECURSIVE numbers AS (
    SELECT item.workoutId, item.id AS itemId, 1 AS number,
      count(setId) AS loggedCount, max(sequence) AS lastSequence,
      max(count(setId), min(targetSets + extraSets, count(setId) + ${MAX_UNLOGGED_SET_COUNT})) AS setCount
    FROM v1_plan_items AS item
    LEFT JOIN v1_numbered_sets AS logged ON logged.workoutId = item.workoutId AND logged.itemId = item.id
    GROUP BY item.workoutId, item.id
    UNION ALL
    SELECT workoutId, itemId, number + 1, loggedCount, lastSequence, setCount
    FROM numbers WHERE number < setCount
  ), expanded AS (
    SELECT n.workoutId, n.itemId, n.number, setId, item.position, item.baseReps, item.targetReps,
      coalesce(logged.type, 'working') AS kind,
      coalesce(logged.weightKg, item.weightKg) AS weightKg,
      coalesce(logged.sequence, lastSequence) AS sequence,
      n.number > loggedCount + item.skippedSets AS isPending,
      item.position < currentItem.position AS isBeforeCurrent
    FROM numbers AS n
    LEFT JOIN v1_numbered_sets AS logged USING (workoutId, itemId, number)
    JOIN v1_plan_items AS item ON item.workoutId = n.workoutId AND item.id = n.itemId
    LEFT JOIN v1_plan_positions AS p ON p.workoutId = n.workoutId
    LEFT JOIN v1_plan_items AS currentItem
      ON currentItem.workoutId = n.workoutId AND currentItem.id = p.currentItemId)
  SELECT *, row_number() OVER (PARTITION BY workoutId
    ORDER BY isPending, iif(isPending, isBeforeCurrent, sequence), position, number) AS id
  FROM expanded;
  CREATE INDEX v1_planned_sets_key ON v1_planned_sets (workoutId, setId);`;

export const plans: Subject = {
  schema: `
    CREATE TABLE plan_items (
      workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
      id INTEGER NOT NULL,
      position INTEGER NOT NULL,
      exerciseId TEXT NOT NULL,
      supersetId INTEGER,
      reasonCode TEXT NOT NULL,
      originalExerciseId TEXT,
      roundOffset INTEGER NOT NULL DEFAULT 0,
      PRIMARY KEY (workoutId, id)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE planned_sets (
      workoutId TEXT NOT NULL,
      id INTEGER NOT NULL,
      position INTEGER NOT NULL,
      itemId INTEGER NOT NULL,
      kind TEXT NOT NULL,
      metric TEXT NOT NULL,
      rangeMin INTEGER NOT NULL CHECK (rangeMin >= 0),
      rangeMax INTEGER NOT NULL CHECK (rangeMax >= rangeMin),
      target INTEGER NOT NULL CHECK (target >= 0),
      weightKg REAL NOT NULL CHECK (weightKg >= 0),
      restSec INTEGER CHECK (restSec >= 0),
      isSkipped INTEGER NOT NULL CHECK (isSkipped IN (0, 1)),
      PRIMARY KEY (workoutId, id),
      FOREIGN KEY (workoutId, itemId) REFERENCES plan_items ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID;

    -- The rest lengths that were adjusted in the workout in progress.
    CREATE TABLE rest_adjustments (
      workoutId TEXT NOT NULL REFERENCES workouts ON DELETE CASCADE,
      plannedSec INTEGER NOT NULL,
      lengthSec INTEGER NOT NULL CHECK (lengthSec >= 0),
      PRIMARY KEY (workoutId, plannedSec)
    ) STRICT, WITHOUT ROWID;

    -- The running rest of the workout in progress.
    CREATE TABLE rests (
      workoutId TEXT PRIMARY KEY REFERENCES workouts ON DELETE CASCADE,
      deadline INTEGER NOT NULL,
      lengthSec INTEGER NOT NULL CHECK (lengthSec >= 0)
    ) STRICT;`,

  copyRows: `
    ${EXPAND_ITEMS}

    INSERT INTO plan_items (workoutId, id, position, exerciseId, reasonCode)
    SELECT workoutId, id, position, exerciseId,
      CASE advice
        WHEN 'closing_in' THEN 'hold'
        WHEN 'build_up' THEN 'add_reps'
        WHEN 'reps_before_retry' THEN 'reps_before_jump'
        WHEN 'reps_at_top' THEN 'at_top'
        WHEN 'own_weight' THEN 'custom_weight'
        WHEN 'nearest_to_own' THEN 'nearest_to_custom'
        ELSE advice END
    FROM v1_plan_items;

    INSERT INTO planned_sets (workoutId, id, position, itemId, kind, metric,
      rangeMin, rangeMax, target, weightKg, isSkipped)
    SELECT workoutId, id, id - 1, itemId, kind, 'reps', baseReps, baseReps, targetReps, weightKg,
      setId IS NULL AND NOT isPending
    FROM v1_planned_sets;

    INSERT INTO rest_adjustments (workoutId, plannedSec, lengthSec)
    SELECT workoutId, restDefaultSec, restSec FROM v1_plan_positions, v1_profile
    WHERE restSec <> restDefaultSec;

    INSERT INTO rests (workoutId, deadline, lengthSec)
    SELECT workoutId, restDeadline, restSec FROM v1_plan_positions WHERE restDeadline IS NOT NULL;`,
};
