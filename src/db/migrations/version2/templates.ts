import type { Subject } from "./subject";

export const templates: Subject = {
  schema: `
    CREATE TABLE saved_swaps (
      exerciseId TEXT PRIMARY KEY,
      replacementId TEXT NOT NULL CHECK (replacementId <> exerciseId)
    ) STRICT;

    CREATE TABLE templates (
      id TEXT PRIMARY KEY,
      name TEXT CHECK (name <> ''),
      muscleGroup TEXT NOT NULL,
      plannedFrom TEXT UNIQUE,
      plannedWorkoutId TEXT,
      plannedAt INTEGER,
      position INTEGER NOT NULL
    ) STRICT;

    CREATE TABLE template_items (
      templateId TEXT NOT NULL REFERENCES templates ON DELETE CASCADE,
      position INTEGER NOT NULL,
      exerciseId TEXT NOT NULL,
      weightMode TEXT NOT NULL,
      restSec INTEGER CHECK (restSec >= 0),
      supersetId INTEGER,
      PRIMARY KEY (templateId, position)
    ) STRICT;

    CREATE TABLE template_sets (
      templateId TEXT NOT NULL,
      itemPosition INTEGER NOT NULL,
      position INTEGER NOT NULL,
      kind TEXT NOT NULL,
      metric TEXT NOT NULL,
      rangeMin INTEGER NOT NULL CHECK (rangeMin >= 0),
      rangeMax INTEGER NOT NULL CHECK (rangeMax >= rangeMin),
      weightKg REAL CHECK (weightKg >= 0),
      PRIMARY KEY (templateId, itemPosition, position),
      FOREIGN KEY (templateId, itemPosition) REFERENCES template_items ON DELETE CASCADE
    ) STRICT, WITHOUT ROWID;`,

  copyRows: `
    INSERT INTO saved_swaps (exerciseId, replacementId) SELECT * FROM v1_standing_swaps;
    INSERT INTO templates (id, name, muscleGroup, plannedFrom, position) SELECT * FROM v1_templates;

    INSERT INTO template_items (templateId, position, exerciseId, weightMode)
    SELECT templateId, position, exerciseId,
      CASE WHEN weightKg IS NULL THEN 'relative' WHEN weightOnce THEN 'once' ELSE 'fixed' END
    FROM v1_template_items;

    WITH RECURSIVE item_sets AS (
      SELECT *, 0 AS setIndex FROM v1_template_items
      UNION ALL
      SELECT item.*, setIndex + 1
      FROM item_sets JOIN v1_template_items AS item USING (templateId, position)
      WHERE setIndex + 1 < item.targetSets)
    INSERT INTO template_sets (templateId, itemPosition, position, kind, metric, rangeMin, rangeMax, weightKg)
    SELECT templateId, position, setIndex, 'working', 'reps', targetReps, targetReps, weightKg
    FROM item_sets;`,
};
