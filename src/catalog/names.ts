import aliases from "./data/aliases.json";

/** Other trackers' names and everyday names, by exercise id. Search and import share them. */
export const ALIASES: Partial<Record<string, string[]>> = aliases;

/** Folded. Catalog names leave the dumbbell out, though users and other trackers add it. */
export const DUMBBELL_WORDS = `dumbbell dumbbells dumbell dumbells db haltere
  halteres halter kurzhantel kurzhanteln hantel hanteln kh mancuerna mancuernas
  manubrio manubri dambıl`.split(/\s+/);

const SYNONYMS = new Map([
  ["1", "one"],
  ["single", "one"],
  ["sitting", "seated"],
  ["armed", "arm"],
  ["legged", "leg"],
  ["flies", "fly"],
  ["flye", "fly"],
  ["flyes", "fly"],
  ["carries", "carry"],
]);

/** Returns the preferred synonym of a folded word, or the word itself. */
export function getCanonicalWord(word: string): string {
  return SYNONYMS.get(word) ?? word;
}
