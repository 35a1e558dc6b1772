import type { Sql } from "./sql";

interface SchemaEntry {
  type: string;
  name: string;
  definition: string;
}

export async function readSchemaNames(
  sql: Sql,
  type: "table" | "index",
): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = ? AND name NOT GLOB 'sqlite_*'",
    [type],
  );
  return rows.map(({ name }) => name);
}

/**
 * Runs `fillTable` without the indexes of `table` that enforce no constraint. Building
 * an index afterward is faster than inserting its entries in random order.
 */
export async function runWithoutIndexes(
  sql: Sql,
  table: string,
  fillTable: () => Promise<void>,
): Promise<void> {
  const indexes = await sql.all<Omit<SchemaEntry, "type">>(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE tbl_name = ? AND sql GLOB 'CREATE INDEX *'",
    [table],
  );
  for (const { name } of indexes) await sql.exec(`DROP INDEX ${name}`);
  await fillTable();
  for (const { definition } of indexes) await sql.exec(definition);
}

/**
 * Drops and recreates every table in `sqlite_schema`, and defers foreign keys
 * to the end of the caller's transaction. DROP TABLE frees whole pages, whereas
 * DELETE visits each row of a table that has a foreign key.
 */
export async function emptyAllTables(sql: Sql): Promise<void> {
  const entries = await sql.all<SchemaEntry>(
    `SELECT type, name, sql AS definition FROM sqlite_schema
     WHERE type <> 'view' AND name NOT GLOB 'sqlite_*' ORDER BY rowid`,
  );
  // Reverse creation order drops child tables first, so no cascade runs.
  const dropStatements = entries
    .filter(({ type }) => type === "table")
    .map(({ name }) => `DROP TABLE "${name}"`)
    .reverse();
  const createStatements = entries.map(({ definition }) => definition);
  await sql.exec("PRAGMA defer_foreign_keys = ON");
  await sql.exec([...dropStatements, ...createStatements].join(";"));
}
