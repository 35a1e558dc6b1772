import { createKeywordGetter } from "../../i18n/searchKeywords";
import { memoize } from "../../utils/memoize";
import { getBundledExercises, fromCustomExercise } from "../exercises";
import { createExerciseSearch, NO_FILTER, type ExerciseFilter } from "./index";
import { LANGUAGES, type Language } from "../types";

const own = fromCustomExercise({
  id: "own",
  name: "Écarté (élastique)",
  muscleGroup: "chest",
  cues: [],
});

const getSearch = memoize((language: Language) =>
  createExerciseSearch(
    [...getBundledExercises(language), own],
    language,
    createKeywordGetter(language),
  ),
);

function find(language: Language, filter: string | Partial<ExerciseFilter>) {
  const search = getSearch(language);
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
  ["en", "sqaut", "squat"],
  ["en", "dumbell curl", "biceps-curl"],
  ["en", "tricep extention", "overhead-triceps-extension"],
  ["de", "bankdrüken", "bench-press"],
  ["en", "chest flies", "chest-fly"],
  ["fr", "curls marteaux", "hammer-curl"],
  ["de", "Kurzhantelrudern", "one-arm-row"],
  ["it", "affondo", "forward-lunge"],
  ["en", "military press", "overhead-press"],
  ["en", "RDL", "romanian-deadlift"],
  ["en", "single arm row", "one-arm-row"],
  ["en", "pull ups", "pull-up"],
  ["en", "chest flzy", "chest-fly"],
  ["en", "pushups", "push-up"],
  ["en", "pushpus", "push-up"],
  ["en", "sumo deadlift", "sumo-squat"],
  ["en", "Klimmzüge", "pull-up"],
  ["it", "peso muerto", "deadlift"],
])("in %s, %j puts %s first", (language, query, id) => {
  expect(find(language, query)[0]).toBe(id);
});

test.each(LANGUAGES)(
  "in %s, no exercise drops out while its name is typed, and it ends first",
  (language) => {
    const exercises = getBundledExercises(language);
    const search = createExerciseSearch(
      exercises,
      language,
      createKeywordGetter(language),
    );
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

test("a muscle group outranks a name that only shares its stem", () => {
  const foundIds = find("de", "rücken");
  expect(foundIds.slice(0, foundIds.indexOf("reverse-lunge"))).toEqual(
    expect.arrayContaining(["one-arm-row", "pull-up"]),
  );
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
  ).toEqual([
    "floor-fly",
    "one-arm-low-fly",
    "standing-low-fly",
    "one-arm-floor-fly",
  ]);
  expect(find("en", { customOnly: true })).toEqual(["own"]);
  expect(find("en", { hasVideo: true })).toEqual(
    find("en", "").filter((id) => id !== "own"),
  );
});

test("an empty query lists custom exercises after the bundled ones", () => {
  expect(find("en", { muscleGroup: "chest" }).at(-1)).toBe("own");
});

test("a correctly spelled word is not corrected to a similar one", () => {
  expect(find("en", "clean")).toEqual(["hang-clean", "clean-and-press"]);
});

test("an exercise that the catalog lacks finds nothing", () => {
  expect(find("en", "leg press")).toEqual([]);
});

test("equipment adds nothing to a query that names exercises", () => {
  expect(find("en", "bench press")).not.toContain("skull-crusher");
});

test("equipment finds exercises for a query that names none", () => {
  expect(find("en", "bench hip thrust")).toContain("hip-thrust");
});

test("a category finds its exercises", () => {
  expect(find("de", "aufwärmen")).toContain("arm-circles");
});

test.each([
  ["oneDumbbell", ["goblet-squat", "shrug"], ["squat", "push-up"]],
  ["bodyweight", ["push-up", "plank"], ["goblet-squat"]],
  ["bench", ["bench-press", "incline-curl"], ["seated-curl", "step-up"]],
  ["chair", ["seated-curl"], ["bench-press"]],
  ["pullUpBar", ["dead-hang"], ["dip"]],
] as const)(
  "the %s filter keeps %j and drops %j",
  (equipment, kept, dropped) => {
    const found = find("en", { equipment });
    expect([...kept, ...dropped].filter((id) => found.includes(id))).toEqual(
      kept,
    );
  },
);

test.each(["?!", "深蹲", "x".repeat(80), '\\"-a'])(
  "%j does not throw",
  (query) => {
    expect(() => find("en", query)).not.toThrow();
  },
);
