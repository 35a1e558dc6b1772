import { z } from "zod";
import { toWeightKey } from "../../training/equipment/weights";
import type { LoggedSet, NewSet } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { IN_LIST, insertRows, type Sql } from "../sql";
import { ENTERED_SET_COLUMNS } from "./sets";

export type ComparedSet = Pick<
  LoggedSet,
  "exerciseId" | "reps" | "seconds" | "weightKey"
>;

/** What one import wrote to a workout. */
export interface ImportVersion<Set> {
  workoutId: string;
  /** False if the sets were added to those before them. */
  isReplacement: boolean;
  sets: readonly Set[];
}

/** An edited backup may hold any JSON here, which then matches no file. */
const RESULTS = z
  .record(
    z.string(),
    z.array(z.tuple([z.number(), z.number().nullable(), z.number()])),
  )
  .catch({});

function encodeResults(sets: readonly NewSet[]): string {
  const entries = [...groupBy(sets, (set) => set.exerciseId)].map(
    ([exerciseId, group]) => [
      exerciseId,
      group.map((set) => [set.reps, set.seconds, toWeightKey(set.weightKg)]),
    ],
  );
  return JSON.stringify(Object.fromEntries(entries));
}

function decodeResults(json: string): ComparedSet[] {
  return Object.entries(RESULTS.parse(JSON.parse(json))).flatMap(
    ([exerciseId, results]) =>
      results.map(([reps, seconds, key]) => ({
        exerciseId,
        reps,
        seconds,
        weightKey: key,
      })),
  );
}

/** Oldest first. */
export async function readImportVersions(
  sql: Sql,
  workoutIds: readonly string[],
): Promise<ImportVersion<ComparedSet>[]> {
  const rows = await sql.all<{
    workoutId: string;
    isReplacement: number;
    results: string;
  }>(
    `SELECT workoutId, isReplacement, results FROM import_versions
     CROSS JOIN import_batches ON id = importBatchId
     WHERE workoutId ${IN_LIST} ORDER BY import_batches.rowid`,
    [JSON.stringify(workoutIds)],
  );
  return rows.map(({ workoutId, isReplacement, results }) => ({
    workoutId,
    isReplacement: isReplacement === 1,
    sets: decodeResults(results),
  }));
}

/** Call before the sets are written: it also keeps the stored sets that `versions` replace. */
export async function insertImportVersions(
  sql: Sql,
  importBatchId: string,
  versions: readonly (ImportVersion<NewSet> & { wallStart: number })[],
): Promise<void> {
  await insertRows(
    sql,
    "import_versions",
    ["workoutId", "importBatchId", "wallStart", "isReplacement", "results"],
    versions.map(({ sets, ...version }) => ({
      ...version,
      importBatchId,
      results: encodeResults(sets),
    })),
  );
  const replacedIds = versions
    .filter(({ isReplacement }) => isReplacement)
    .map(({ workoutId }) => workoutId);
  const columns = ENTERED_SET_COLUMNS.join();
  await sql.run(
    `INSERT INTO replaced_sets (importBatchId, ${columns})
     SELECT ?, ${columns} FROM sets WHERE workoutId ${IN_LIST}`,
    [importBatchId, JSON.stringify(replacedIds)],
  );
}
