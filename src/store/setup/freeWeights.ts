import { createSelector } from "@reduxjs/toolkit";
import type { Units } from "../../catalog/types";
import { readOwnMaxWeights } from "../../db/ownMaxWeights";
import { exceedsDial } from "../../training/freeWeights";
import { toKg } from "../../training/weights";
import { isHistoryChange } from "../reads";
import type { Listen, RootState } from "../types";
import {
  selectExerciseOf,
  selectModelSteps,
  selectOwnExercises,
  selectOwnTemplates,
  selectProfile,
} from "./selectors";
import { setupChanged } from "./slice";

function selectStepsInUnits(state: RootState, units: Units): number[] {
  return selectModelSteps(state, selectProfile(state).dumbbellModel, units);
}

/**
 * The own exercises whose latest or template weight exceeds the dial, such as
 * imported barbell lifts. Their weights never snap, and step by plate increments.
 */
export const selectFreeWeightIds: (state: RootState) => ReadonlySet<string> =
  createSelector(
    [
      (state: RootState) => state.setup.ownMaxWeights,
      selectOwnTemplates,
      selectExerciseOf,
      (state: RootState) => selectStepsInUnits(state, "kg"),
      (state: RootState) => selectStepsInUnits(state, "lb"),
    ],
    (maxWeights, templates, exerciseOf, kgSteps, lbSteps) => {
      // The top step differs by unit, and a change of units must not release a dumbbell exercise.
      const steps = [...kgSteps, ...lbSteps.map((step) => toKg(step, "lb"))];
      return new Set(
        [...maxWeights, ...templates.flatMap(({ items }) => items)]
          .filter(({ weightKg }) => exceedsDial(weightKg ?? 0, steps))
          .map(({ exerciseId }) => exerciseId)
          .filter((id) => !exerciseOf(id).bundled),
      );
    },
  );

/** Rereads `ownMaxWeights` after a workout is saved, edited or deleted. */
export function refreshOwnMaxWeights(listen: Listen): void {
  listen({
    predicate: (action, state) =>
      isHistoryChange(action) && selectOwnExercises(state).length > 0,
    effect: async (_action, { dispatch, extra: { db } }) => {
      // After a failed read, the previous value stays until the next change.
      const ownMaxWeights = await db.read(readOwnMaxWeights).catch(() => null);
      if (ownMaxWeights) dispatch(setupChanged({ ownMaxWeights }));
    },
  });
}
