import { createSetWriter } from "../../db/history/changeSets";
import { queueHealthWork } from "../../db/history/healthQueue";
import {
  readPairedDevice,
  writePairedDevice,
} from "../../db/profile/pairedDevice";
import { readActiveWorkout } from "../../db/workout/plans";
import {
  findForeignKeyViolation,
  insertRows,
  type Sql,
  type SqlValue,
} from "../../db/sql";
import { emptyAllTables, runWithoutIndexes } from "../../db/tables";
import { insertWorkouts, readTotalSetCount } from "../../db/history/workouts";
import { createWorkout } from "../../training/workout/lifecycle";
import { groupBy } from "../../utils/collections";
import { TransferError } from "../errors";
import { scaleProgress, type OnProgress } from "../../utils/progress";
import { createDamageError, rethrowInsertError } from "./document";
import type { Backup } from "./parseBackup";
import { createTableVisitor, type VisitTable } from "./rowBatches";
import { getColumnNames, TABLE_NAMES, TABLES, type TableName } from "./tables";

async function restoreTable(
  sql: Sql,
  table: TableName,
  visitTable: VisitTable,
): Promise<void> {
  if (table === "workouts") {
    // The dashboard may have lost its copy. `healthRecordId` stays, so that a deletion still removes one.
    await visitTable(table, TABLES.workouts, (batch) =>
      insertWorkouts(
        sql,
        batch.getRows().map((row) =>
          createWorkout({
            ...row,
            healthSyncState: "off",
          }),
        ),
      ),
    );
  } else if (table === "sets") {
    const writer = createSetWriter(sql, { cause: "transfer" });
    await runWithoutIndexes(sql, table, () =>
      visitTable(table, TABLES.sets, (batch) => {
        const setsByWorkout = groupBy(batch.getRows(), (set) => set.workoutId);
        return writer.writeChunk(
          [...setsByWorkout].map(([workoutId, put]) => ({ workoutId, put })),
        );
      }),
    );
    await writer.refreshRecords();
  } else {
    await visitTable(table, TABLES[table], (batch) => {
      const rows: Record<string, SqlValue>[] = batch.getRows();
      return insertRows(sql, table, getColumnNames(table), rows);
    });
  }
}

/** Replaces every table except `paired_device`, in the caller's transaction. */
export async function restoreBackup(
  sql: Sql,
  { document, tables, setCount }: Backup,
  onProgress: OnProgress,
): Promise<void> {
  if (await readActiveWorkout(sql)) {
    throw new TransferError({ code: "workoutRunning" });
  }
  const deletions = await sql.all<{ workoutId: string }>(
    "SELECT workoutId FROM health_queue WHERE action = 'delete'",
  );
  const pairedDevice = await readPairedDevice(sql);
  await onProgress(0);
  await emptyAllTables(sql);
  // A Bluetooth device id is valid on one phone only, so no backup holds it.
  if (pairedDevice) await writePairedDevice(sql, pairedDevice);
  const visitTable = createTableVisitor(
    document,
    scaleProgress(onProgress, 0, 0.95),
  );
  for (const table of TABLE_NAMES)
    await restoreTable(sql, table, visitTable).catch(rethrowInsertError);
  // A set whose id is repeated far apart in the file has overwritten the first.
  if ((await readTotalSetCount(sql)) !== setCount)
    throw createDamageError("sets", "id");
  // Foreign keys are deferred, and a failed COMMIT would not name the table.
  const violation = await findForeignKeyViolation(sql);
  if (violation) throw createDamageError(violation.table);
  // A health record's deletion stays queued, unless the backup brings its workout back.
  const restored = new Set(tables.workouts.map(({ id }) => id));
  for (const { workoutId } of deletions) {
    if (!restored.has(workoutId))
      await queueHealthWork(sql, workoutId, "delete");
  }
  await onProgress(1);
}
