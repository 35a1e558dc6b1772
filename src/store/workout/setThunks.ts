import type { UnknownAction } from "@reduxjs/toolkit";
import { changeWorkoutSets } from "../../db/history/changeSets";
import { storeLatestSetRecords } from "../../db/history/records";
import { updatePlan } from "../../db/workout/plans";
import { isUntouched } from "../../training/sensor/sensedDraft";
import { continueAtItem } from "../../training/workout/arrangement";
import {
  withCorrection,
  type SetCorrection,
} from "../../training/workout/corrections";
import {
  createDraft,
  createUndoneDraft,
} from "../../training/workout/draft/setDraft";
import { getElapsedSec } from "../../training/workout/draft/timed";
import { getPlannedSet } from "../../training/workout/plan";
import { withSetChanged } from "../../training/workout/planEdits";
import { withoutRest, withRestStarted } from "../../training/workout/rest";
import { selectExerciseGetter } from "../profile/selectors";
import { applyBacklog } from "../sensor/backlog";
import type { AppThunk } from "../types";
import { controlTimer, reduceCurrentDraft } from "./draftThunks";
import { storePlan } from "./planThunks";
import {
  selectCurrentSet,
  selectSensedDraft,
  selectRunningTimer,
  selectSetValues,
} from "./selectors";
import { draftsChanged, setCorrected, setLogged, setUndone } from "./slice";
import {
  commitTransaction,
  getRestContext,
  runTransaction,
  type Transaction,
} from "./transaction";
import { writeSet } from "./writeSet";

async function writeCompletion(
  transaction: Transaction,
  plannedSetId: number,
): Promise<UnknownAction[]> {
  const { activeWorkout, state } = transaction;
  const set = selectCurrentSet(state);
  const values = selectSetValues(state);
  const sensed = selectSensedDraft(state);
  const isCurrent = plannedSetId === set?.id;
  // The screen may not yet show the set that a weight change started.
  if (!set || !values || !(isCurrent || plannedSetId === sensed?.splitFromId))
    return [];

  if (!sensed || !isUntouched(sensed) || (isCurrent && values.reps > 0))
    return [setLogged(await writeSet(transaction, set, values, "rest"))];
  if (sensed.splitFromId === null) {
    const drafts = reduceCurrentDraft(state, { type: "completionRejected" });
    return activeWorkout.plan.rest ? [] : [draftsChanged(drafts)];
  }

  // A weight change already logged set `splitFromId`, so only the rest starts.
  const restContext = getRestContext(transaction);
  return [
    draftsChanged({ [set.id]: createDraft(set.target) }),
    await storePlan(transaction, withRestStarted(activeWorkout, restContext)),
  ];
}

/** Logs what the Player shows, unless the workout has moved past `plannedSetId` or its timer is counting in. */
export function completeSet(plannedSetId: number): AppThunk {
  return (dispatch, getState, { services, runExclusive }) =>
    runExclusive(async () => {
      const timer = selectRunningTimer(getState());
      if (timer) {
        if (getElapsedSec(timer, services.now()) < 1) return;
        // Stopped first, so that a failed write keeps the time for another try.
        await dispatch(controlTimer("timerStopped"));
      }
      await dispatch(applyBacklog());
      await dispatch(
        commitTransaction((transaction) =>
          writeCompletion(transaction, plannedSetId),
        ),
      );
    });
}

export function correctSet(setId: string, correction: SetCorrection): AppThunk {
  return runTransaction(async ({ sql, activeWorkout, state, now }) => {
    const set = activeWorkout.sets.find(({ id }) => id === setId);
    if (!set) return [];
    const { workoutId, plannedSetId } = set;
    const corrected = withCorrection(set, correction);
    const stored = await changeWorkoutSets(
      sql,
      { workoutId, put: [corrected] },
      now,
    );

    const plan =
      plannedSetId === null || corrected.kind === set.kind
        ? activeWorkout.plan
        : withSetChanged(activeWorkout, plannedSetId, { kind: corrected.kind });
    await updatePlan(sql, workoutId, activeWorkout.plan, plan);

    const records = await storeLatestSetRecords(
      sql,
      stored,
      selectExerciseGetter(state),
    );
    return [setCorrected({ activeWorkout: { ...stored, plan }, records })];
  });
}

/** Deletes a set and returns to it. The fields get its values. */
export function undoSet(setId: string): AppThunk {
  return runTransaction(async ({ sql, activeWorkout, now }) => {
    const set = activeWorkout.sets.find(({ id }) => id === setId);
    const planned = getPlannedSet(activeWorkout.plan, set?.plannedSetId);
    if (!set || !planned) return [];
    const { workoutId } = set;
    const stored = await changeWorkoutSets(
      sql,
      { workoutId, remove: [setId] },
      now,
    );
    const plan = withoutRest(
      continueAtItem({ ...activeWorkout, ...stored }, planned.itemId),
    );
    await updatePlan(sql, workoutId, activeWorkout.plan, plan);

    const draft = createUndoneDraft(set);
    return [
      setUndone({
        activeWorkout: { ...stored, plan },
        drafts: { [planned.id]: draft },
        records: [],
      }),
    ];
  });
}
