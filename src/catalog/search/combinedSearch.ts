import type { Exercise } from "../types";
import { createSearchEntry, rankEntry, type Keywords } from "./entries";
import { createQueryParser } from "./query";
import { includesInfix, splitWords } from "./words";

export interface CombinedMatches {
  exerciseIds: string[];
  texts: Set<string>;
}

export type CombinedSearch = (query: string) => CombinedMatches;

/** Joins each word to the next only, which keeps a long note's text linear in size. */
function buildPairText(words: readonly string[]): string {
  return words
    .map((word, index) => ` ${word}${words[index + 1] ?? ""}`)
    .join("");
}

/**
 * Searches exercises and free texts with one vocabulary, so that a word found in
 * either is not corrected: "sore" in a note does not become "core".
 */
export function createCombinedSearch(
  exercises: readonly Exercise[],
  getKeywords: (exercise: Exercise) => Keywords,
  texts: readonly string[],
): CombinedSearch {
  // Helping muscles and equipment would match nearly every workout.
  const entries = exercises.map((exercise) =>
    createSearchEntry(exercise, { ...getKeywords(exercise), secondary: [] }),
  );
  const documents = [...new Set(texts)].map((text) => {
    const words = splitWords(text);
    return {
      text,
      words,
      pairText: buildPairText(words),
      infixText: words.join(" "),
    };
  });
  const parseQuery = createQueryParser(
    [...entries, ...documents].flatMap(({ words }) => words),
  );

  return (query) => {
    const tokens = parseQuery(query);
    const requiredTokens = tokens.filter(({ isOptional }) => !isOptional);
    const matchingDocuments = documents.filter(({ pairText, infixText }) =>
      requiredTokens.every(({ stems }) =>
        stems.some(
          (stem) =>
            pairText.includes(` ${stem}`) || includesInfix(infixText, stem),
        ),
      ),
    );
    return {
      exerciseIds: entries
        .filter((entry) => rankEntry(entry, tokens) < Infinity)
        .map(({ exercise }) => exercise.id),
      texts: new Set(matchingDocuments.map(({ text }) => text)),
    };
  };
}
