import type { UnknownAction } from "@reduxjs/toolkit";
import { changeWorkoutSets } from "../../db/changeSets";
import { updatePlan } from "../../db/plans";
import { storeLatestSetRecords } from "../../db/records";
import { withCorrection } from "../../training/corrections";
import { afterSet, withExtraSetDropped } from "../../training/plan";
import { withoutRest, withRestStarted } from "../../training/rest";
import { isUntouched, withEntered } from "../../training/tally";
import type { Lift, LoggedSet } from "../../training/types";
import { applyBacklog } from "../sensor/backlog";
import { selectLiveDialKg } from "../sensor/selectors";
import { selectFreeWeightIds } from "../setup/freeWeights";
import type { AppThunk, RootState } from "../types";
import { storePlan } from "./planThunks";
import { selectEntry, selectSetToDo, selectTally } from "./selectors";
import {
  dialRead,
  emptySetRejected,
  setCorrected,
  setLogged,
  setUndone,
  tallyChanged,
  valueEntered,
} from "./slice";
import { commit, prepareStep, step, type Step } from "./step";
import { writeSet } from "./writeSet";

/** Takes a change in the Player's fields. On a sensed set it is a correction. */
export function enterValues(values: Partial<Lift>): AppThunk {
  return async (dispatch, getState) => {
    const set = selectSetToDo(getState());
    const tally = selectTally(getState());
    dispatch(
      set && tally
        ? tallyChanged(withEntered(tally, values, set.exercise))
        : valueEntered(values),
    );
  };
}

async function writeCompletion(
  context: Step,
  slot: string,
): Promise<UnknownAction[]> {
  const { live, state, now } = context;
  const set = selectSetToDo(state);
  const entry = selectEntry(state);
  const tally = selectTally(state);
  // The screen may not yet show the set that a weight change started.
  const isCurrentSlot = slot === set?.slot || slot === tally?.splitFrom;
  if (!set || !entry || !isCurrentSlot) return [];

  const hasPrefilledReps = entry.reps > 0 && slot === set.slot;
  if (!tally || !isUntouched(tally) || hasPrefilledReps)
    return [setLogged(await writeSet(context, set, entry, "rest"))];
  if (tally.splitFrom === null)
    return live.plan.restDeadline === null ? [emptySetRejected()] : [];

  // A weight change already logged the set at `splitFrom`, so only the rest starts.
  const plan = tally.isExtra
    ? withExtraSetDropped(live, set.item.id)
    : live.plan;
  return [
    await storePlan(context, withRestStarted(plan, now)),
    tallyChanged(null),
  ];
}

/** Logs what the Player's fields hold, unless the workout has moved past `slot`. */
export function completeSet(slot: string): AppThunk {
  return (dispatch, _getState, { inTurn }) =>
    inTurn(async () => {
      await dispatch(applyBacklog());
      await dispatch(commit((context) => writeCompletion(context, slot)));
    });
}

export function prepareSetWrite(slot: string): AppThunk {
  return prepareStep(async (context) => {
    const set = selectSetToDo(context.state);
    if (set?.slot !== slot) return [];
    const values = {
      reps: set.item.targetReps,
      weightKg: set.plannedKg,
      source: "manual",
    } as const;
    return [setLogged(await writeSet(context, set, values, "rest"))];
  });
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
    await updatePlan(sql, live, plan);

    const records = await storeLatestSetRecords(sql, stored);
    return [setCorrected({ live: { ...stored, plan }, records })];
  });
}

/** Returns the dial's weight during `set`, or null if the set did not use the dial. */
function selectDialKgOfSet(state: RootState, set: LoggedSet): number | null {
  if (set.weightKg === 0 || selectFreeWeightIds(state).has(set.exerciseId))
    return null;
  // An entered weight can differ from the dial's.
  return set.source === "sensor"
    ? set.weightKg
    : (selectLiveDialKg(state) ?? set.weightKg);
}

/** Deletes a set and returns to it. The fields get its values, unless the dial is at another weight. */
export function undoLiveSet(setId: string): AppThunk {
  return step(async ({ sql, live, state, now }) => {
    const set = live.sets.find(({ id }) => id === setId);
    if (!set) return [];
    const stored = await changeWorkoutSets(
      sql,
      { workoutId: set.workoutId, remove: [setId] },
      now,
    );
    const plan = withoutRest({ ...live.plan, currentItemId: set.planItemId });
    await updatePlan(sql, live, plan);

    const undoneKg = selectDialKgOfSet(state, set);
    const undone = setUndone({ live: { ...stored, plan }, set, undoneKg });
    const dialKg = selectLiveDialKg(state);
    return dialKg === null ? [undone] : [undone, dialRead(dialKg)];
  });
}
