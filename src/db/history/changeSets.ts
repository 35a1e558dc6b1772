import {
  getWorkoutTotals,
  type GetExerciseMetadata,
} from "../../training/history/totals";
import type {
  Instant,
  LocalDay,
  LoggedSet,
  NewRecord,
  NewSet,
  Workout,
} from "../../training/types";
import { toWeightKey } from "../../training/equipment/weights";
import { groupBy } from "../../utils/collections";
import { readBodyWeightsByDay } from "./bodyWeights";
import { readExerciseMetadata } from "./exerciseMetadata";
import { queueHealthWork } from "./healthQueue";
import { storeNoteWords } from "./noteWords";
import { refreshRecords, storeLatestSetRecords } from "./records";
import { deleteSets, readSets, upsertSets } from "./sets";
import { inChunks, updateRows, type Sql } from "../sql";
import { storeExerciseTotals, type WorkoutWithSets } from "./storedTotals";
import { readWorkouts } from "./workouts";

/** One per workout. With nothing to put or remove, it refreshes what follows from the workout's row. */
export interface SetChange {
  workoutId: string;
  /** Sets to add, or to replace where the id is known. */
  put?: readonly NewSet[];
  remove?: readonly string[] | "all";
  /** The workout as stored, if the caller has it. It saves reading it again. */
  stored?: WorkoutWithSets;
}

/** An import or a restore changes no timestamp and queues no health work. */
export type Cause =
  { cause: "user" | "completion"; now: Instant } | { cause: "transfer" };

interface ResolvedChange extends WorkoutWithSets {
  put: readonly NewSet[];
  removed: LoggedSet[];
}

interface Outcome extends WorkoutWithSets {
  written: LoggedSet[];
  /** The earlier versions of the sets that were replaced or removed. */
  outdated: LoggedSet[];
}

const DERIVED_COLUMNS = [
  "setCount",
  "repCount",
  "holdSec",
  "volumeKg",
  "bodyWeightKg",
  "caloriesEst",
  "updatedAt",
  "editedAt",
  "healthSyncState",
] as const;

export const WORKOUTS_PER_CHUNK = 250;

/** Returns the timestamps and health sync state that a change gives `workout`. */
function getChangeMetadata(workout: Workout, why: Cause): Partial<Workout> {
  if (why.cause === "transfer") return {};
  if (why.cause === "completion" || workout.state !== "completed")
    return { updatedAt: why.now };
  const isNeverSynced =
    workout.healthSyncState === "off" && workout.healthRecordId === null;
  return {
    updatedAt: why.now,
    editedAt: why.now,
    healthSyncState: isNeverSynced ? "off" : "pending",
  };
}

function applyChange(
  { workout, sets: before, put, removed }: ResolvedChange,
  why: Cause,
  getExercise: GetExerciseMetadata,
  bodyWeightsByDay: ReadonlyMap<LocalDay, number | null>,
): Outcome {
  const gone = new Set([...put, ...removed].map((set) => set.id));
  const kept = new Map(
    before.filter((set) => !gone.has(set.id)).map((set) => [set.id, set]),
  );

  const counts = new Map<string, number>();
  const sets = [...kept.values(), ...put]
    .sort((a, b) => a.sequence - b.sequence)
    .map((set) => {
      const setNo = (counts.get(set.exerciseId) ?? 0) + 1;
      counts.set(set.exerciseId, setNo);
      return {
        ...set,
        workoutId: workout.id,
        setNo,
        weightKey: toWeightKey(set.weightKg),
      };
    });

  const bodyWeightKg =
    workout.state === "completed"
      ? (bodyWeightsByDay.get(workout.localDay) ?? null)
      : workout.bodyWeightKg;
  return {
    workout: {
      ...workout,
      bodyWeightKg,
      ...getWorkoutTotals(sets, getExercise, bodyWeightKg),
      ...getChangeMetadata(workout, why),
    },
    sets,
    written: sets.filter((set) => kept.get(set.id)?.setNo !== set.setNo),
    outdated: before.filter((set) => gone.has(set.id)),
  };
}

/** Returns `changes`, each with its workout as stored. */
async function readStoredWorkouts(
  sql: Sql,
  changes: readonly SetChange[],
): Promise<ResolvedChange[]> {
  const unreadIds = changes
    .filter(({ stored }) => !stored)
    .map(({ workoutId }) => workoutId);
  const [workoutRows, setRows] =
    unreadIds.length > 0
      ? await Promise.all([
          readWorkouts(sql, unreadIds),
          readSets(sql, unreadIds),
        ])
      : [[], []];
  const workoutsById = groupBy(workoutRows, ({ id }) => id);
  const setsByWorkoutId = groupBy(setRows, (set) => set.workoutId);
  return changes.map(({ workoutId, stored, put = [], remove = [] }) => {
    const workout = stored?.workout ?? workoutsById.get(workoutId)?.[0];
    if (!workout) throw new Error(`No workout has id ${workoutId}.`);
    const sets = stored?.sets ?? setsByWorkoutId.get(workoutId) ?? [];
    return {
      workout,
      sets,
      put,
      removed: sets.filter(({ id }) => remove === "all" || remove.includes(id)),
    };
  });
}

async function writeChanges(
  sql: Sql,
  changes: readonly SetChange[],
  why: Cause,
): Promise<{ outcomes: Outcome[]; getExercise: GetExerciseMetadata }> {
  const resolvedChanges = await readStoredWorkouts(sql, changes);
  const getExercise = await readExerciseMetadata(
    sql,
    resolvedChanges
      .flatMap(({ sets, put }) => [...sets, ...put])
      .map((set) => set.exerciseId),
  );
  // The workout in progress follows the profile, which saves a query on each set.
  const bodyWeightsByDay = await readBodyWeightsByDay(
    sql,
    resolvedChanges
      .filter(({ workout }) => workout.state === "completed")
      .map(({ workout }) => workout.localDay),
  );
  const outcomes = resolvedChanges.map((change) =>
    applyChange(change, why, getExercise, bodyWeightsByDay),
  );
  await deleteSets(
    sql,
    resolvedChanges.flatMap(({ removed }) => removed),
  );
  await upsertSets(sql, outcomes);

  const workouts = outcomes.map((outcome) => outcome.workout);
  await updateRows(
    sql,
    "workouts",
    { key: ["id"], columns: DERIVED_COLUMNS },
    workouts,
  );
  await storeExerciseTotals(sql, outcomes, getExercise);
  await storeNoteWords(sql, outcomes);
  if (why.cause !== "transfer") {
    for (const { id, healthSyncState } of workouts) {
      if (healthSyncState === "pending")
        await queueHealthWork(sql, id, "write");
    }
  }
  return { outcomes, getExercise };
}

/** Changes sets a chunk at a time, so that a long history is never in memory at once. */
export interface SetWriter {
  writeChunk(changes: readonly SetChange[]): Promise<WorkoutWithSets[]>;
  /** Call after the last chunk. */
  refreshRecords(): Promise<void>;
}

export function createSetWriter(sql: Sql, why: Cause): SetWriter {
  const touchedExercises = new Set<string>();
  return {
    async writeChunk(changes) {
      const { outcomes } = await writeChanges(sql, changes, why);
      for (const { written, outdated } of outcomes) {
        for (const set of [...written, ...outdated])
          touchedExercises.add(set.exerciseId);
      }
      return outcomes;
    },
    refreshRecords: () => refreshRecords(sql, touchedExercises),
  };
}

/**
 * Changes sets. Set numbers, stored totals, records and the health queue follow
 * in the caller's transaction.
 */
export async function changeSets(
  sql: Sql,
  changes: readonly SetChange[],
  why: Cause,
  onStored?: (workouts: readonly WorkoutWithSets[]) => void,
): Promise<void> {
  const writer = createSetWriter(sql, why);
  for (const chunk of inChunks(changes, WORKOUTS_PER_CHUNK)) {
    const workouts = await writer.writeChunk(chunk);
    onStored?.(workouts);
  }
  await writer.refreshRecords();
}

/** The user's change to one workout. It returns the workout as it now stands. */
export async function changeWorkoutSets(
  sql: Sql,
  change: SetChange,
  now: Instant,
  cause: "user" | "completion" = "user",
): Promise<WorkoutWithSets> {
  const stored: WorkoutWithSets[] = [];
  await changeSets(sql, [change], { cause, now }, (workouts) =>
    stored.push(...workouts),
  );
  const { workout, sets } = stored[0] as WorkoutWithSets;
  return { workout, sets };
}

/** Like `changeWorkoutSets` for the next set of the workout in progress. It also returns the records that `set` broke. */
export async function appendActiveSet(
  sql: Sql,
  stored: WorkoutWithSets,
  set: NewSet,
  now: Instant,
): Promise<WorkoutWithSets & { records: NewRecord[] }> {
  const { outcomes, getExercise } = await writeChanges(
    sql,
    [{ workoutId: stored.workout.id, put: [set], stored }],
    { cause: "user", now },
  );
  const outcome = outcomes[0] as Outcome;
  const records = await storeLatestSetRecords(sql, outcome, getExercise);
  return { workout: outcome.workout, sets: outcome.sets, records };
}
