import type { UnknownAction } from "@reduxjs/toolkit";
import { currentSet } from "../../training/plan";
import { restLeftMs } from "../../training/rest";
import {
  advanceRepCounter,
  isOutOfOrder,
  type RepEvent,
  type WeightEvent,
} from "../../training/sensorEvents";
import {
  endsSet,
  isUntouched,
  newTally,
  withDial,
  withReps,
} from "../../training/tally";
import { isSameWeight } from "../../training/weights";
import type { AppThunk, RootState } from "../types";
import {
  selectCountingTally,
  selectEntry,
  selectLiveWorkout,
  selectRestReps,
  selectSetToDo,
  selectTally,
} from "../workout/selectors";
import {
  dialRead,
  liftedDuringRest,
  setLogged,
  tallyChanged,
} from "../workout/slice";
import { commit } from "../workout/step";
import { writeSet } from "../workout/writeSet";
import { arrivalApplied, backlogStuck, type Arrival } from "./slice";

function getRepActions(state: RootState, event: RepEvent): UnknownAction[] {
  const { repCounter, isAfterGap } = state.sensor.readings;
  const plan = selectLiveWorkout(state)?.plan;
  const tally = selectCountingTally(state);
  const isResting = plan !== undefined && restLeftMs(plan, event.ts) > 0;
  const isFirstRep = !(isResting ? selectRestReps(state) : tally?.counted);
  const { counter, addedReps } = advanceRepCounter(
    repCounter,
    event,
    isFirstRep || isAfterGap,
  );
  if (addedReps === 0) return [arrivalApplied({})];

  const applied = arrivalApplied({ repCounter: counter, isAfterGap: false });
  if (!tally || state.sensor.isCountingPaused) return [applied];
  return [
    isResting
      ? liftedDuringRest({ tally, reps: addedReps })
      : tallyChanged(withReps(tally, addedReps)),
    applied,
  ];
}

/** Whether a reading of `dialKg` ends the active set. */
function selectEndsSet(state: RootState, dialKg: number): boolean {
  const set = selectSetToDo(state);
  const tally = selectTally(state);
  if (!set || !tally) return false;
  // Reps entered before the dumbbell connected may be a target, not a result.
  if (tally.counted === 0 && state.workout.entered.reps !== undefined)
    return false;
  return endsSet(tally, dialKg, set.exercise);
}

function getWeightActions(
  state: RootState,
  { weightKg, ts }: WeightEvent,
): UnknownAction[] {
  const { dialKg, turnedAt } = state.sensor.readings;
  const tally = selectTally(state);
  const hasChanged = dialKg !== null && !isSameWeight(dialKg, weightKg);
  const applied = arrivalApplied({
    dialKg: weightKg,
    dialReadAt: ts,
    turnedAt: hasChanged ? ts : turnedAt,
  });
  // During a pause the set is not split, and its reps keep their weight.
  if (selectEndsSet(state, weightKg)) return [applied];
  return [tallyChanged(tally && withDial(tally, weightKg)), applied];
}

/** False while the dial is still at the previous exercise's weight, and the set has no input. */
function selectIsDialSetForExercise(state: RootState): boolean {
  const live = selectLiveWorkout(state);
  const tally = selectTally(state);
  if (!live || !tally) return false;
  const previousSet = live.sets.at(-1);
  return (
    !previousSet ||
    !isUntouched(tally) ||
    tally.correctedKg !== null ||
    selectRestReps(state) > 0 ||
    previousSet.planItemId === live.plan.currentItemId ||
    state.sensor.readings.turnedAt >= previousSet.completedAt
  );
}

/** Storing the tally keeps the last `dialKg` in the weight field. Without it, `plannedKg` applies. */
function getGapActions(state: RootState): UnknownAction[] {
  return [
    tallyChanged(selectIsDialSetForExercise(state) ? selectTally(state) : null),
    arrivalApplied({ dialKg: null, isAfterGap: true }),
  ];
}

/** If `dialKg` ends the active set, logs it and starts the next with no rest. */
function splitSetAt(dialKg: number): AppThunk {
  return async (dispatch, getState) => {
    if (getState().sensor.isCountingPaused) return;
    const set = selectSetToDo(getState());
    const values = selectEntry(getState());
    if (!set || !values || !selectEndsSet(getState(), dialKg)) return;
    await dispatch(
      commit(async (step) => {
        const logged = await writeSet(step, set, values, "continue");
        const next = currentSet(logged.live);
        return [
          setLogged(logged),
          tallyChanged(
            next && {
              ...newTally(next.slot, dialKg),
              splitFrom: set.slot,
              isExtra: next.count > set.count,
            },
          ),
        ];
      }),
    );
  };
}

function applyArrival(arrival: Arrival): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { dialKg, dialReadAt, turnedAt } = getState().sensor.readings;
    // A rep is obsolete after a weight change, and a weight after any later weight.
    const appliedAt = arrival.type === "rep" ? turnedAt : dialReadAt;
    let actions: UnknownAction[];
    if (arrival.type === "gap") {
      actions = getGapActions(getState());
    } else if (isOutOfOrder(arrival, appliedAt, services.now())) {
      actions = [arrivalApplied({})];
    } else if (arrival.type === "rep") {
      // A weight change during a pause ends the set at the first rep after it.
      if (dialKg !== null) await dispatch(splitSetAt(dialKg));
      actions = getRepActions(getState(), arrival);
    } else {
      dispatch(dialRead(arrival.weightKg));
      await dispatch(splitSetAt(arrival.weightKg));
      actions = getWeightActions(getState(), arrival);
    }
    for (const action of actions) dispatch(action);
  };
}

/** Applies what has arrived, oldest first. Its caller must hold the workout's turn. */
export function applyBacklog(): AppThunk {
  return async (dispatch, getState) => {
    try {
      for (const arrival of getState().sensor.backlog)
        await dispatch(applyArrival(arrival));
    } catch (error) {
      dispatch(backlogStuck());
      throw error;
    }
  };
}

export function catchUpWithSensor(): AppThunk {
  return (dispatch, _getState, { inTurn }) =>
    inTurn(() => dispatch(applyBacklog()));
}
