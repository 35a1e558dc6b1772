import type { Sql, SqlValue } from "../../db/sql";
import type { Instant } from "../../training/types";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./format";
import { columnsOf, TABLE_NAMES } from "./tables";

/** Rows are arrays under one list of columns, which halves the file. */
export async function createBackup(sql: Sql, now: Instant): Promise<string> {
  const tables: Record<string, unknown> = {};
  for (const table of TABLE_NAMES) {
    const columns = columnsOf(table);
    // NOT INDEXED keeps the stored order, which tells the latest enrollment and import.
    const rows = await sql.all<Record<string, SqlValue>>(
      `SELECT ${columns.join()} FROM ${table} NOT INDEXED`,
    );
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
