import { createSelector } from "@reduxjs/toolkit";
import { createFormat, type Format } from "../../i18n/format";
import { selectLanguage, selectUnits } from "../setup/selectors";
import type { RootState } from "../types";
import { selectEntry } from "../workout/selectors";

export const selectFormat: (state: RootState) => Format = createSelector(
  [selectLanguage, selectUnits],
  (language, units) => createFormat(language, units),
);

export function selectNextWeightKg(state: RootState): number {
  return selectEntry(state)?.weightKg ?? 0;
}
