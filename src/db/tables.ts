import type { Sql } from "./sql";

/** Asks SQLite for the tables, so that a new one cannot be forgotten. */
export async function emptyAllTables(sql: Sql): Promise<void> {
  // Newest first puts children before parents, which spares the cascades.
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid DESC",
  );
  await sql.exec("PRAGMA defer_foreign_keys = ON");
  for (const { name } of tables) await sql.run(`DELETE FROM "${name}"`);
}
