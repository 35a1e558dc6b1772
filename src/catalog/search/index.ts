import type { Exercise, Language } from "../types";
import {
  createSearchEntry,
  matchesWithoutEquipment,
  rankEntry,
  type Keywords,
} from "./entries";
import { passesFilter, type ExerciseFilter } from "./filter";
import { createQueryParser } from "./query";
import { findFuzzyIndices, splitWords } from "./words";

export type { Keywords };
export {
  EQUIPMENT_FILTERS,
  NO_FILTER,
  type EquipmentFilter,
  type ExerciseFilter,
} from "./filter";

export interface ExerciseSearch {
  (filter: ExerciseFilter): Exercise[];
  /** Builds the text index now instead of on the first query. Browsing needs none. */
  buildIndex: () => void;
}

type GetKeywords = (exercise: Exercise) => Keywords;
type TextSearch = (query: string) => readonly Exercise[];

function createTextSearch(
  exercises: readonly Exercise[],
  getKeywords: GetKeywords,
): TextSearch {
  const entries = exercises.map((exercise) =>
    createSearchEntry(exercise, getKeywords(exercise)),
  );
  const parseQuery = createQueryParser(entries.flatMap(({ words }) => words));

  /** Catches a typo in a short word, in a space, or one that spells another word. */
  function findMistypedNames(query: string): Exercise[] {
    const names = entries.flatMap((entry) =>
      entry.names.map(({ words }) => ({
        exercise: entry.exercise,
        text: words.join(""),
      })),
    );
    const matches = findFuzzyIndices(
      names.map(({ text }) => text),
      // Names are singular, so a plural ending would count as a second typo.
      splitWords(query)
        .join("")
        .replace(/(?<!s)s$/, ""),
    )
      .flatMap((index) => names[index] ?? [])
      .sort((a, b) => a.text.length - b.text.length);
    return [...new Set(matches.map(({ exercise }) => exercise))];
  }

  return (query) => {
    const tokens = parseQuery(query);
    if (tokens.length === 0) return exercises;
    // Equipment is a fallback, or "bench press" would list every press on a bench.
    const directMatches = entries.filter((entry) =>
      matchesWithoutEquipment(entry, tokens),
    );
    const matches = (directMatches.length > 0 ? directMatches : entries)
      .map((entry) => ({
        exercise: entry.exercise,
        rank: rankEntry(entry, tokens),
      }))
      .filter(({ rank }) => rank < Infinity)
      .sort(
        (a, b) =>
          a.rank - b.rank || a.exercise.name.length - b.exercise.name.length,
      )
      .map(({ exercise }) => exercise);
    return matches.length > 0 ? matches : findMistypedNames(query);
  };
}

/**
 * An empty query sorts by name, bundled exercises first. Otherwise the best
 * match comes first, then the shortest name: "Squat" before "Front Squat".
 */
export function createExerciseSearch(
  exercises: readonly Exercise[],
  language: Language,
  getKeywords: GetKeywords,
): ExerciseSearch {
  const { compare } = new Intl.Collator(language);
  const sorted = [...exercises].sort(
    (a, b) => Number(b.bundled) - Number(a.bundled) || compare(a.name, b.name),
  );
  let textSearch: TextSearch | undefined;
  const getTextSearch = (): TextSearch =>
    (textSearch ??= createTextSearch(sorted, getKeywords));

  function search(filter: ExerciseFilter): Exercise[] {
    const matches = filter.query ? getTextSearch()(filter.query) : sorted;
    return matches.filter((exercise) => passesFilter(exercise, filter));
  }

  return Object.assign(search, { buildIndex: getTextSearch });
}
