import { memoize } from "../../utils/memoize";
import { DUMBBELL_WORDS, getCanonicalWord } from "../names";
import {
  findFuzzyIndices,
  includesInfix,
  MIN_COMPOUND_PART_LENGTH,
  splitWords,
  stemWord,
} from "./words";

/** One word of a query. */
export interface Token {
  word: string;
  /** Any of these satisfies it. The first is as typed. */
  stems: string[];
  /** An exercise that lacks it still matches. */
  isOptional: boolean;
}

/** Users add these to names that the catalog writes without them. */
const OPTIONAL_WORDS = splitWords(
  `${DUMBBELL_WORDS.join(" ")} with avec aux mit con standing alternating weighted
  exercises exercices Übungen ejercicios esercizi`,
);

/** A word with two typos is tried again without its last letters, down to this length. */
const MIN_TRUNCATED_LENGTH = 6;

function createToken(
  word: string,
  alternatives: readonly string[] = [],
): Token {
  const spellings = [word, getCanonicalWord(word), ...alternatives];
  return {
    word,
    stems: [...new Set(spellings.map(stemWord))],
    isOptional: OPTIONAL_WORDS.some((optional) =>
      optional.startsWith(alternatives[0] ?? word),
    ),
  };
}

/** Returns a parser that corrects or splits a word only if it matches none of `indexedWords`. */
export function createQueryParser(
  indexedWords: readonly string[],
): (query: string) => Token[] {
  const vocabulary = [...new Set([...indexedWords, ...OPTIONAL_WORDS])];
  const vocabularyText = ` ${vocabulary.join(" ")}`;

  function parseExact(word: string): Token[] | null {
    const token = createToken(word);
    const isKnown = token.stems.some(
      (stem) =>
        vocabularyText.includes(` ${stem}`) ||
        includesInfix(vocabularyText, stem),
    );
    return isKnown ? [token] : null;
  }

  function parseTypo(word: string, length = word.length): Token[] | null {
    // A number that differs by one digit is another number.
    if (/^\d+$/.test(word)) return null;
    const corrections = findFuzzyIndices(
      vocabulary,
      word.slice(0, length),
    ).flatMap((index) => vocabulary[index] ?? []);
    return corrections.length > 0 ? [createToken(word, corrections)] : null;
  }

  /** Splits "kurzhantelrudern" after the longest known word that starts it. */
  function parseCompound(word: string): Token[] | null {
    for (
      let index = word.length - MIN_COMPOUND_PART_LENGTH;
      index >= MIN_COMPOUND_PART_LENGTH;
      index--
    ) {
      const [head, tail] = [word.slice(0, index), word.slice(index)];
      if (!vocabulary.includes(head)) continue;
      const tailTokens = parseExact(tail) ?? parseTypo(tail);
      if (tailTokens) return [createToken(head), ...tailTokens];
    }
    return null;
  }

  // Each keystroke parses the query's earlier words again.
  const parseWord = memoize(
    (word: string): Token[] =>
      parseExact(word) ??
      parseTypo(word) ??
      parseCompound(word) ??
      parseTypo(word, Math.max(MIN_TRUNCATED_LENGTH, word.length - 2)) ?? [
        createToken(word),
      ],
  );

  return (query) => {
    const tokens = splitWords(query).flatMap(parseWord);
    return tokens.every(({ isOptional }) => isOptional)
      ? tokens.map((token) => ({ ...token, isOptional: false }))
      : tokens;
  };
}
