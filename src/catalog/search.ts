import { translator } from "../i18n";
import { memoize } from "../utils/memoize";
import { fold } from "../utils/text";
import { sumBy } from "../utils/collections";
import { bundledExercises } from "./exercises";
import type { Exercise, Language, Muscle, MuscleGroup } from "./types";

export interface ExerciseFilter {
  query: string;
  muscleGroup: MuscleGroup | null;
  hasVideo: boolean;
  noBench: boolean;
  ownOnly: boolean;
}

export const NO_FILTER: ExerciseFilter = {
  query: "",
  muscleGroup: null,
  hasVideo: false,
  noBench: false,
  ownOnly: false,
};

/** Without an umlaut key, "Drücken" is typed "Druecken". */
function wordsOf(text: string): string[] {
  return fold(text)
    .replace(/([aou])e/g, "$1")
    .split(" ")
    .filter(Boolean);
}

/** Runs each word into those after it, so that "situp" starts a word of "Sit-Up". */
function wordStarts(text: string): string {
  return wordsOf(text)
    .map((_word, index, words) => ` ${words.slice(index).join("")}`)
    .join("");
}

/** Whether `name` contains every word of `query`, ignoring case, accents and word order. */
export function matchesName(name: string, query: string): boolean {
  const foldedName = wordsOf(name).join("");
  return wordsOf(query).every((word) => foldedName.includes(word));
}

/** The ways in which a typed word can fit an exercise, the best first. */
type Fits = ((word: string) => boolean)[];

/** Returns the word starts of a muscle's or a group's name, in the app's language and in English. */
type GetTermStarts = (
  key: `muscle.${Muscle}` | `muscleGroup.${MuscleGroup}`,
) => string;

function createMatchers(
  exercise: Exercise,
  englishName: string,
  getTermStarts: GetTermStarts,
): Fits {
  const getMuscleStarts = (muscles: readonly Muscle[]): string[] =>
    muscles.map((muscle) => getTermStarts(`muscle.${muscle}`));
  const createPrefixMatcher = (...starts: string[]): Fits[number] => {
    const joinedStarts = starts.join("");
    return (word) => joinedStarts.includes(` ${word}`);
  };
  const name = wordsOf(exercise.name).join(" ");
  return [
    createPrefixMatcher(wordStarts(exercise.name)),
    // German joins its words: "Bankdrücken".
    (word) => name.includes(word),
    createPrefixMatcher(wordStarts(englishName)),
    createPrefixMatcher(
      ...getMuscleStarts(exercise.primaryMuscles),
      getTermStarts(`muscleGroup.${exercise.muscleGroup}`),
    ),
    createPrefixMatcher(...getMuscleStarts(exercise.secondaryMuscles)),
  ];
}

/** No name in the catalog says that it is done with dumbbells, though people do. */
const EQUIPMENT = wordStarts(
  "with dumbbells db avec haltères mit Kurzhanteln Hanteln kh con mancuernas manubrio",
);

function rank(fits: Fits, words: readonly string[]): number {
  return sumBy(words, (word) => {
    const place = fits.findIndex((fit) => fit(word));
    if (place >= 0) return place;
    return words.length > 1 && EQUIPMENT.includes(` ${word}`)
      ? fits.length
      : Infinity;
  });
}

function passes(exercise: Exercise, filter: ExerciseFilter): boolean {
  return (
    (filter.muscleGroup ?? exercise.muscleGroup) === exercise.muscleGroup &&
    !(filter.hasVideo && exercise.videoPath === null) &&
    !(filter.noBench && exercise.needsBench) &&
    !(filter.ownOnly && exercise.bundled)
  );
}

/**
 * Indexes `exercises` once. An empty query sorts by name, bundled exercises first.
 * Otherwise the best match comes first, then the shortest name: "Squat" before "Front Squat".
 */
export function createExerciseSearch(
  exercises: readonly Exercise[],
  language: Language,
): (filter: ExerciseFilter) => Exercise[] {
  const english = new Map(
    bundledExercises("en").map(({ id, name }) => [id, name]),
  );
  const { compare } = new Intl.Collator(language);
  const translators = [
    translator(language, "common"),
    translator("en", "common"),
  ];
  const getTermStarts: GetTermStarts = memoize((key) =>
    translators.map((t) => wordStarts(t(key))).join(""),
  );
  const index = [...exercises]
    .sort(
      (a, b) =>
        Number(b.bundled) - Number(a.bundled) || compare(a.name, b.name),
    )
    .map((exercise) => ({
      exercise,
      fits: createMatchers(
        exercise,
        english.get(exercise.id) ?? "",
        getTermStarts,
      ),
    }));

  return (filter) => {
    // "Curls" finds "Curl", and "crunches" "Crunch".
    const words = wordsOf(filter.query).map((word) =>
      word.replace(/(...)e?s$/, "$1"),
    );
    return index
      .filter(({ exercise }) => passes(exercise, filter))
      .map(({ exercise, fits }) => ({ exercise, rank: rank(fits, words) }))
      .filter((entry) => entry.rank < Infinity)
      .sort(
        (a, b) =>
          a.rank - b.rank ||
          (words.length > 0
            ? a.exercise.name.length - b.exercise.name.length
            : 0),
      )
      .map(({ exercise }) => exercise);
  };
}
