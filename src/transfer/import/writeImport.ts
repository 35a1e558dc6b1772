import { insertAmendments } from "../../db/history/amendedSets";
import { createSetWriter, type SetChange } from "../../db/history/changeSets";
import { readExerciseMetadata } from "../../db/history/exerciseMetadata";
import { getImportedSetId, insertImportBatch } from "../../db/history/imports";
import { insertImportVersions } from "../../db/history/importVersions";
import { readSets } from "../../db/history/sets";
import {
  insertWorkouts,
  readTotalSetCount,
  readWorkouts,
} from "../../db/history/workouts";
import { inChunks, type Sql } from "../../db/sql";
import type { Services } from "../../services/types";
import type { NewSet, Workout } from "../../training/types";
import { groupBy, sumBy } from "../../utils/collections";
import { estimateBackupBytes } from "../backup/estimateBackupBytes";
import { HISTORY_FULL, MAX_HISTORY_BYTES, MAX_SET_COUNT } from "../limits";
import { TransferError } from "../errors";
import {
  ignoreProgress,
  scaleProgress,
  type OnProgress,
} from "../../utils/progress";
import { readCandidates } from "./candidates";
import { createExercises } from "./createExercises";
import { planImport } from "./plan";
import { getSetDetails } from "./setDetails";
import { claimSourceKey } from "./sourceKeys";
import type { Choice, ImportDraft, ImportPlan, PlannedWorkout } from "./types";
import { createImportedWorkout, mergeSets } from "./workoutRows";

const WORKOUTS_PER_CHUNK = 100;
/** No imported set takes less in a backup, without its note. */
const MIN_SET_BYTES = 140;

interface Batch {
  id: string;
  draft: ImportDraft;
  plan: ImportPlan;
  getExerciseId: (choice: Choice) => string;
  newId: () => string;
}

/** The factory gives each workout an id and a source key that are not taken, as those of a kept duplicate are. */
async function createWorkoutFactory(
  sql: Sql,
  batch: Batch,
): Promise<(planned: PlannedWorkout) => Workout> {
  const stored = await sql.all<Pick<Workout, "id" | "sourceKey">>(
    "SELECT id, sourceKey FROM workouts",
  );
  const takenIds = new Set(stored.map(({ id }) => id));
  const takenKeys = new Set(stored.map(({ sourceKey }) => sourceKey));
  return (planned) => {
    const { id, sourceKey } = planned.read;
    return createImportedWorkout(planned, {
      id: id && !takenIds.has(id) ? id : batch.newId(),
      sourceKey: sourceKey && claimSourceKey(sourceKey, takenKeys),
      importBatchId: batch.id,
    });
  };
}

async function createSetFactory(
  sql: Sql,
  { id: batchId, draft, plan, getExerciseId }: Batch,
): Promise<(planned: PlannedWorkout, workout: Workout) => NewSet[]> {
  const getExercise = await readExerciseMetadata(
    sql,
    plan.exercises.map(({ choice }) => getExerciseId(choice)),
  );
  let setCount = 0;
  return ({ sets }, workout) =>
    sets.map((set, index) => {
      const exerciseId = getExerciseId(set.choice);
      const { loadType } = getExercise(exerciseId);
      return {
        id: getImportedSetId(batchId, setCount++),
        exerciseId,
        plannedSetId: null,
        sequence: index + 1,
        reps: set.read.reps,
        seconds: set.read.seconds,
        supersetId: set.read.supersetId,
        source: set.read.source,
        completedAt: workout.startedAt,
        ...getSetDetails(set, sets[index - 1]?.read, loadType, draft),
      };
    });
}

async function writeWorkouts(
  sql: Sql,
  batch: Batch,
  onProgress: OnProgress,
): Promise<void> {
  const createWorkout = await createWorkoutFactory(sql, batch);
  const createSets = await createSetFactory(sql, batch);
  const writer = createSetWriter(sql, { cause: "transfer" });
  let writtenCount = 0;

  for (const chunk of inChunks(batch.plan.workouts, WORKOUTS_PER_CHUNK)) {
    const targetIds = chunk.flatMap(({ target }) => target?.id ?? []);
    const targets = groupBy(await readWorkouts(sql, targetIds), ({ id }) => id);
    const targetSets = groupBy(
      await readSets(sql, targetIds),
      ({ workoutId }) => workoutId,
    );
    const writes = chunk.map((planned) => {
      const target = planned.target && targets.get(planned.target.id)?.[0];
      const workout = target ?? createWorkout(planned);
      const sets = createSets(planned, workout);
      const storedSets = targetSets.get(workout.id) ?? [];
      const mergedSets =
        planned.target?.isReplaced === false
          ? mergeSets(storedSets, sets, planned)
          : null;
      return { planned, workout, sets, storedSets, mergedSets };
    });

    await insertWorkouts(
      sql,
      writes.flatMap(({ planned, workout }) => (planned.target ? [] : workout)),
    );
    await insertImportVersions(
      sql,
      batch.id,
      writes.map(({ planned, workout, sets }) => ({
        workoutId: workout.id,
        wallStart: planned.read.start,
        isReplacement: planned.target?.isReplaced ?? false,
        sets,
      })),
    );
    await insertAmendments(
      sql,
      batch.id,
      writes.flatMap(({ workout, storedSets, mergedSets }) =>
        mergedSets ? { workoutId: workout.id, storedSets, mergedSets } : [],
      ),
    );
    await writer.writeChunk(
      writes.map(({ workout, sets, storedSets, mergedSets }): SetChange => {
        const workoutId = workout.id;
        const stored = { workout, sets: storedSets };
        return mergedSets
          ? { workoutId, stored, put: mergedSets }
          : { workoutId, stored, put: sets, remove: "all" };
      }),
    );
    writtenCount += chunk.length;
    await onProgress(writtenCount / batch.plan.workouts.length);
  }
  await writer.refreshRecords();
}

/** Returns by how many sets `plan` grows the journal. */
function getAddedSetCount({ setCount, duplicates }: ImportPlan): number {
  return duplicates
    .filter(({ resolution }) => resolution === "replace")
    .reduce((count, { stored }) => count - stored.currentSets.length, setCount);
}

/** Returns a lower bound for what `plan` adds to a backup, so that a file far too large is refused unwritten. */
function getMinAddedBytes({ workouts }: ImportPlan): number {
  return sumBy(workouts, ({ sets }) => {
    const notes = new Set(sets.map(({ read }) => read.note));
    return (
      sets.length * MIN_SET_BYTES + sumBy([...notes], ({ length }) => length)
    );
  });
}

/**
 * Writes what is new in `draft` and returns its plan. The caller's transaction
 * must roll back if this throws.
 */
export async function writeImport(
  sql: Sql,
  draft: ImportDraft,
  { now, newId }: Pick<Services, "now" | "newId">,
  onProgress: OnProgress = ignoreProgress,
): Promise<ImportPlan> {
  await onProgress(0);
  // Read again, so that a second tap finds the first one's workouts.
  const candidates = await readCandidates(
    sql,
    draft.log,
    scaleProgress(onProgress, 0, 0.05),
  );
  const plan = planImport({ ...draft, candidates });
  if (plan.workouts.length === 0) return plan;
  if (
    (await readTotalSetCount(sql)) + getAddedSetCount(plan) > MAX_SET_COUNT ||
    getMinAddedBytes(plan) > MAX_HISTORY_BYTES
  )
    throw new TransferError(HISTORY_FULL);

  const id = newId();
  const createdIds = await createExercises(sql, plan, newId);
  const getExerciseId = (choice: Choice): string =>
    choice.exerciseId ?? (createdIds.get(choice) as string);
  await insertImportBatch(
    sql,
    {
      id,
      tracker: draft.log.tracker,
      fileName: draft.fileName,
      importedAt: now(),
      isPairSum: draft.pairRule && Number(draft.pairRule.halved),
    },
    plan.exercises.map(({ choice, pairRule }) => ({
      nameKey: choice.exercise.key,
      matchedId: getExerciseId(choice),
      importedId: getExerciseId(choice),
      halved: Number(pairRule.halved),
      changedOn: pairRule.changedOn,
    })),
    [...createdIds.values()],
  );
  await writeWorkouts(
    sql,
    { id, draft, plan, getExerciseId, newId },
    scaleProgress(onProgress, 0.05, 0.95),
  );
  // Imported notes and names have no length limit, so the set count does not bound the size.
  if ((await estimateBackupBytes(sql)) > MAX_HISTORY_BYTES)
    throw new TransferError(HISTORY_FULL);
  await onProgress(1);
  return plan;
}
