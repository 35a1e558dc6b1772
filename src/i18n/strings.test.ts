import { LANGUAGES, LEVELS, MUSCLE_GROUPS, MUSCLES } from "../catalog/types";
import { getTranslator } from "./index";
import * as areas from "./strings";

function flatten(strings, prefix = "") {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

function placeholders(strings) {
  return Object.fromEntries(
    flatten(strings).map(([key, text]) => {
      const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
      // A singular may spell out its count.
      const needed = names.filter(
        (name) => !(name === "count" && key.endsWith("_one")),
      );
      return [key, [...new Set(needed)].sort()];
    }),
  );
}

describe.each(Object.entries(areas))("%s", (_area, strings) => {
  test("every language has the keys and placeholders of English", () => {
    for (const language of LANGUAGES) {
      expect({ language, ...placeholders(strings[language]) }).toEqual({
        language,
        ...placeholders(strings.en),
      });
    }
  });

  test("no text is empty", () => {
    expect(flatten(strings).filter(([, text]) => !text.trim())).toEqual([]);
  });

  test("English uses American spelling", () => {
    const britishPattern =
      /\b(\w+[mn]is(e|es|ed|ing)|colour|favour|centre|metre|licence|programme|catalogue|cancelled|grey|towards)s?\b/i;
    expect(
      flatten(strings.en).filter(([, text]) => britishPattern.test(text)),
    ).toEqual([]);
  });

  test("French punctuation cannot wrap away from its word", () => {
    const displayed = flatten(strings.fr).filter(
      ([key]) => !key.startsWith("spoken."),
    );
    expect(displayed.filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual(
      [],
    );
  });

  test("every singular has its plural", () => {
    const keys = flatten(strings).map(([key]) => key);
    const stems = (suffix) =>
      keys
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length))
        .sort();
    expect(stems("_one")).toEqual(stems("_other"));
  });
});

test("every term of the catalog has a word", () => {
  const { muscleGroup, muscle, level } = areas.common.en;
  expect(Object.keys(muscleGroup)).toEqual(MUSCLE_GROUPS);
  expect(Object.keys(muscle)).toEqual(MUSCLES);
  expect(Object.keys(level)).toEqual(LEVELS);
});

test("zero is singular in French and plural in English", () => {
  expect(getTranslator("fr", "common")("setCount", { count: 0 })).toBe(
    "0 série",
  );
  expect(getTranslator("en", "common")("setCount", { count: 0 })).toBe(
    "0 sets",
  );
});
