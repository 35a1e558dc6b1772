import { bundledExercises, fromOwnExercise } from "./exercises";
import {
  createExerciseSearch,
  matchesName,
  NO_FILTER,
  type ExerciseFilter,
} from "./search";
import { LANGUAGES, type Language } from "./types";

const own = fromOwnExercise({
  id: "own",
  name: "Écarté (élastique)",
  muscleGroup: "chest",
  cues: [],
});

function find(language: Language, filter: string | Partial<ExerciseFilter>) {
  const search = createExerciseSearch(
    [...bundledExercises(language), own],
    language,
  );
  const asked = typeof filter === "string" ? { query: filter } : filter;
  return search({ ...NO_FILTER, ...asked }).map(({ id }) => id);
}

test.each<[Language, string, string]>([
  ["fr", "developpe couche", "bench-press"],
  ["fr", "  COUCHÉ, développé ", "bench-press"],
  ["fr", "Développé couché".normalize("NFD"), "bench-press"],
  ["fr", "développé couché avec haltères", "bench-press"],
  ["fr", "bench press", "bench-press"],
  ["fr", "elastique", "own"],
  ["de", "bankdruecken", "bench-press"],
  ["de", "Kurzhantel Bankdrucken", "bench-press"],
  ["de", "aussenrotation", "side-lying-external-rotation"],
  ["de", "bizeps curl", "biceps-curl"],
  ["en", "situps", "weighted-sit-up"],
  ["en", "skullcrushers", "skull-crusher"],
  ["en", "dumbbell shrugs", "shrug"],
  ["en", "crunches", "weighted-crunch"],
  ["en", "squat", "squat"],
  ["en", "squats", "squat"],
  ["en", "curl hammer", "hammer-curl"],
])("in %s, %j puts %s first", (language, query, id) => {
  expect(find(language, query)[0]).toBe(id);
});

test.each(LANGUAGES)(
  "in %s, no exercise drops out while its name is typed, and it ends first",
  (language) => {
    const exercises = bundledExercises(language);
    const search = createExerciseSearch(exercises, language);
    for (const exercise of exercises) {
      const results = [...exercise.name].map((_letter, index) =>
        search({ ...NO_FILTER, query: exercise.name.slice(0, index + 1) }),
      );
      expect(results.every((found) => found.includes(exercise))).toBe(true);
      expect(results.at(-1)?.[0]?.name).toBe(exercise.name);
    }
  },
);

test("a muscle finds the exercises that train it, before those that it only helps", () => {
  const found = find("de", "trizeps");
  expect(found).toContain("skull-crusher");
  expect(found.indexOf("bench-press")).toBeGreaterThan(
    found.indexOf("skull-crusher"),
  );
  expect(found).not.toContain("goblet-squat");
  expect(find("de", "calves")).toContain("calf-raise");
});

test("a part of a German compound finds the whole", () => {
  expect(find("de", "heben")).toEqual(
    expect.arrayContaining(["deadlift", "lateral-raise"]),
  );
});

test("every word has to fit, and signs are no pattern", () => {
  expect(find("en", "bench zebra")).toEqual([]);
  expect(find("en", "([shrug*")).toEqual(["shrug"]);
});

test("filters combine with each other and with the search", () => {
  expect(
    find("en", { query: "fly", muscleGroup: "chest", noBench: true }),
  ).toEqual(["floor-fly", "standing-low-fly"]);
  expect(find("en", { ownOnly: true })).toEqual(["own"]);
  expect(find("en", { hasVideo: true })).toEqual(
    find("en", "").filter((id) => id !== "own"),
  );
});

test("an empty query lists own exercises after the bundled ones", () => {
  expect(find("en", { muscleGroup: "chest" }).at(-1)).toBe("own");
});

test.each([
  ["", true],
  ["couche DEVELOPPE", true],
  ["developpe incline", false],
])("matchesName for Développé couché and %j is %s", (query, expected) => {
  expect(matchesName("Développé couché", query)).toBe(expected);
});
