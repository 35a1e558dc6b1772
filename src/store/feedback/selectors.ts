import { createSelector } from "@reduxjs/toolkit";
import { getTranslator } from "../../i18n";
import { createFormat, type Format } from "../../i18n/format";
import { createSetResult } from "../../training/measures";
import { selectTargetWeightKg } from "../sensor/playerStatus";
import {
  selectLanguage,
  selectProfile,
  selectUnits,
} from "../profile/selectors";
import type { RootState } from "../types";
import { selectCurrentSet } from "../workout/selectors";

export function selectIsVoiceOn(state: RootState): boolean {
  const { voiceCoach, followAlong, followAlongMuted } = selectProfile(state);
  return voiceCoach || (followAlong && !followAlongMuted);
}

export const selectFormat: (state: RootState) => Format = createSelector(
  [selectLanguage, selectUnits],
  (language, units) => createFormat(language, units),
);

/** For example "Bench Press, set 2 of 3: 10 × 20 lb". Null when no set remains. */
export const selectNextSetText: (state: RootState) => string | null =
  createSelector(
    [selectCurrentSet, selectTargetWeightKg, selectFormat],
    (set, weightKg, format) => {
      if (!set) return null;
      const t = getTranslator(format.language, "cues");
      return t(`nextSet.${set.kind}`, {
        exercise: set.exercise.name,
        number: set.number,
        total: set.count,
        lift: format.set(
          createSetResult(set.target, weightKg),
          set.exercise.loadType,
        ),
      });
    },
  );
