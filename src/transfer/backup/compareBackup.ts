import type { Sql } from "../../db/sql";
import type { LocalDay } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { readTableRows } from "./createBackup";
import type { Backup } from "./parseBackup";
import type { Tables } from "./tables";

export const DATA_CATEGORIES = [
  "workouts",
  "templates",
  "ownExercises",
  "exerciseNotes",
  "challengeDays",
] as const;
export type DataCategory = (typeof DATA_CATEGORIES)[number];

export interface BackupComparison {
  /** The number of items in the backup. */
  held: Record<DataCategory, number>;
  /** The number of stored items that are missing from the backup or differ in it. */
  lost: Record<DataCategory, number>;
  setCount: number;
  exerciseCount: number;
  /** The days of the backup's workouts, oldest first. */
  days: LocalDay[];
}

type ComparedTables = Pick<
  Tables,
  | "workouts"
  | "templates"
  | "template_items"
  | "own_exercises"
  | "exercise_notes"
  | "challenge_results"
>;

async function readComparedTables(sql: Sql): Promise<ComparedTables> {
  return {
    workouts: await readTableRows(sql, "workouts"),
    templates: await readTableRows(sql, "templates"),
    template_items: await readTableRows(sql, "template_items"),
    own_exercises: await readTableRows(sql, "own_exercises"),
    exercise_notes: await readTableRows(sql, "exercise_notes"),
    challenge_results: await readTableRows(sql, "challenge_results"),
  };
}

function excludeDiscarded(workouts: Tables["workouts"]): Tables["workouts"] {
  return workouts.filter(({ state }) => state !== "discarded");
}

/** Returns one string per item, which changes whenever the user changes that item. */
function getFingerprints(
  tables: ComparedTables,
): Record<DataCategory, string[]> {
  const itemsByTemplateId = groupBy(
    tables.template_items,
    (item) => item.templateId,
  );
  return {
    workouts: excludeDiscarded(tables.workouts).map(
      ({ id, state, updatedAt, editedAt }) =>
        JSON.stringify([id, state, updatedAt, editedAt]),
    ),
    templates: tables.templates.map(({ id, name, muscleGroup }) =>
      JSON.stringify([id, name, muscleGroup, itemsByTemplateId.get(id)]),
    ),
    ownExercises: tables.own_exercises.map((row) => JSON.stringify(row)),
    exerciseNotes: tables.exercise_notes.map((row) => JSON.stringify(row)),
    challengeDays: tables.challenge_results.map(({ enrollmentId, day }) =>
      JSON.stringify([enrollmentId, day]),
    ),
  };
}

export async function compareBackup(
  sql: Sql,
  { tables }: Backup,
): Promise<BackupComparison> {
  const backupFingerprints = getFingerprints(tables);
  const storedFingerprints = getFingerprints(await readComparedTables(sql));

  const held = {} as Record<DataCategory, number>;
  const lost = {} as Record<DataCategory, number>;
  for (const category of DATA_CATEGORIES) {
    const inBackup = new Set(backupFingerprints[category]);
    held[category] = inBackup.size;
    lost[category] = storedFingerprints[category].filter(
      (fingerprint) => !inBackup.has(fingerprint),
    ).length;
  }
  return {
    held,
    lost,
    setCount: tables.sets.length,
    exerciseCount: new Set(tables.sets.map((set) => set.exerciseId)).size,
    days: excludeDiscarded(tables.workouts)
      .map(({ localDay }) => localDay)
      .sort(),
  };
}
