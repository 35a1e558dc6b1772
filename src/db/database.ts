import {
  ignoreProgress,
  scaleProgress,
  type OnProgress,
} from "../utils/progress";
import { createQueue } from "../utils/queue";
import { rebuildDerivedData } from "./history/derivedData";
import { migrate, MIGRATIONS, type Migration } from "./migrate";
import type { Sql } from "./sql";

/**
 * An upper bound, filled on demand. With SQLite's default of 2 MB, a large
 * import or restore evicts and rewrites the same index pages many times.
 */
const PAGE_CACHE_KIB = 32_000;

/** SQLite's automatic checkpoint runs at about this size, but never shrinks the file. */
const WAL_SIZE_LIMIT_BYTES = 4 * 1024 * 1024;

/** SQLite's default. */
const CHECKPOINT_PAGE_COUNT = 1000;

const MAX_FREE_PAGE_SHARE = 0.2;

type Work<Result> = (sql: Sql) => Promise<Result>;
type ErrorHandler = (error: unknown) => void;

/** Work must use the `sql` that it is given: calling back in would wait forever. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** Runs the work in one transaction: all of it is kept, or none. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Empties the write-ahead log, which a bulk write leaves as large as the database, and reclaims free pages. */
  checkpoint(): Promise<void>;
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

/**
 * Shrinks a file that an undone import or a restore has left largely empty,
 * since Android stops backing up an app above 25 MB.
 */
async function reclaimFreePages(sql: Sql): Promise<void> {
  const [pages] = await sql.all<{ freeCount: number; totalCount: number }>(
    `SELECT freelist_count AS freeCount, page_count AS totalCount
     FROM pragma_freelist_count, pragma_page_count`,
  );
  if (pages && pages.freeCount > pages.totalCount * MAX_FREE_PAGE_SHARE)
    await sql.exec("VACUUM");
}

/** Never rejects: after a failure, as on a full disk, the data is intact and the next launch tries again. */
async function shrinkFiles(sql: Sql, onError: ErrorHandler): Promise<void> {
  await reclaimFreePages(sql).catch(onError);
  await sql.exec("PRAGMA wal_checkpoint(TRUNCATE)").catch(onError);
}

interface OpenOptions {
  migrations?: readonly Migration[];
  /** Called only while an older database is upgraded. */
  onUpgradeProgress?: OnProgress;
  onShrinkError?: ErrorHandler;
}

/** Runs the pending migrations in one transaction, and compacts the file if there were any. */
async function upgradeDatabase(
  sql: Sql,
  { migrations, onUpgradeProgress, onShrinkError }: Required<OpenOptions>,
): Promise<void> {
  // With foreign keys on, the DROP TABLE of a table rebuild would delete every row
  // that refers to that table. secure_delete and a checkpoint would only write
  // pages that VACUUM then discards.
  await sql.exec(`
    PRAGMA foreign_keys = OFF;
    PRAGMA secure_delete = OFF;
    PRAGMA wal_autocheckpoint = 0;
  `);
  const isUpgraded = await runInTransaction(sql, async () => {
    const onMigrationProgress = scaleProgress(onUpgradeProgress, 0, 0.2);
    if (!(await migrate(sql, migrations, onMigrationProgress))) return false;
    await rebuildDerivedData(sql, scaleProgress(onUpgradeProgress, 0.2, 0.7));
    return true;
  });
  if (!isUpgraded) return;
  await onUpgradeProgress(0.85);
  await sql.exec("VACUUM").catch(onShrinkError);
}

/** Migrates the connection and puts it behind one queue, so that transactions never overlap. */
export async function openDatabase(
  sql: Sql,
  {
    migrations = MIGRATIONS,
    onUpgradeProgress = ignoreProgress,
    onShrinkError = () => undefined,
  }: OpenOptions = {},
): Promise<Database> {
  await sql.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA journal_size_limit = ${WAL_SIZE_LIMIT_BYTES};
    PRAGMA cache_size = -${PAGE_CACHE_KIB};
  `);
  await upgradeDatabase(sql, { migrations, onUpgradeProgress, onShrinkError });
  await sql.exec(`
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT};
  `);
  await shrinkFiles(sql, onShrinkError);

  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => work(sql)),
    write: (work) => enqueue(() => runInTransaction(sql, work)),
    compact: () =>
      enqueue(() => sql.exec("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);")),
    checkpoint: () => enqueue(() => shrinkFiles(sql, onShrinkError)),
  };
}
