import type { Sql, SqlValue } from "../../db/sql";
import type { Instant } from "../../training/types";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./format";
import { columnsOf, TABLE_NAMES, type TableName, type Tables } from "./tables";

/** Reads the columns of `table` that a backup contains. */
export function readTableRows<Name extends TableName>(
  sql: Sql,
  table: Name,
): Promise<Tables[Name][number][]> {
  // NOT INDEXED keeps the insertion order, which identifies the latest enrollment and import.
  return sql.all(`SELECT ${columnsOf(table).join()} FROM ${table} NOT INDEXED`);
}

/** Rows are arrays under one list of columns, which halves the file. */
export async function createBackup(sql: Sql, now: Instant): Promise<string> {
  const tables: Record<string, unknown> = {};
  for (const table of TABLE_NAMES) {
    const columns = columnsOf(table);
    const rows: Record<string, SqlValue>[] = await readTableRows(sql, table);
    tables[table] = {
      columns,
      rows: rows.map((row) => columns.map((column) => row[column])),
    };
  }
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now,
    tables,
  });
}
