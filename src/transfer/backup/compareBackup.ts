import type { Sql } from "../../db/sql";
import type { LocalDay } from "../../training/types";
import { groupBy } from "../../utils/collections";
import {
  SMALL_TABLES,
  WORKOUT_SUMMARY_COLUMNS,
  type Backup,
  type LoadedTables,
  type SetSums,
} from "./parseBackup";
import { getColumnNames, type TableName } from "./tables";

export const DATA_CATEGORIES = [
  "workouts",
  "templates",
  "customExercises",
  "exerciseNotes",
  "programDays",
  "bodyWeights",
] as const;
export type DataCategory = (typeof DATA_CATEGORIES)[number];

export interface BackupComparison {
  /** The number of items in the backup. */
  held: Record<DataCategory, number>;
  /** The number of stored items that are missing from the backup or differ in it. */
  lost: Record<DataCategory, number>;
  /** The days of the backup's workouts, oldest first. */
  days: LocalDay[];
}

async function readLoadedTables(sql: Sql): Promise<LoadedTables> {
  const tables: Partial<Record<TableName, unknown[]>> = {
    workouts: await sql.all(
      `SELECT ${WORKOUT_SUMMARY_COLUMNS.join()} FROM workouts`,
    ),
  };
  // NOT INDEXED keeps the storage order, which a backup has too.
  for (const table of SMALL_TABLES) {
    tables[table] = await sql.all(
      `SELECT ${getColumnNames(table).join()} FROM ${table} NOT INDEXED`,
    );
  }
  return tables as LoadedTables;
}

async function readSetSums(sql: Sql): Promise<Map<string, SetSums>> {
  const rows = await sql.all<SetSums & { workoutId: string }>(
    `SELECT workoutId, count(*) AS setCount, total(weightKey) AS weightKeySum
     FROM sets GROUP BY workoutId`,
  );
  return new Map(rows.map(({ workoutId, ...sums }) => [workoutId, sums]));
}

function excludeDiscarded(
  workouts: LoadedTables["workouts"],
): LoadedTables["workouts"] {
  return workouts.filter(({ state }) => state !== "discarded");
}

/** Returns one string per item, which changes whenever the user changes that item. */
function getFingerprints(
  tables: LoadedTables,
  setSumsByWorkoutId: ReadonlyMap<string, SetSums>,
): Record<DataCategory, string[]> {
  const itemsByTemplateId = groupBy(
    tables.template_items,
    (item) => item.templateId,
  );
  const setsByTemplateId = groupBy(
    tables.template_sets,
    (set) => set.templateId,
  );
  return {
    workouts: excludeDiscarded(tables.workouts).map(
      ({ id, state, updatedAt, editedAt }) =>
        JSON.stringify([
          id,
          state,
          updatedAt,
          editedAt,
          setSumsByWorkoutId.get(id),
        ]),
    ),
    templates: tables.templates.map(({ id, name, muscleGroup }) =>
      JSON.stringify([
        id,
        name,
        muscleGroup,
        itemsByTemplateId.get(id),
        setsByTemplateId.get(id),
      ]),
    ),
    customExercises: tables.custom_exercises.map((row) => JSON.stringify(row)),
    exerciseNotes: tables.exercise_notes.map((row) => JSON.stringify(row)),
    bodyWeights: tables.body_weights.map((row) => JSON.stringify(row)),
    programDays: tables.done_days.map(({ enrollmentId, day }) =>
      JSON.stringify([enrollmentId, day]),
    ),
  };
}

export async function compareBackup(
  sql: Sql,
  { tables, setSumsByWorkoutId }: Backup,
): Promise<BackupComparison> {
  const backupFingerprints = getFingerprints(tables, setSumsByWorkoutId);
  const storedFingerprints = getFingerprints(
    await readLoadedTables(sql),
    await readSetSums(sql),
  );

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
    days: excludeDiscarded(tables.workouts)
      .map(({ localDay }) => localDay)
      .sort(),
  };
}
