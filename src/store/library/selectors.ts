import { createSelector } from "@reduxjs/toolkit";
import { createExerciseSearch } from "../../catalog/search";
import type { OwnExercise } from "../../training/types";
import {
  selectExercises,
  selectLanguage,
  selectOwnExercises,
} from "../setup/selectors";
import type { RootState } from "../types";

export const selectExerciseSearch = createSelector(
  [selectExercises, selectLanguage],
  createExerciseSearch,
);

export function selectOwnExercise(
  state: RootState,
  id: string | undefined,
): OwnExercise | undefined {
  return selectOwnExercises(state).find((exercise) => exercise.id === id);
}
