import { z } from "zod";
import { groupBy } from "../utils/collections";
import de from "./data/text/de.json";
import en from "./data/text/en.json";
import es from "./data/text/es.json";
import fr from "./data/text/fr.json";
import italian from "./data/text/it.json";
import { EXERCISE_METADATA } from "./exercises";
import { LANGUAGES } from "./types";
import { PROGRAMS } from "./programs";
import { BUILT_IN_WORKOUTS } from "./workouts";

const TEXTS = { en, fr, de, es, it: italian };

/** Cues are read from two metres away, and spoken aloud. */
const longestCue = (language) => (language === "en" ? 45 : 50);

const sentence = z.string().regex(/^\p{Lu}.+\.$/u);
const textsSchema = (language) =>
  z.record(
    z.enum(EXERCISE_METADATA.map(({ id }) => id)),
    z.strictObject({
      name: z.string().min(3).max(35),
      setup: sentence,
      cues: z
        .array(z.string().min(10).max(longestCue(language)))
        .min(3)
        .max(5),
      breathing: sentence,
      mistake: sentence,
    }),
  );

const sentencesIn = (language) =>
  [
    ...Object.values(TEXTS[language]).flatMap((text) => [
      text.setup,
      ...text.cues,
      text.breathing,
      text.mistake,
    ]),
    ...PROGRAMS.flatMap(({ weeks, workouts }) => [
      ...weeks,
      ...Object.values(workouts),
    ]).flatMap(({ note }) => note?.[language] ?? []),
  ].flatMap((text) => text.replace(/\.$/, "").split(". "));

const namesIn = (language) => [
  ...Object.values(TEXTS[language]).map(({ name }) => name),
  ...BUILT_IN_WORKOUTS.map(({ name }) => name[language]),
  ...PROGRAMS.flatMap(({ workouts }) => Object.values(workouts)).map(
    ({ title }) => title[language],
  ),
];

const repeated = (texts) =>
  [...groupBy(texts, (text) => text.toLowerCase()).values()]
    .filter((copies) => copies.length > 1)
    .map(([text]) => text);

describe.each(LANGUAGES)("the catalog in %s", (language) => {
  it("has every text of every exercise", () => {
    const texts = TEXTS[language];
    expect(textsSchema(language).parse(texts)).toEqual(texts);
  });

  it("gives each exercise, workout and day its own name", () => {
    expect(repeated(namesIn(language))).toEqual([]);
  });

  it("has no straight quotes or stray spaces", () => {
    const texts = [...namesIn(language), ...sentencesIn(language)];
    expect(texts.filter((text) => /['"]|\s\s|^\s|\s$/.test(text))).toEqual([]);
  });
});

it("repeats no sentence, within a language or from one to another", () => {
  expect(repeated(LANGUAGES.flatMap(sentencesIn))).toEqual([]);
});
