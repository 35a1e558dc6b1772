import { queueHealthWork } from "../../db/healthQueue";
import { readPairedDevice, writePairedDevice } from "../../db/pairedDevice";
import { readLiveWorkout } from "../../db/plans";
import {
  findForeignKeyViolation,
  insertRows,
  type Sql,
  type SqlValue,
} from "../../db/sql";
import { emptyAllTables } from "../../db/tables";
import { insertWorkouts } from "../../db/workouts";
import type { HealthSyncState } from "../../training/types";
import { newWorkout } from "../../training/workoutLife";
import { groupBy } from "../../utils/collections";
import { TransferError } from "../problems";
import { storeSets, type OnProgress } from "../storeSets";
import type { Backup } from "./parseBackup";
import { columnsOf, TABLE_NAMES, type TableName, type Tables } from "./tables";

const BROKEN_CONSTRAINT = /(UNIQUE|CHECK|FOREIGN KEY) constraint failed.*/;

/** A restore queues no health job, so "pending" and "failed" become "off". */
function getRestoredSyncState({
  healthRecordId,
  healthSyncState = "synced",
}: Tables["workouts"][number]): HealthSyncState {
  return healthRecordId !== null && healthSyncState === "synced"
    ? "synced"
    : "off";
}

function fill(
  sql: Sql,
  table: TableName,
  tables: Tables,
  onProgress?: OnProgress,
): Promise<void> {
  if (table === "workouts") {
    const workouts = tables.workouts.map((row) =>
      newWorkout({ ...row, healthSyncState: getRestoredSyncState(row) }),
    );
    return insertWorkouts(sql, workouts);
  }
  if (table === "sets") {
    const changes = [...groupBy(tables.sets, (set) => set.workoutId)].map(
      ([workoutId, put]) => ({ workoutId, put }),
    );
    return storeSets(sql, changes, onProgress);
  }
  const rows: Record<string, SqlValue>[] = tables[table];
  return insertRows(sql, table, columnsOf(table), rows);
}

/** Replaces every table except `paired_device`, in the caller's transaction. */
export async function restoreBackup(
  sql: Sql,
  { tables }: Backup,
  onProgress?: OnProgress,
): Promise<void> {
  if (await readLiveWorkout(sql)) {
    throw new TransferError({ code: "workoutRunning" });
  }
  const deletions = await sql.all<{ workoutId: string }>(
    "SELECT workoutId FROM health_queue WHERE action = 'delete'",
  );
  const pairedDevice = await readPairedDevice(sql);
  await emptyAllTables(sql);
  // A Bluetooth device id is valid on one phone only, so no backup holds it.
  if (pairedDevice) await writePairedDevice(sql, pairedDevice);
  try {
    for (const table of TABLE_NAMES) await fill(sql, table, tables, onProgress);
  } catch (error) {
    const location = BROKEN_CONSTRAINT.exec(String(error))?.[0];
    throw location
      ? new TransferError({ code: "damagedBackup", location })
      : error;
  }
  // Foreign keys are deferred, and a failed COMMIT would not name the table.
  const violation = await findForeignKeyViolation(sql);
  if (violation) {
    throw new TransferError({
      code: "damagedBackup",
      location: violation.table,
    });
  }
  // A health record's deletion stays queued, unless the backup brings its workout back.
  const restored = new Set(tables.workouts.map(({ id }) => id));
  for (const { workoutId } of deletions) {
    if (!restored.has(workoutId))
      await queueHealthWork(sql, workoutId, "delete");
  }
}
