import { changeWorkoutSets } from "../../db/changeSets";
import { writePlan } from "../../db/plans";
import { readNewRecords } from "../../db/records";
import type { Sql } from "../../db/sql";
import type { WorkoutWithSets } from "../../db/storedTotals";
import { afterSet, currentSet, withSetAdded } from "../../training/plan";
import { withoutRest, withRestStarted } from "../../training/rest";
import { withCorrection } from "../../training/corrections";
import type { Lift, NewRecord, SetValues } from "../../training/types";
import { nextSequence } from "../../training/workoutLife";
import type { AppThunk } from "../types";
import { selectEntry } from "./selectors";
import { setCorrected, setLogged, setUndone } from "./slice";
import { step } from "./step";

async function recordsOfLatestSet(
  sql: Sql,
  { workout, sets }: WorkoutWithSets,
): Promise<NewRecord[]> {
  const latest = sets.at(-1);
  const ofExercise = sets.filter(
    (set) => set.exerciseId === latest?.exerciseId,
  );
  const records = await readNewRecords(sql, workout, ofExercise);
  return records.filter((record) => record.setId === latest?.id);
}

/**
 * Logs the set in `slot`, unless the workout has moved past it. With `then` as
 * "continue", the same exercise's next set starts at once, an extra one if need be.
 */
export function logSet(
  slot: string,
  values: SetValues,
  then: "rest" | "continue" = "rest",
): AppThunk {
  return step(async ({ sql, live, now, newId }) => {
    const current = currentSet(live);
    if (current?.slot !== slot) return [];
    const { item } = current;
    const { id: workoutId, startedAt } = live.workout;

    const newSet = {
      ...values,
      id: newId(),
      exerciseId: item.exerciseId,
      planItemId: item.id,
      sequence: nextSequence(live.sets),
      type: "working",
      note: "",
      // A clock set back must not put a set before the ones that it followed.
      completedAt: Math.max(now, live.sets.at(-1)?.completedAt ?? startedAt),
    } as const;
    const stored = await changeWorkoutSets(
      sql,
      { workoutId, put: [newSet] },
      now,
    );

    const needsExtraSet =
      then === "continue" && current.number === current.count;
    const moved = afterSet(
      {
        plan: needsExtraSet ? withSetAdded(live, item.id) : live.plan,
        sets: stored.sets,
      },
      item.id,
      values.weightKg,
    );
    const plan =
      then === "rest" ? withRestStarted(moved, now) : withoutRest(moved);
    await writePlan(sql, workoutId, plan);

    const records = await recordsOfLatestSet(sql, stored);
    return stored.sets
      .slice(-1)
      .map((set) => setLogged({ live: { ...stored, plan }, set, records }));
  });
}

/** Logs what the Player's fields hold. */
export function completeSet(slot: string): AppThunk {
  return async (dispatch, getState) => {
    const entry = selectEntry(getState());
    if (entry) await dispatch(logSet(slot, entry));
  };
}

export function correctLiveSet(setId: string, lift: Lift): AppThunk {
  return step(async ({ sql, live, now }) => {
    const set = live.sets.find(({ id }) => id === setId);
    if (!set) return [];
    const { workoutId, planItemId } = set;
    const stored = await changeWorkoutSets(
      sql,
      { workoutId, put: [withCorrection(set, lift)] },
      now,
    );

    // The weight that carries over is the one that was really used last.
    const isLatest =
      set === live.sets.findLast((other) => other.planItemId === planItemId);
    const plan =
      isLatest && planItemId !== null
        ? afterSet(live, planItemId, lift.weightKg)
        : live.plan;
    await writePlan(sql, workoutId, plan);

    const records = await recordsOfLatestSet(sql, stored);
    return [setCorrected({ live: { ...stored, plan }, records })];
  });
}

/** Takes a set back, and returns to it with its values in the fields. */
export function undoLiveSet(setId: string): AppThunk {
  return step(async ({ sql, live, now }) => {
    const set = live.sets.find(({ id }) => id === setId);
    if (!set) return [];
    const stored = await changeWorkoutSets(
      sql,
      { workoutId: set.workoutId, remove: [setId] },
      now,
    );
    const plan = withoutRest({ ...live.plan, currentItemId: set.planItemId });
    await writePlan(sql, set.workoutId, plan);
    return [setUndone({ live: { ...stored, plan }, set })];
  });
}
