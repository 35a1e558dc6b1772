import { FIRST_SCHEMA } from "./migrations/001-first-schema";
import { findForeignKeyViolation, type Sql } from "./sql";

/** Version n is reached by the nth script. A released script never changes. */
export const MIGRATIONS: readonly string[] = [FIRST_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database has version ${version}, from a newer app.`);
    this.name = "NewerDatabaseError";
  }
}

/** Runs the pending `migrations` in the caller's transaction, with foreign keys off. */
export async function migrate(
  sql: Sql,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version);
  if (version === migrations.length) return;

  for (const script of migrations.slice(version)) await sql.exec(script);
  const violation = await findForeignKeyViolation(sql);
  if (violation) {
    throw new Error(
      `The migration from version ${version} violates a foreign key of table ${violation.table}.`,
    );
  }
  await sql.exec(`PRAGMA user_version = ${migrations.length}`);
}
