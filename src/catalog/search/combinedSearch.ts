import type { Exercise } from "../types";
import { createSearchEntry, rankEntry, type Keywords } from "./entries";
import { createQueryParser, type Token } from "./query";
import {
  buildPrefixText,
  includesInfix,
  MIN_COMPOUND_PART_LENGTH,
  splitWords,
} from "./words";

export interface CombinedMatches {
  exerciseIds: string[];
  titles: Set<string>;
  /** One list per required word. A note matches if it contains a substring from each list. */
  noteSubstrings: string[][];
}

export type CombinedSearch = (query: string) => CombinedMatches;

/** A short stem must start a word, which the leading space stands for. */
function getSubstrings({ stems }: Token): string[] {
  return stems.map((stem) =>
    stem.length < MIN_COMPOUND_PART_LENGTH ? ` ${stem}` : stem,
  );
}

/**
 * Searches exercises, titles and notes with one vocabulary, so that a word found in
 * any of them is not corrected: "sore" in a note does not become "core".
 */
export function createCombinedSearch(
  exercises: readonly Exercise[],
  getKeywords: (exercise: Exercise) => Keywords,
  titles: readonly string[],
  noteWords: readonly string[],
): CombinedSearch {
  // Helping muscles and equipment would match nearly every workout.
  const entries = exercises.map((exercise) =>
    createSearchEntry(exercise, {
      ...getKeywords(exercise),
      secondary: [],
      equipment: [],
    }),
  );
  const titleEntries = [...new Set(titles)].map((title) => {
    const words = splitWords(title);
    const infixText = words.join(" ");
    return { title, words, prefixText: buildPrefixText(words), infixText };
  });
  const parseQuery = createQueryParser([
    ...[...entries, ...titleEntries].flatMap(({ words }) => words),
    ...noteWords,
  ]);
  const noteVocabulary = ` ${noteWords.join(" ")}`;

  return (query) => {
    const tokens = parseQuery(query);
    const requiredTokens = tokens.filter(({ isOptional }) => !isOptional);
    const matchingTitles = titleEntries.filter(({ prefixText, infixText }) =>
      requiredTokens.every(({ stems }) =>
        stems.some(
          (stem) =>
            prefixText.includes(` ${stem}`) || includesInfix(infixText, stem),
        ),
      ),
    );
    return {
      exerciseIds: entries
        .filter((entry) => rankEntry(entry, tokens) < Infinity)
        .map(({ exercise }) => exercise.id),
      titles: new Set(matchingTitles.map(({ title }) => title)),
      noteSubstrings: requiredTokens.map((token) =>
        getSubstrings(token).filter((text) => noteVocabulary.includes(text)),
      ),
    };
  };
}
