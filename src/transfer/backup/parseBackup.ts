import type { z } from "zod";
import { findBundledMetadata } from "../../catalog/exercises";
import { findCatalogProgram } from "../../catalog/programs";
import { isInProgress } from "../../training/programs/enrollment";
import { toWeightKey } from "../../training/equipment/weights";
import { sumBy } from "../../utils/collections";
import { MAX_FILE_ROW_COUNT, MAX_HISTORY_BYTES } from "../limits";
import { TransferError } from "../errors";
import type { OnProgress } from "../../utils/progress";
import { createDamageError, type BackupDocument } from "./document";
import { createTableVisitor, type VisitTable } from "./rowBatches";
import {
  instant,
  TABLE_NAMES,
  TABLES,
  type TableName,
  type Tables,
} from "./tables";

/** The tables that the checks and the preview need whole. None has a row per set. */
export const SMALL_TABLES = [
  "profile",
  "custom_exercises",
  "exercise_notes",
  "templates",
  "template_items",
  "template_sets",
  "enrollments",
  "done_days",
  "body_weights",
] as const satisfies TableName[];

export const WORKOUT_SUMMARY_COLUMNS = [
  "id",
  "state",
  "updatedAt",
  "editedAt",
  "localDay",
] as const;

export interface LoadedTables extends Pick<
  Tables,
  (typeof SMALL_TABLES)[number]
> {
  workouts: Pick<
    Tables["workouts"][number],
    (typeof WORKOUT_SUMMARY_COLUMNS)[number]
  >[];
}

/** Sums of a workout's sets. An import or a repair changes these, and none of the workout's timestamps. */
export interface SetSums {
  setCount: number;
  weightKeySum: number;
}

/** A backup of the current version whose every value has been checked. */
export interface Backup {
  document: BackupDocument;
  tables: LoadedTables;
  setCount: number;
  exerciseCount: number;
  setSumsByWorkoutId: ReadonlyMap<string, SetSums>;
}

function checkEach<Row>(
  table: TableName,
  column: string,
  rows: readonly Row[],
  isValid: (row: Row, index: number) => unknown,
): void {
  const index = rows.findIndex((row, rowIndex) => !isValid(row, rowIndex));
  if (index >= 0) throw createDamageError(table, index, column);
}

/**
 * Checks the invariants that the schema's constraints do not enforce. An unknown
 * `exerciseId` is valid: it may come from the catalog of a later release.
 */
function checkInvariants(tables: LoadedTables): void {
  const { profile, workouts, enrollments } = tables;
  if (profile.length !== 1) throw createDamageError("profile");

  checkEach(
    "custom_exercises",
    "id",
    tables.custom_exercises,
    ({ id }) => !findBundledMetadata(id),
  );

  const workoutIds = new Set<string>();
  checkEach(
    "workouts",
    "id",
    workouts,
    ({ id }) => !workoutIds.has(id) && workoutIds.add(id),
  );

  // A program's earlier enrollment would be hidden, and yet block a new one.
  checkEach(
    "enrollments",
    "status",
    enrollments,
    (enrollment) =>
      !isInProgress(enrollment) ||
      enrollment ===
        enrollments.findLast(
          ({ programId }) => programId === enrollment.programId,
        ),
  );
  checkEach("done_days", "day", tables.done_days, ({ enrollmentId, day }) => {
    const enrollment = enrollments.find(({ id }) => id === enrollmentId);
    const program = enrollment && findCatalogProgram(enrollment.programId);
    return !program || day <= program.days.length;
  });
}

async function loadTables(
  document: BackupDocument,
  visitTable: VisitTable,
): Promise<LoadedTables> {
  const tables: Partial<Record<TableName, unknown[]>> = {};
  let rowCount = 0;
  async function loadTable(
    table: TableName,
    columns?: readonly string[],
  ): Promise<void> {
    const batches: unknown[][] = [];
    await visitTable<z.ZodObject>(table, TABLES[table], (batch) => {
      const rows = batch.getRows(columns);
      batches.push(rows);
      rowCount += rows.length;
      if (rowCount > MAX_FILE_ROW_COUNT) throw createDamageError(table);
    });
    tables[table] = batches.flat();
  }

  const smallBatches = SMALL_TABLES.flatMap(
    (table) => document.tables.get(table)?.batches ?? [],
  );
  if (sumBy(smallBatches, ({ length }) => length) > MAX_HISTORY_BYTES)
    throw createDamageError("tables");
  for (const table of SMALL_TABLES) await loadTable(table);
  await loadTable("workouts", WORKOUT_SUMMARY_COLUMNS);
  return tables as LoadedTables;
}

/** A backup lists each workout's sets together, so only one workout's ids are held at a time. */
async function checkSets(
  visitTable: VisitTable,
  workouts: LoadedTables["workouts"],
): Promise<Pick<Backup, "setCount" | "exerciseCount" | "setSumsByWorkoutId">> {
  const workoutIds = new Set(
    workouts.filter(({ state }) => state !== "discarded").map(({ id }) => id),
  );
  const exerciseIds = new Set<string>();
  const setSumsByWorkoutId = new Map<string, SetSums>();
  let current = { workoutId: "", setIds: new Set<string>() };
  let setCount = 0;
  await visitTable("sets", TABLES.sets, (batch) => {
    for (const { workoutId, id, exerciseId, weightKg } of batch.getRows([
      "workoutId",
      "id",
      "exerciseId",
      "weightKg",
    ])) {
      if (workoutId !== current.workoutId) {
        if (!workoutIds.has(workoutId))
          throw createDamageError("sets", setCount, "workoutId");
        current = { workoutId, setIds: new Set() };
      }
      if (current.setIds.has(id))
        throw createDamageError("sets", setCount, "id");
      current.setIds.add(id);
      exerciseIds.add(exerciseId);
      setCount++;
      const sums = setSumsByWorkoutId.get(workoutId) ?? {
        setCount: 0,
        weightKeySum: 0,
      };
      sums.setCount++;
      sums.weightKeySum += toWeightKey(weightKg);
      setSumsByWorkoutId.set(workoutId, sums);
    }
  });
  return { setCount, exerciseCount: exerciseIds.size, setSumsByWorkoutId };
}

/** Checks every value of `document`, which must have the current version. A `TransferError` names a bad one. */
export async function parseBackup(
  document: BackupDocument,
  onProgress: OnProgress,
): Promise<Backup> {
  const visitTable = createTableVisitor(document, onProgress);
  const tables = await loadTables(document, visitTable);
  checkInvariants(tables);
  const counts = await checkSets(visitTable, tables.workouts);
  for (const table of TABLE_NAMES) {
    if (table !== "sets" && !(table in tables))
      await visitTable(table, TABLES[table]);
  }
  return { document, tables, ...counts };
}

/** Throws a `TransferError` if Restore would refuse a value of `document`. */
export async function assertRestorable(
  document: BackupDocument,
  onProgress: OnProgress,
): Promise<void> {
  try {
    if (!instant.safeParse(document.createdAt).success)
      throw createDamageError("createdAt");
    await parseBackup(document, onProgress);
  } catch (error) {
    if (error instanceof TransferError && "location" in error.details) {
      throw new TransferError({ ...error.details, code: "damagedData" });
    }
    throw error;
  }
}
