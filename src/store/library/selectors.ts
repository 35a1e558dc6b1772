import { createSelector } from "@reduxjs/toolkit";
import {
  getBundledExercises,
  fromCustomExercise,
} from "../../catalog/exercises";
import {
  createExerciseSearch,
  NO_FILTER,
  type ExerciseFilter,
  type ExerciseSearch,
} from "../../catalog/search";
import type { Exercise, Language } from "../../catalog/types";
import { createKeywordGetter } from "../../i18n/searchKeywords";
import type { CustomExercise } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { selectCanDoExercise } from "../profile/equipment";
import {
  selectExercises,
  selectLanguage,
  selectCustomExercises,
} from "../profile/selectors";
import type { RootState } from "../types";
import { selectActiveWorkout } from "../workout/selectors";

function createLocalizedSearch(
  exercises: readonly Exercise[],
  language: Language,
): ExerciseSearch {
  return createExerciseSearch(
    exercises,
    language,
    createKeywordGetter(language),
  );
}

export const selectExerciseSearch = createSelector(
  [selectExercises, selectLanguage],
  createLocalizedSearch,
);

export const selectMatchingExercises = createSelector(
  [
    selectExerciseSearch,
    selectCanDoExercise,
    (_state: RootState, filter: ExerciseFilter) => filter,
    (_state: RootState, _filter: ExerciseFilter, excludedId?: string) =>
      excludedId,
  ],
  (search, canDo, filter, excludedId) =>
    search(filter).filter(
      (exercise) =>
        exercise.id !== excludedId && (!filter.onlyFitting || canDo(exercise)),
    ),
);

/** Includes archived exercises, which keep their records and charts. */
export const selectHistoryExercises = createSelector(
  [selectCustomExercises, selectLanguage],
  (customExercises, language) => [
    ...getBundledExercises(language),
    ...customExercises.map(fromCustomExercise),
  ],
);

const selectHistorySearch = createSelector(
  [selectHistoryExercises, selectLanguage],
  createLocalizedSearch,
);

/** Returns a function that keeps the rows whose exercise matches `query`, the best match first. */
export const selectRowSearch = createSelector(
  [selectHistorySearch],
  (search) =>
    <Row extends { exerciseId: string }>(
      rows: readonly Row[],
      query: string,
    ): readonly Row[] => {
      if (query.trim() === "") return rows;
      const rowsById = groupBy(rows, ({ exerciseId }) => exerciseId);
      return search({ ...NO_FILTER, query }).flatMap(
        ({ id }) => rowsById.get(id) ?? [],
      );
    },
);

export function selectCustomExercise(
  state: RootState,
  id: string | undefined,
): CustomExercise | undefined {
  return selectCustomExercises(state).find((exercise) => exercise.id === id);
}

export function selectIsInActiveWorkout(
  state: RootState,
  exerciseId: string,
): boolean {
  const items = selectActiveWorkout(state)?.plan.items ?? [];
  return items.some((item) => item.exerciseId === exerciseId);
}
