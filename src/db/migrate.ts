import {
  ignoreProgress,
  scaleProgress,
  type OnProgress,
} from "../utils/progress";
import { migrateToVersion2, VERSION_2_SCHEMA } from "./migrations/version2";
import { findForeignKeyViolation, type Sql } from "./sql";

/** Must also fill the derived columns of `sets`. Totals and records are rebuilt afterward. */
export type Migration = (sql: Sql, onProgress: OnProgress) => Promise<void>;

/** The nth migration takes version n to n + 1. A released one never changes. */
export const MIGRATIONS: readonly Migration[] = [migrateToVersion2];

/** A new database starts here, and skips the earlier migrations. */
const BASELINE = { version: 2, schema: VERSION_2_SCHEMA };

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database has version ${version}, from a newer app.`);
    this.name = "NewerDatabaseError";
  }
}

/**
 * Runs the pending `migrations` in the caller's transaction, with foreign keys
 * off. Resolves to whether any ran.
 */
export async function migrate(
  sql: Sql,
  migrations: readonly Migration[] = MIGRATIONS,
  onProgress: OnProgress = ignoreProgress,
): Promise<boolean> {
  const latestVersion = migrations.length + 1;
  const [row] = await sql.all<{ user_version: number }>("PRAGMA user_version");
  let version = row?.user_version ?? 0;
  if (version > latestVersion) throw new NewerDatabaseError(version);
  if (version === latestVersion) return false;

  if (version === 0) {
    await sql.exec(BASELINE.schema);
    version = BASELINE.version;
  }
  const pending = migrations.slice(version - 1);
  for (const [index, runMigration] of pending.entries()) {
    await runMigration(
      sql,
      scaleProgress(
        onProgress,
        index / pending.length,
        (index + 1) / pending.length,
      ),
    );
  }
  const violation = await findForeignKeyViolation(sql);
  if (violation) {
    throw new Error(
      `The migration from version ${version} violates a foreign key of table ${violation.table}.`,
    );
  }
  await sql.exec(`PRAGMA user_version = ${latestVersion}`);
  return pending.length > 0;
}
