import { caloriesPerRep } from "../catalog/exercises";
import { workoutTotals } from "../training/totals";
import type {
  Instant,
  LoggedSet,
  NewRecord,
  NewSet,
  Workout,
} from "../training/types";
import { weightKey } from "../training/weights";
import { groupBy } from "../utils/collections";
import { refreshChallengeResult } from "./enrollments";
import { queueHealthWork } from "./healthQueue";
import { refreshRecords, storeLatestSetRecords } from "./records";
import { readSets } from "./sets";
import { inChunks, updateRows, upsertRows, type Sql } from "./sql";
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

interface Outcome extends WorkoutWithSets {
  written: LoggedSet[];
  /** The earlier versions of the sets that were replaced or removed. */
  outdated: LoggedSet[];
  removed: LoggedSet[];
}

const SETS_TABLE = {
  key: ["workoutId", "id"],
  columns: [
    "workoutId",
    "id",
    "exerciseId",
    "planItemId",
    "sequence",
    "setNo",
    "reps",
    "weightKg",
    "weightKey",
    "source",
    "type",
    "note",
    "completedAt",
  ],
} as const;

const DERIVED_COLUMNS = [
  "setCount",
  "repCount",
  "volumeKg",
  "caloriesEst",
  "updatedAt",
  "editedAt",
  "healthSyncState",
] as const;

const WORKOUTS_AT_ONCE = 250;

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

function apply(
  { workout, sets: before }: WorkoutWithSets,
  { put = [], remove = [] }: SetChange,
  why: Cause,
): Outcome {
  const removed = before.filter(
    (set) => remove === "all" || remove.includes(set.id),
  );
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
        weightKey: weightKey(set.weightKg),
      };
    });

  return {
    workout: {
      ...workout,
      ...workoutTotals(sets, caloriesPerRep, workout.bodyWeightKg),
      ...getChangeMetadata(workout, why),
    },
    sets,
    written: sets.filter((set) => kept.get(set.id)?.setNo !== set.setNo),
    outdated: before.filter((set) => gone.has(set.id)),
    removed,
  };
}

async function applyChanges(
  sql: Sql,
  changes: readonly SetChange[],
  why: Cause,
): Promise<Outcome[]> {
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
  const workouts = groupBy(workoutRows, ({ id }) => id);
  const sets = groupBy(setRows, (set) => set.workoutId);
  return changes.map((change) => {
    if (change.stored) return apply(change.stored, change, why);
    const workout = workouts.get(change.workoutId)?.[0];
    if (!workout) throw new Error(`No workout has id ${change.workoutId}.`);
    return apply({ workout, sets: sets.get(workout.id) ?? [] }, change, why);
  });
}

async function store(
  sql: Sql,
  outcomes: readonly Outcome[],
  why: Cause,
): Promise<void> {
  const removed = outcomes.flatMap((outcome) => outcome.removed);
  if (removed.length > 0) {
    await sql.run(
      `DELETE FROM sets WHERE (workoutId, id) IN
       (SELECT CAST(value ->> 0 AS TEXT), CAST(value ->> 1 AS TEXT) FROM json_each(?))`,
      [JSON.stringify(removed.map((set) => [set.workoutId, set.id]))],
    );
  }
  await upsertRows(
    sql,
    "sets",
    SETS_TABLE,
    outcomes.flatMap((outcome) => outcome.written),
  );

  const workouts = outcomes.map((outcome) => outcome.workout);
  await updateRows(sql, "workouts", DERIVED_COLUMNS, workouts);
  await storeExerciseTotals(sql, outcomes);
  if (why.cause === "transfer") return;

  for (const outcome of outcomes) {
    const { id, state, enrollmentId, healthSyncState } = outcome.workout;
    if (healthSyncState === "pending") await queueHealthWork(sql, id, "write");
    if (state === "completed" && enrollmentId !== null) {
      await refreshChallengeResult(sql, outcome);
    }
  }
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
  const touchedExercises = new Set<string>();
  for (const chunk of inChunks(changes, WORKOUTS_AT_ONCE)) {
    const outcomes = await applyChanges(sql, chunk, why);
    await store(sql, outcomes, why);
    for (const { written, outdated } of outcomes) {
      for (const set of [...written, ...outdated])
        touchedExercises.add(set.exerciseId);
    }
    onStored?.(outcomes);
  }
  await refreshRecords(sql, touchedExercises);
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

/** Like `changeWorkoutSets` for the next set of `live`, with one query for both the stored and the new records. */
export async function appendLiveSet(
  sql: Sql,
  live: WorkoutWithSets,
  set: NewSet,
  now: Instant,
): Promise<WorkoutWithSets & { records: NewRecord[] }> {
  const cause: Cause = { cause: "user", now };
  const outcome = apply(
    live,
    { workoutId: live.workout.id, put: [set] },
    cause,
  );
  await store(sql, [outcome], cause);
  const records = await storeLatestSetRecords(sql, outcome);
  return { workout: outcome.workout, sets: outcome.sets, records };
}
