import { readImportMatches } from "../../db/history/imports";
import { readImportVersions } from "../../db/history/importVersions";
import { IN_LIST, inChunks, type Sql } from "../../db/sql";
import { HOUR } from "../../training/dates";
import { groupBy } from "../../utils/collections";
import type { FileWorkout, TrainingLog } from "../csv/types";
import type { OnProgress } from "../../utils/progress";
import { getBaseKey } from "./sourceKeys";
import type { ImportDraft, StoredSet, StoredWorkout } from "./types";

/** Workouts with the same sets are one if they start less than this apart. */
const DUPLICATE_WINDOW_MS = 12 * HOUR;
const WORKOUTS_PER_CHUNK = 100;

function getWindowIndex(wallTime: number): number {
  return Math.floor(wallTime / DUPLICATE_WINDOW_MS);
}

/** Reads every completed workout, without its sets. */
async function readStoredWorkouts(sql: Sql): Promise<StoredWorkout[]> {
  const rows = await sql.all<StoredWorkout>(
    `SELECT id, sourceKey, startedAt, endedAt, editedAt,
       coalesce(wallStart, startedAt + 60000 * utcOffsetMin) AS wallStart
     FROM workouts LEFT JOIN import_versions AS version
       ON workoutId = id AND version.importBatchId = workouts.importBatchId
     WHERE state = 'completed'`,
  );
  return rows.map((row) => ({ ...row, currentSets: [], importedVersions: [] }));
}

/** Fills in the sets of `workouts`. `mergedIds` maps an exercise id at import to today's. */
async function loadSets(
  sql: Sql,
  workouts: readonly StoredWorkout[],
  mergedIds: ReadonlyMap<string, string>,
): Promise<void> {
  const ids = workouts.map(({ id }) => id);
  const sets = await sql.all<StoredSet & { workoutId: string }>(
    `SELECT workoutId, exerciseId, reps, seconds, weightKey, weightKg, supersetId, note
     FROM sets WHERE workoutId ${IN_LIST} ORDER BY workoutId, sequence`,
    [JSON.stringify(ids)],
  );
  const setsByWorkout = groupBy(sets, ({ workoutId }) => workoutId);
  const versionsByWorkout = groupBy(
    await readImportVersions(sql, ids),
    ({ workoutId }) => workoutId,
  );
  for (const workout of workouts) {
    const { id, importedVersions } = workout;
    workout.currentSets = setsByWorkout.get(id) ?? [];
    for (const version of versionsByWorkout.get(id) ?? []) {
      const earlierSets = version.isReplacement ? [] : importedVersions.at(-1);
      const writtenSets = version.sets.map((set) => ({
        ...set,
        exerciseId: mergedIds.get(set.exerciseId) ?? set.exerciseId,
      }));
      importedVersions.push([...(earlierSets ?? []), ...writtenSets]);
    }
  }
}

/** Reads, for each of the file's workouts, the stored ones with its id, its key or a start near its own. */
export async function readCandidates(
  sql: Sql,
  log: TrainingLog,
  onProgress: OnProgress,
): Promise<ImportDraft["candidates"]> {
  const stored = await readStoredWorkouts(sql);
  const byId = groupBy(stored, ({ id }) => id);
  const byKey = groupBy(stored, ({ sourceKey }) => getBaseKey(sourceKey ?? ""));
  const byWindow = groupBy(stored, (each) => getWindowIndex(each.wallStart));

  const candidates = new Map<FileWorkout, StoredWorkout[]>();
  for (const workout of log.workouts) {
    const { id, sourceKey, start } = workout;
    const nearby = [-1, 0, 1]
      .flatMap((offset) => byWindow.get(getWindowIndex(start) + offset) ?? [])
      .filter((each) => Math.abs(each.wallStart - start) < DUPLICATE_WINDOW_MS);
    const found = new Set([
      ...((id && byId.get(id)) || []),
      ...((sourceKey && byKey.get(getBaseKey(sourceKey))) || []),
      ...nearby,
    ]);
    if (found.size > 0) candidates.set(workout, [...found]);
  }

  const matches = await readImportMatches(sql);
  const mergedIds = new Map(
    matches.map(({ importedId, matchedId }) => [importedId, matchedId]),
  );
  const workouts = [...new Set([...candidates.values()].flat())];
  let loadedCount = 0;
  for (const chunk of inChunks(workouts, WORKOUTS_PER_CHUNK)) {
    await loadSets(sql, chunk, mergedIds);
    loadedCount += chunk.length;
    await onProgress(loadedCount / workouts.length);
  }
  return candidates;
}
