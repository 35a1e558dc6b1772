import { createSelector } from "@reduxjs/toolkit";
import { translator } from "../../i18n";
import { createFormat, type Format } from "../../i18n/format";
import { selectTargetWeightKg } from "../sensor/playerStatus";
import { selectLanguage, selectUnits } from "../setup/selectors";
import type { RootState } from "../types";
import { selectSetToDo } from "../workout/selectors";

export const selectFormat: (state: RootState) => Format = createSelector(
  [selectLanguage, selectUnits],
  (language, units) => createFormat(language, units),
);

/** For example "Bench Press, set 2 of 3: 10 × 20 lb". Null when no set remains. */
export const selectNextSetText: (state: RootState) => string | null =
  createSelector(
    [selectSetToDo, selectTargetWeightKg, selectFormat],
    (set, weightKg, format) => {
      if (!set) return null;
      const t = translator(format.language, "cues");
      return t("nextSet", {
        exercise: set.exercise.name,
        number: set.number,
        total: set.count,
        lift: format.set({ reps: set.item.targetReps, weightKg }),
      });
    },
  );
