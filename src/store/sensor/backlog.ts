import type { UnknownAction } from "@reduxjs/toolkit";
import { currentSet } from "../../training/plan";
import { restLeftMs } from "../../training/rest";
import {
  newReps,
  predates,
  type RepEvent,
  type WeightEvent,
} from "../../training/sensorEvents";
import {
  endsSet,
  newTally,
  sensedValues,
  withDial,
  withReps,
} from "../../training/tally";
import { isSameWeight } from "../../training/weights";
import type { AppThunk, RootState } from "../types";
import {
  selectCountingTally,
  selectLiveWorkout,
  selectRestReps,
  selectSetToDo,
  selectTally,
} from "../workout/selectors";
import { liftedDuringRest, setLogged, tallyChanged } from "../workout/slice";
import { commit } from "../workout/step";
import { writeSet } from "../workout/writeSet";
import { arrivalApplied, backlogStuck, type Arrival } from "./slice";

function afterRep(state: RootState, event: RepEvent): UnknownAction[] {
  const { latestRep, isAfterGap } = state.sensor.readings;
  const plan = selectLiveWorkout(state)?.plan;
  const tally = selectCountingTally(state);
  if (!plan || !tally) return [arrivalApplied({ latestRep: event })];

  const isResting = restLeftMs(plan, event.ts) > 0;
  const isFirst = (isResting ? selectRestReps(state) : tally.counted) === 0;
  const reps = newReps(event, latestRep, isFirst || isAfterGap);
  if (reps === 0) return [arrivalApplied({})];
  return [
    isResting
      ? liftedDuringRest({ tally, reps })
      : tallyChanged(withReps(tally, reps)),
    arrivalApplied({ latestRep: event, isAfterGap: false }),
  ];
}

function afterWeight(
  state: RootState,
  { weightKg, ts }: WeightEvent,
): UnknownAction[] {
  const { dialKg, turnedAt } = state.sensor.readings;
  const tally = selectTally(state);
  const isTurn = dialKg !== null && !isSameWeight(dialKg, weightKg);
  return [
    tallyChanged(tally && withDial(tally, weightKg)),
    arrivalApplied({ dialKg: weightKg, turnedAt: isTurn ? ts : turnedAt }),
  ];
}

/** Storing the tally keeps the dial's last weight in the field. */
function afterGap(state: RootState): UnknownAction[] {
  return [
    tallyChanged(selectTally(state)),
    arrivalApplied({ dialKg: null, isAfterGap: true }),
  ];
}

/** If this weight ends the running set, logs it and starts the next with no rest. */
function splitSetAt(dialKg: number): AppThunk {
  return async (dispatch, getState) => {
    const set = selectSetToDo(getState());
    const tally = selectTally(getState());
    if (!set || !tally || !endsSet(tally, dialKg, set.exercise)) return;
    const values = sensedValues(tally, set.exercise);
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

function apply(arrival: Arrival): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { turnedAt } = getState().sensor.readings;
    let actions: UnknownAction[];
    if (arrival.type === "gap") {
      actions = afterGap(getState());
    } else if (predates(arrival, turnedAt, services.now())) {
      actions = [arrivalApplied({})];
    } else if (arrival.type === "rep") {
      actions = afterRep(getState(), arrival);
    } else {
      await dispatch(splitSetAt(arrival.weightKg));
      actions = afterWeight(getState(), arrival);
    }
    for (const action of actions) dispatch(action);
  };
}

/** Applies what has arrived, oldest first. Its caller must hold the workout's turn. */
export function applyBacklog(): AppThunk {
  return async (dispatch, getState) => {
    try {
      for (const arrival of getState().sensor.backlog)
        await dispatch(apply(arrival));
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
