export type SqlValue = string | number | null;

/** The little of SQLite that the app needs. expo-sqlite and sql.js both fit. */
export interface Sql {
  /** Runs a script of statements that take no parameters. */
  exec(script: string): Promise<void>;
  /** Runs a statement that returns no rows. */
  run(statement: string, params?: readonly SqlValue[]): Promise<void>;
  /** Runs a query. */
  all<Row>(statement: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface ClosableSql extends Sql {
  close(): Promise<void>;
}

/** Matches against a list of any length, bound as one `JSON.stringify` array. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

const ROWS_PER_STATEMENT = 500;

export function* inChunks<Item>(
  items: readonly Item[],
  size: number,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}

type Row<Column extends string> = Record<Column, SqlValue | boolean>;

/** Runs a statement around a VALUES list, as often as the rows need. */
async function runWithValues<Column extends string>(
  sql: Sql,
  columns: readonly Column[],
  rows: readonly Row<Column>[],
  statement: (values: string) => string,
): Promise<void> {
  const placeholders = `(${columns.map(() => "?").join()})`;
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
    const params: SqlValue[] = [];
    for (const row of chunk) {
      for (const column of columns) {
        const value: SqlValue | boolean = row[column];
        params.push(typeof value === "boolean" ? Number(value) : value);
      }
    }
    const values = `VALUES ${chunk.map(() => placeholders).join()}`;
    await sql.run(statement(values), params);
  }
}

export function insertRows<Column extends string>(
  sql: Sql,
  table: string,
  columns: readonly Column[],
  rows: readonly Row<NoInfer<Column>>[],
): Promise<void> {
  return runWithValues(
    sql,
    columns,
    rows,
    (values) => `INSERT INTO ${table} (${columns.join()}) ${values}`,
  );
}

/** Inserts rows, and updates in place those whose key is taken. */
export function upsertRows<Column extends string>(
  sql: Sql,
  table: string,
  { key, columns }: { key: readonly Column[]; columns: readonly Column[] },
  rows: readonly Row<NoInfer<Column>>[],
): Promise<void> {
  const updates = columns
    .filter((column) => !key.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  return runWithValues(
    sql,
    columns,
    rows,
    (values) => `INSERT INTO ${table} (${columns.join()}) ${values}
      ON CONFLICT (${key.join()}) DO UPDATE SET ${updates.join()}`,
  );
}

/** Sets `columns` of the rows that are found by `key`. */
export function updateRows<Column extends string>(
  sql: Sql,
  table: string,
  { key, columns }: { key: readonly Column[]; columns: readonly Column[] },
  rows: readonly Row<NoInfer<Column>>[],
): Promise<void> {
  const allColumns = [...key, ...columns];
  const updates = columns.map((column) => `${column} = changed.${column}`);
  const matches = key.map((column) => `${table}.${column} = changed.${column}`);
  return runWithValues(
    sql,
    allColumns,
    rows,
    (values) => `WITH changed (${allColumns.join()}) AS (${values})
      UPDATE ${table} SET ${updates.join()}
      FROM changed WHERE ${matches.join(" AND ")}`,
  );
}

export async function findForeignKeyViolation(
  sql: Sql,
): Promise<{ table: string } | undefined> {
  const [violation] = await sql.all<{ table: string }>(
    "PRAGMA foreign_key_check",
  );
  return violation;
}
