import { visitPages } from "../../db/pages";
import type { Sql, SqlValue } from "../../db/sql";
import type { Instant } from "../../training/types";
import { ignoreProgress, type OnProgress } from "../../utils/progress";
import type { BackupDocument } from "./document";
import { BACKUP_VERSION } from "./format";
import { getColumnNames, TABLE_NAMES } from "./tables";

async function readRowCount(sql: Sql): Promise<number> {
  const counts = TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table})`);
  const [row] = await sql.all<{ rowCount: number }>(
    `SELECT ${counts.join(" + ")} AS rowCount`,
  );
  return row?.rowCount ?? 0;
}

/**
 * Rows are arrays under one list of columns, which halves the file. They keep
 * their insertion order, which identifies the latest enrollment and import.
 */
export async function createBackup(
  sql: Sql,
  createdAt: Instant,
  onProgress: OnProgress = ignoreProgress,
): Promise<BackupDocument> {
  const encoder = new TextEncoder();
  const rowCount = await readRowCount(sql);
  const tables: BackupDocument["tables"] = new Map();
  let readCount = 0;
  for (const table of TABLE_NAMES) {
    const columns = getColumnNames(table);
    const batches: Uint8Array[] = [];
    await visitPages<Record<string, SqlValue>>(
      sql,
      { table, columns },
      (rows) => {
        const values = rows.map((row) => columns.map((column) => row[column]));
        batches.push(encoder.encode(JSON.stringify(values).slice(1, -1)));
        readCount += rows.length;
        return onProgress(readCount / rowCount);
      },
    );
    tables.set(table, { columns, batches });
  }
  return { version: BACKUP_VERSION, createdAt, tables };
}
