import { createQueue } from "../utils/queue";
import { migrate, MIGRATIONS } from "./migrate";
import type { Sql } from "./sql";

/**
 * An upper bound, filled on demand. With SQLite's default of 2 MB, a large
 * import or restore evicts and rewrites the same index pages many times.
 */
const PAGE_CACHE_KIB = 32_000;

type Work<Result> = (sql: Sql) => Promise<Result>;

/** Work must use the `sql` that it is given: calling back in would wait forever. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs the work in one transaction: all of it is kept, or none. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Runs the queries of `work`, and compiles its writes without executing them. */
  prepare(work: Work<unknown>): Promise<void>;
  /** Rewrites the file, so that nothing deleted lingers in it or in its log. */
  compact(): Promise<void>;
}

async function runInTransaction<Result>(
  sql: Sql,
  work: Work<Result>,
): Promise<Result> {
  try {
    // Inside the try block, so that a transaction left open by a failed ROLLBACK is closed.
    await sql.exec("BEGIN IMMEDIATE");
    const result = await work(sql);
    await sql.exec("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK fails.
    await sql.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function prepareStatements(sql: Sql, work: Work<unknown>): Promise<void> {
  await work({ ...sql, exec: async () => undefined, run: sql.prepare });
}

/** Migrates the connection and puts it behind one queue, so that transactions never overlap. */
export async function openDatabase(
  sql: Sql,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  // Foreign keys are off during migration. Otherwise the DROP TABLE of a table
  // rebuild would cascade, and delete every row that refers to that table.
  await sql.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA secure_delete = ON;
    PRAGMA cache_size = -${PAGE_CACHE_KIB};
    PRAGMA foreign_keys = OFF;
  `);
  await runInTransaction(sql, () => migrate(sql, migrations));
  await sql.exec("PRAGMA foreign_keys = ON");

  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => work(sql)),
    write: (work) => enqueue(() => runInTransaction(sql, work)),
    prepare: (work) => enqueue(() => prepareStatements(sql, work)),
    compact: () =>
      enqueue(() => sql.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);")),
  };
}
