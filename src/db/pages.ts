import { readManyRows, type Sql, type SqlValue } from "./sql";

const ROWS_PER_PAGE = 2000;

interface PagedQuery {
  table: string;
  /** For a WITHOUT ROWID table, these must include its primary key. */
  columns: readonly string[];
  condition?: string;
}

/** Reads the primary key of a WITHOUT ROWID table. It is empty for any other table. */
async function readClusteredKey(sql: Sql, table: string): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    "SELECT name FROM pragma_index_info(?) ORDER BY seqno",
    [table],
  );
  return rows.map(({ name }) => name);
}

/** Calls `onPage` with the rows of `table` in storage order, holding one page in memory at a time. */
export async function visitPages<Row>(
  sql: Sql,
  { table, columns, condition = "TRUE" }: PagedQuery,
  onPage: (rows: Row[]) => void | Promise<void>,
): Promise<void> {
  const clusteredKey = await readClusteredKey(sql, table);
  const hasRowid = clusteredKey.length === 0;
  const key = hasRowid ? ["rowid"] : clusteredKey;
  const selected = hasRowid ? [...columns, "rowid AS rowid"] : columns;
  const resultColumns = hasRowid ? [...columns, "rowid"] : columns;
  const isAfterCursor = `(${key.join()}) > (${key.map(() => "?").join()})`;
  let cursor: SqlValue[] = [];
  for (;;) {
    const rows = await readManyRows<Row & Record<string, SqlValue>>(
      sql,
      resultColumns,
      `SELECT ${selected.join()} FROM ${table}
       WHERE ${condition} AND ${cursor.length > 0 ? isAfterCursor : "TRUE"}
       ORDER BY ${key.join()} LIMIT ${ROWS_PER_PAGE}`,
      cursor,
    );
    if (rows.length > 0) await onPage(rows);
    const lastRow = rows[ROWS_PER_PAGE - 1];
    if (!lastRow) return;
    cursor = key.map((column) => lastRow[column] ?? null);
  }
}
