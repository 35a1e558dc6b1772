import { createSelector } from "@reduxjs/toolkit";
import { createExerciseSearch } from "../../catalog/search";
import { selectExercises, selectLanguage } from "../setup/selectors";

export const selectExerciseSearch = createSelector(
  [selectExercises, selectLanguage],
  createExerciseSearch,
);
