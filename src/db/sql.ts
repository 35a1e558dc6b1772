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

/**
 * Each bound or returned value is a separate call between JavaScript and
 * SQLite. More values than this are bound as one JSON text.
 */
export const MAX_BOUND_VALUE_COUNT = 200;

export function* inChunks<Item>(
  items: readonly Item[],
  size: number,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}

type Row<Column extends string> = Record<Column, SqlValue | boolean>;

interface RowSource {
  /** A query that returns the rows. */
  query: string;
  params: SqlValue[];
}

function createRowSource<Column extends string>(
  columns: readonly Column[],
  rows: readonly Row<Column>[],
): RowSource {
  const valueLists = rows.map((row) =>
    columns.map((column) => {
      const value: SqlValue | boolean = row[column];
      return typeof value === "boolean" ? Number(value) : value;
    }),
  );
  if (rows.length * columns.length <= MAX_BOUND_VALUE_COUNT) {
    const placeholders = `(${columns.map(() => "?").join()})`;
    const query = `VALUES ${rows.map(() => placeholders).join()}`;
    return { query, params: valueLists.flat() };
  }
  const fields = columns.map(
    (_, index) => `json_extract(jsonRow, '$[${index}]')`,
  );
  // MATERIALIZED parses a row once, not per field. WHERE lets ON CONFLICT follow.
  const query = `WITH json_rows AS MATERIALIZED (SELECT jsonb(value) AS jsonRow FROM json_each(?))
    SELECT ${fields.join()} FROM json_rows WHERE TRUE`;
  return { query, params: [JSON.stringify(valueLists)] };
}

/** Runs a statement around a query that returns `rows`, as often as they need. */
async function runWithValues<Column extends string>(
  sql: Sql,
  columns: readonly Column[],
  rows: readonly Row<Column>[],
  statement: (values: string) => string,
): Promise<void> {
  for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
    const { query, params } = createRowSource(columns, chunk);
    await sql.run(statement(query), params);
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

/** Returns `rows`, whose values follow `rowColumns`, as objects with the keys `columns`. */
export function toObjects<Result>(
  rows: readonly unknown[][],
  rowColumns: readonly string[],
  columns: readonly string[] = rowColumns,
): Result[] {
  const indexes = columns.map((name) => ({
    name,
    index: rowColumns.indexOf(name),
  }));
  // Copies of one object share its layout, which is faster and smaller than adding keys.
  const blank = Object.fromEntries<unknown>(
    columns.map((name) => [name, null]),
  );
  return rows.map((values) => {
    const row = { ...blank };
    for (const { name, index } of indexes) row[name] = values[index];
    return row as Result;
  });
}

/**
 * Like `sql.all`, for a large result: the rows of `query` leave SQLite as one
 * JSON text. `columns` names the result columns to return.
 */
export async function readManyRows<Result>(
  sql: Sql,
  columns: readonly string[],
  query: string,
  params: readonly SqlValue[],
): Promise<Result[]> {
  // JSON functions round a REAL to 15 digits, whereas quote() is exact.
  const fields = columns.map(
    (column) =>
      `CASE typeof(${column}) WHEN 'real' THEN json(quote(${column})) ELSE ${column} END`,
  );
  const [result] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json_array(${fields.join()})) AS json FROM (${query})`,
    params,
  );
  return toObjects(JSON.parse(result?.json ?? "[]"), columns);
}

export async function findForeignKeyViolation(
  sql: Sql,
): Promise<{ table: string } | undefined> {
  const [violation] = await sql.all<{ table: string }>(
    "PRAGMA foreign_key_check",
  );
  return violation;
}
