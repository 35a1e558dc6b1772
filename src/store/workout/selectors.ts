import { createSelector } from "@reduxjs/toolkit";
import type { Exercise } from "../../catalog/types";
import { currentSet, type CurrentSet } from "../../training/plan";
import type {
  DialSteps,
  Instant,
  LiveWorkout,
  SetValues,
} from "../../training/types";
import { snapToDial, stepsFor } from "../../training/weights";
import { selectDial, selectExerciseOf } from "../setup/selectors";
import type { RootState } from "../types";

export interface SetToDo extends CurrentSet {
  exercise: Exercise;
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

/** The set being done, or during rest the one that comes next. */
export const selectSetToDo: (state: RootState) => SetToDo | null =
  createSelector(
    [selectLiveWorkout, selectExerciseOf, selectDial],
    (live, exerciseOf, dial) => {
      const set = live && currentSet(live);
      if (!set) return null;
      const exercise = exerciseOf(set.item.exerciseId);
      const steps = stepsFor(exercise, dial);
      // Snapped on use, since the units or the model may have changed since planning.
      return {
        ...set,
        exercise,
        steps,
        plannedKg: snapToDial(set.item.weightKg, steps),
      };
    },
  );

/** What Complete Set would log now. */
export const selectEntry: (state: RootState) => SetValues | null =
  createSelector(
    [selectSetToDo, (state: RootState) => state.workout.entered],
    (set, entered): SetValues | null =>
      set && {
        reps: entered.reps ?? set.item.targetReps,
        weightKg: snapToDial(entered.weightKg ?? set.plannedKg, set.steps),
        source: "manual",
      },
  );
