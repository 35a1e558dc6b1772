import { createSelector } from "@reduxjs/toolkit";
import type { Exercise } from "../../catalog/types";
import {
  currentSet,
  withSetSkipped,
  type CurrentSet,
} from "../../training/plan";
import {
  isBodyweight,
  newTally,
  sensedValues,
  unsensedValues,
  withEntered,
  type Tally,
} from "../../training/tally";
import type {
  DialSteps,
  Instant,
  Lift,
  LiveWorkout,
  NewRecord,
  SetValues,
} from "../../training/types";
import { constrainWeight, stepsFor } from "../../training/weights";
import { selectLiveDialKg } from "../sensor/selectors";
import { selectFreeWeightIds } from "../setup/freeWeights";
import { selectDial, selectExerciseOf } from "../setup/selectors";
import type { RootState } from "../types";

export interface SetToDo extends CurrentSet {
  exercise: Exercise;
  /** The exercise is not done with the dumbbell, so neither snapping nor the sensor applies. */
  isFreeWeight: boolean;
  /** The weights that this exercise allows on the user's dial. */
  steps: DialSteps;
  plannedKg: number;
}

export function selectLiveWorkout(state: RootState): LiveWorkout | null {
  return state.workout.live;
}

export function selectHasLiveWorkout(state: RootState): boolean {
  return state.workout.live !== null;
}

export function selectRestDeadline(state: RootState): Instant | null {
  return state.workout.live?.plan.restDeadline ?? null;
}

const selectSetToDoOf = createSelector(
  [selectExerciseOf, selectDial, selectFreeWeightIds],
  (exerciseOf, dial, freeWeightIds) =>
    (live: LiveWorkout): SetToDo | null => {
      const set = currentSet(live);
      if (!set) return null;
      const exercise = exerciseOf(set.item.exerciseId);
      const steps = stepsFor(exercise, dial);
      const isFreeWeight = freeWeightIds.has(exercise.id);
      // Snapped on use, since the units or the model may have changed since planning.
      const plannedKg = constrainWeight(set.item.weightKg, steps, isFreeWeight);
      return { ...set, exercise, isFreeWeight, steps, plannedKg };
    },
);

/** The set being done, or during rest the one that comes next. */
export const selectSetToDo: (state: RootState) => SetToDo | null =
  createSelector(
    [selectLiveWorkout, selectSetToDoOf],
    (live, getSetToDo) => live && getSetToDo(live),
  );

/** The set after the one of `selectSetToDo`. */
export const selectFollowingSet: (state: RootState) => SetToDo | null =
  createSelector(
    [selectLiveWorkout, selectSetToDo, selectSetToDoOf],
    (live, set, getSetToDo) =>
      live &&
      set &&
      getSetToDo({ ...live, plan: withSetSkipped(live, set.item.id) }),
  );

function selectEntered(state: RootState): Partial<Lift> {
  return state.workout.entered;
}

/** The sensor's part in the current set, which outlasts a lost connection. */
export const selectTally: (state: RootState) => Tally | null = createSelector(
  [
    selectSetToDo,
    (state: RootState) => state.workout.tally,
    selectEntered,
    selectLiveDialKg,
  ],
  (set, stored, entered, dialKg) => {
    if (stored) return stored;
    if (!set || set.isFreeWeight || dialKg === null) return null;
    if ((entered.weightKg ?? set.plannedKg) === 0) return null;
    return withEntered(newTally(set.slot, dialKg), entered, set.exercise);
  },
);

/** The tally, for as long as the sensor is counting into it. */
export function selectCountingTally(state: RootState): Tally | null {
  const tally = selectTally(state);
  return tally && !isBodyweight(tally) && selectLiveDialKg(state) !== null
    ? tally
    : null;
}

export function selectRestReps(state: RootState): number {
  return state.workout.restReps;
}

/** What Complete Set would log now. */
export const selectEntry: (state: RootState) => SetValues | null =
  createSelector(
    [selectSetToDo, selectEntered, selectTally, selectCountingTally],
    (set, entered, tally, counting): SetValues | null => {
      if (!set) return null;
      const { exercise, item, isFreeWeight, steps, plannedKg } = set;
      if (counting) return sensedValues(counting, exercise);
      if (tally) return unsensedValues(tally, exercise, item.targetReps, steps);
      return {
        reps: entered.reps ?? item.targetReps,
        weightKg: constrainWeight(
          entered.weightKg ?? plannedKg,
          steps,
          isFreeWeight,
        ),
        source: "manual",
      };
    },
  );

/** A record that the latest set broke. */
export function selectFreshRecord(state: RootState): NewRecord | undefined {
  return state.workout.freshRecords[0];
}
