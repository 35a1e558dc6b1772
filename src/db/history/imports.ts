import type { Instant, LocalDay } from "../../training/types";
import { IN_LIST, insertRows, type Sql } from "../sql";

export interface ImportBatch {
  id: string;
  tracker: string;
  fileName: string;
  importedAt: Instant;
  isPairSum: number | null;
}

export interface PastImport extends ImportBatch {
  /** The workouts that it created or added to. */
  workoutCount: number;
}

export interface ImportMatch {
  nameKey: string;
  matchedId: string;
  importedId: string;
  halved: number;
  changedOn: LocalDay | null;
}

export interface StoredImportMatch
  extends ImportMatch, Pick<ImportBatch, "tracker" | "isPairSum"> {
  isPairChecked: number;
}

/** An import may add sets to an earlier import's workout. Their ids tell which. */
export function getImportedSetId(batchId: string, index: number): string {
  return `${batchId}/${index}`;
}

/** Oldest first. */
export function readImportMatches(sql: Sql): Promise<StoredImportMatch[]> {
  return sql.all(
    `SELECT nameKey, matchedId, importedId, halved, changedOn, isPairChecked, tracker, isPairSum
     FROM import_matches JOIN import_batches ON id = importBatchId
     ORDER BY import_batches.rowid`,
  );
}

export async function insertImportBatch(
  sql: Sql,
  batch: ImportBatch,
  matches: readonly ImportMatch[],
  createdExerciseIds: readonly string[],
): Promise<void> {
  await insertRows(
    sql,
    "import_batches",
    ["id", "tracker", "fileName", "importedAt", "isPairSum"],
    [batch],
  );
  await insertRows(
    sql,
    "import_matches",
    [
      "importBatchId",
      "nameKey",
      "matchedId",
      "importedId",
      "halved",
      "changedOn",
    ],
    matches.map((match) => ({ ...match, importBatchId: batch.id })),
  );
  await sql.run(
    `UPDATE custom_exercises SET importBatchId = ? WHERE id ${IN_LIST}`,
    [batch.id, JSON.stringify(createdExerciseIds)],
  );
}

export function readPastImports(sql: Sql): Promise<PastImport[]> {
  return sql.all(
    `SELECT import_batches.*, coalesce(workoutCount, 0) AS workoutCount
     FROM import_batches LEFT JOIN (
       SELECT importBatchId, count(*) AS workoutCount FROM import_versions GROUP BY 1
     ) ON importBatchId = id
     ORDER BY import_batches.rowid DESC`,
  );
}
