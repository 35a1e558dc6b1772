import uFuzzy from "@leeoniya/ufuzzy";
import { fold } from "../../utils/text";

/** A shorter part occurs inside too many unrelated words. */
export const MIN_COMPOUND_PART_LENGTH = 4;

/** Allows one wrong, missing, extra or transposed letter. uFuzzy is stricter below five letters. */
const fuzzyMatcher = new uFuzzy({ intraMode: 1, intraSlice: [0, Infinity] });

/** Returns the folded words of `text`. Without an umlaut key, "Drücken" is typed "Druecken". */
export function splitWords(text: string): string[] {
  return fold(text)
    .replace(/([aou])e/g, "$1")
    .split(" ")
    .filter(Boolean);
}

/**
 * Strips the number and gender endings of all five languages: "crunches",
 * "marteaux", "Kniebeugen", "affondo". "Abs" and "lats" are kept, since their
 * stems would start "abduction" and "lateral".
 */
export function stemWord(word: string): string {
  return word
    .replace(/^(.{4,}?)(en|[aeiosx]{1,3})$/, "$1")
    .replace(/^(?!abs|lats)(.{2,3})s$/, "$1");
}

/** Joins each word to those after it, so that " situp" occurs in the result for "Weighted Sit-Up". */
export function buildPrefixText(words: readonly string[]): string {
  return words
    .map((_word, index) => ` ${words.slice(index).join("")}`)
    .join("");
}

/** Finds a part of a compound, such as "drücken" in "Bankdrücken". */
export function includesInfix(text: string, stem: string): boolean {
  return stem.length >= MIN_COMPOUND_PART_LENGTH && text.includes(stem);
}

/** Returns the indices of the `texts` that contain `word` with at most one typo. */
export function findFuzzyIndices(texts: string[], word: string): number[] {
  return fuzzyMatcher.filter(texts, word) ?? [];
}
