import { z } from "zod";
import { migrate, MIGRATIONS } from "../../db/migrate";
import { VERSION_1_SCHEMA } from "../../db/migrations/version1";
import {
  findForeignKeyViolation,
  insertRows,
  type ClosableSql,
  type Sql,
  type SqlValue,
} from "../../db/sql";
import { readSchemaNames } from "../../db/tables";
import { scaleProgress, type OnProgress } from "../../utils/progress";
import { createBackup } from "./createBackup";
import {
  createDamageError,
  rethrowInsertError,
  type BackupDocument,
} from "./document";
import { BACKUP_VERSION } from "./format";
import { createTableVisitor, type VisitTable } from "./rowBatches";

/** The tables of version 1 that its backups do not contain. */
const OMITTED_TABLES = new Set([
  "paired_device",
  "sensor_tally",
  "records",
  "exercise_totals",
  "health_queue",
]);

/** Values for the derived columns, and for `healthSyncState`, which release 1.0.0 did not write. */
const OMITTED_COLUMNS: Record<string, Record<string, SqlValue>> = {
  workouts: {
    setCount: 0,
    repCount: 0,
    volumeKg: 0,
    caloriesEst: 0,
    healthSyncState: "synced",
  },
  sets: { setNo: 1, weightKey: 0 },
};

const COLUMN_SCHEMAS = {
  TEXT: z.string().nullable(),
  INTEGER: z.int().nullable(),
  REAL: z.number().nullable(),
};

async function loadTable(
  sql: Sql,
  table: string,
  backup: BackupDocument,
  visitTable: VisitTable,
): Promise<void> {
  const columns = await sql.all<{
    name: string;
    type: keyof typeof COLUMN_SCHEMAS;
  }>("SELECT name, type FROM pragma_table_info(?)", [table]);
  const fileColumns = backup.tables.get(table)?.columns ?? [];
  const shape: Record<string, z.ZodType<SqlValue>> = {};
  const defaults: Record<string, SqlValue> = {};
  for (const { name, type } of columns) {
    const omittedValue = OMITTED_COLUMNS[table]?.[name];
    if (omittedValue === undefined || fileColumns.includes(name))
      shape[name] = COLUMN_SCHEMAS[type];
    else defaults[name] = omittedValue;
  }
  await visitTable(table, z.object(shape), (batch) =>
    insertRows(
      sql,
      table,
      columns.map(({ name }) => name),
      batch.getRows().map((row) => Object.assign(row, defaults)),
    ).catch(rethrowInsertError),
  );
}

/** Returns `backup` at `BACKUP_VERSION`. An older one is loaded into a scratch database, which is then migrated. */
export async function upgradeBackup(
  backup: BackupDocument,
  connectScratchSql: () => Promise<ClosableSql>,
  onProgress: OnProgress,
): Promise<BackupDocument> {
  if (backup.version === BACKUP_VERSION) return backup;
  const sql = await connectScratchSql();
  try {
    // The index enforces nothing, and filling it would slow the load.
    await sql.exec(`
      PRAGMA foreign_keys = OFF;
      PRAGMA user_version = 1;
      ${VERSION_1_SCHEMA}
      DROP INDEX sets_best_first;`);
    const visitTable = createTableVisitor(
      backup,
      scaleProgress(onProgress, 0, 0.4),
    );
    for (const table of await readSchemaNames(sql, "table")) {
      if (!OMITTED_TABLES.has(table))
        await loadTable(sql, table, backup, visitTable);
    }
    const violation = await findForeignKeyViolation(sql);
    if (violation) throw createDamageError(violation.table);

    await migrate(sql, MIGRATIONS, scaleProgress(onProgress, 0.4, 0.75));
    return await createBackup(
      sql,
      backup.createdAt,
      scaleProgress(onProgress, 0.75, 1),
    );
  } finally {
    await sql.close();
  }
}
