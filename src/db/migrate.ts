import { FIRST_SCHEMA } from "./migrations/001-first-schema";
import type { Sql } from "./sql";

/** Version n is reached by the nth script. A released script never changes. */
const MIGRATIONS: readonly string[] = [FIRST_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database has version ${version}, from a newer app.`);
    this.name = "NewerDatabaseError";
  }
}

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  if (version === MIGRATIONS.length) return;

  for (const script of MIGRATIONS.slice(version)) await sql.exec(script);
  await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
