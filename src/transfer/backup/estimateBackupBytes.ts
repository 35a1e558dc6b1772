import type { Sql } from "../../db/sql";
import { getColumnNames, TABLE_NAMES } from "./tables";

/**
 * Returns the UTF-8 size of the rows that `createBackup` would write, without
 * loading them. SQLite's JSON for a REAL can differ from JavaScript's by a few digits.
 */
export async function estimateBackupBytes(sql: Sql): Promise<number> {
  let totalBytes = 0;
  for (const table of TABLE_NAMES) {
    const rowJson = `json_array(${getColumnNames(table).join()}) || ','`;
    const [row] = await sql.all<{ byteCount: number | null }>(
      `SELECT sum(length(CAST(${rowJson} AS BLOB))) AS byteCount FROM ${table}`,
    );
    totalBytes += row?.byteCount ?? 0;
  }
  return totalBytes;
}
