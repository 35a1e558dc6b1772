import { createSelector } from "@reduxjs/toolkit";
import { createCombinedSearch } from "../../catalog/search/combinedSearch";
import type {
  JournalMatches,
  JournalTexts,
} from "../../db/history/journalSearch";
import { createKeywordGetter } from "../../i18n/searchKeywords";
import { getWorkoutName, type NamedWorkout } from "../../i18n/workoutName";
import { selectHistoryExercises } from "../library/selectors";
import { selectLanguage } from "../profile/selectors";
import type { RootState } from "../types";

type JournalSearch = (query: string) => JournalMatches;

/** Indexes `texts` and the exercises in the app's language. `readMatchingPage` reads the matches' workouts. */
export const selectJournalSearch: (
  state: RootState,
  texts: JournalTexts,
) => JournalSearch = createSelector(
  [
    selectHistoryExercises,
    selectLanguage,
    (_state: RootState, texts: JournalTexts) => texts,
  ],
  (exercises, language, { titleKeys, noteWords }): JournalSearch => {
    const titles = titleKeys.map((key) => ({
      key,
      name: getWorkoutName(JSON.parse(key) as NamedWorkout, language),
    }));
    const search = createCombinedSearch(
      exercises,
      createKeywordGetter(language),
      titles.map(({ name }) => name),
      noteWords,
    );
    return (query) => {
      const { titles: matchingTitles, ...matches } = search(query);
      return {
        ...matches,
        titleKeys: titles
          .filter(({ name }) => matchingTitles.has(name))
          .map(({ key }) => key),
      };
    };
  },
);
