import { sumBy } from "../../utils/collections";
import { memoize } from "../../utils/memoize";
import { getBundledNames } from "../exercises";
import { ALIASES, getCanonicalWord } from "../names";
import type { Exercise } from "../types";
import type { Token } from "./query";
import { buildPrefixText, includesInfix, splitWords, stemWord } from "./words";

/** Translated labels that find an exercise without naming it, such as its muscles. */
export interface Keywords {
  primary: string[];
  secondary: string[];
  equipment: string[];
}

/** A name or a keyword, prepared for matching. */
interface Phrase {
  words: string[];
  stems: string[];
  /** The stem of all words without spaces. */
  joinedStem: string;
  prefixText: string;
}

export interface SearchEntry {
  exercise: Exercise;
  /** The displayed name, then its translations and aliases. */
  names: Phrase[];
  /** Every word that finds the exercise. */
  words: string[];
  /** The ways in which a stem can match, the best first and the equipment last. */
  matchers: ((stem: string) => boolean)[];
}

const parsePhrase = memoize((text: string): Phrase => {
  const words = splitWords(text);
  const canonicalWords = words.map(getCanonicalWord);
  const synonyms = canonicalWords.filter((word) => !words.includes(word));
  return {
    words,
    stems: canonicalWords.map(stemWord),
    joinedStem: stemWord(words.join("")),
    prefixText: buildPrefixText(words) + buildPrefixText(synonyms),
  };
});

function joinPrefixTexts(phrases: readonly Phrase[]): string {
  return phrases.map(({ prefixText }) => prefixText).join("");
}

export function createSearchEntry(
  exercise: Exercise,
  keywords: Keywords,
): SearchEntry {
  const { id, name } = exercise;
  const names = [
    ...new Set([name, ...getBundledNames(id), ...(ALIASES[id] ?? [])]),
  ].map(parsePhrase);
  const primary = keywords.primary.map(parsePhrase);
  const secondary = keywords.secondary.map(parsePhrase);
  const equipment = keywords.equipment.map(parsePhrase);

  const nameText = parsePhrase(name).prefixText;
  const allNamesText = joinPrefixTexts(names);
  const primaryText = joinPrefixTexts(primary);
  const secondaryText = joinPrefixTexts(secondary);
  const equipmentText = joinPrefixTexts(equipment);
  const infixText = names.flatMap(({ words }) => words).join(" ");
  return {
    exercise,
    names,
    words: [...names, ...primary, ...secondary, ...equipment].flatMap(
      ({ words }) => words,
    ),
    matchers: [
      (stem) => nameText.includes(` ${stem}`),
      (stem) => primaryText.includes(` ${stem}`),
      (stem) => allNamesText.includes(` ${stem}`),
      (stem) => includesInfix(infixText, stem),
      (stem) => secondaryText.includes(` ${stem}`),
      (stem) => equipmentText.includes(` ${stem}`),
    ],
  };
}

/** Whether `tokens` spell all of `name` and nothing else, in any order. */
function isWholeName(name: Phrase, tokens: readonly Token[]): boolean {
  return (
    name.stems.every((stem) =>
      tokens.some(({ stems }) => stems.includes(stem)),
    ) &&
    tokens.every(
      ({ stems, isOptional }) =>
        isOptional || stems.some((stem) => name.stems.includes(stem)),
    )
  );
}

/** Whether `entry` has each required token without the words of its equipment. */
export function matchesWithoutEquipment(
  { matchers }: SearchEntry,
  tokens: readonly Token[],
): boolean {
  const otherMatchers = matchers.slice(0, -1);
  return tokens.every(
    ({ stems, isOptional }) =>
      isOptional || otherMatchers.some((matches) => stems.some(matches)),
  );
}

function rankToken(
  { matchers }: SearchEntry,
  { word, stems, isOptional }: Token,
): number {
  const index = matchers.findIndex((matches) => stems.some(matches));
  if (index < 0) return isOptional ? matchers.length + 1 : Infinity;
  if (matchers[index]?.(word)) return index;
  // A whole word outranks a stem one level up: "Rücken" is a muscle before it is "Rückwärts".
  if (matchers[index + 1]?.(word)) return index + 0.75;
  const isSpelledAsTyped = matchers[index]?.(stems[0] ?? "");
  return index + (isSpelledAsTyped ? 1.25 : 1.5);
}

/** Lower is better, and Infinity is no match. A whole name ranks below 0. */
export function rankEntry(
  entry: SearchEntry,
  tokens: readonly Token[],
): number {
  const rank = sumBy(tokens, (token) => rankToken(entry, token));
  if (rank === Infinity) return rank;
  const joinedStem = stemWord(tokens.map(({ word }) => word).join(""));
  const nameIndex = entry.names.findIndex(
    (name) => name.joinedStem === joinedStem || isWholeName(name, tokens),
  );
  if (nameIndex < 0) return rank;
  return nameIndex === 0 ? -2 : -1;
}
