import {
  getBundledExercises,
  findBundledMetadata,
} from "../../catalog/exercises";
import { ALIASES } from "../../catalog/names";
import { guessMuscleGroup } from "./guessMuscleGroup";
import { matchCatalog } from "./matchCatalog";

test.each([
  ["en", "Dumbbell"],
  ["fr", "Haltère"],
  ["de", "Kurzhantel"],
  ["es", "Mancuerna"],
  ["it", "Manubrio"],
])("every %s catalog name finds its own exercise", (language, dumbbell) => {
  const exercises = getBundledExercises(language);
  expect(
    exercises.map(({ name }) => [name, matchCatalog(`${name} (${dumbbell})`)]),
  ).toEqual(
    exercises.map(({ id, name }) => [name, { exerciseId: id, certain: true }]),
  );
});

test("every English catalog name matches in the plural", () => {
  const unmatched = getBundledExercises("en").filter(({ id, name }) => {
    const plural = name + (/(s|ch)$/.test(name) ? "es" : "s");
    return matchCatalog(plural)?.exerciseId !== id;
  });
  expect(unmatched.map(({ name }) => name)).toEqual([]);
});

test("every exercise has an alias", () => {
  expect(getBundledExercises("en").filter(({ id }) => !ALIASES[id])).toEqual(
    [],
  );
});

test("every alias leads to its exercise in the catalog", () => {
  for (const [id, names] of Object.entries(ALIASES)) {
    expect(findBundledMetadata(id)?.id).toBe(id);
    for (const name of names) expect(matchCatalog(name).exerciseId).toBe(id);
  }
});

test.each([
  ["Bicep Curl (Dumbbell)", "biceps-curl"],
  ["Single Arm Tricep Extension (Dumbbell)", "one-arm-triceps-extension"],
  ["Lateral Dumbbell Raise (Each Side)", "lateral-raise"],
  ["Overhead Press (Each Side, Dumbbells)", "overhead-press"],
  ["Dumbell Pullover", "pullover"],
  ["DB flyes", "chest-fly"],
  ["Dumbbell Lunges", "forward-lunge"],
  ["Press de Hombros  (Mancuerna)", "overhead-press"],
  ["Remo con Mancuerna", "one-arm-row"],
  ["DEVELOPPE COUCHE INCLINE (HALTERE)", "incline-press"],
  ["Sentadilla Búlgara", "bulgarian-split-squat"],
  ["Concentration Curl", "concentration-curl"],
  ["Reverse Grip Concentration Curl (Dumbbell)", "reverse-concentration-curl"],
  ["Decline Chest Fly (Dumbbell)", "decline-fly"],
  ["Step-up", "step-up"],
  ["Kurzhantelrudern", "one-arm-row"],
  ["Dumbbell Stiff Legged Deadlift", "stiff-leg-deadlift"],
  ["Pull Up", "pull-up"],
  ["Pull Up (Weighted)", "pull-up"],
  ["Decline Pushups", "decline-push-up"],
  ["Squat (Bodyweight)", "bodyweight-squat"],
  ["Farmers Carries", "farmers-carry"],
  ["Chest Dips", "dip"],
])("%s is %s", (name, exerciseId) => {
  expect(matchCatalog(name)).toEqual({ exerciseId, certain: true });
});

test.each([
  "Barbell",
  "Cable",
  "Band",
  "Smith Machine",
  "Machine",
  "Assisted",
  "Langhantel",
  "Polea",
])("no name with (%s) matches", (equipment) => {
  const matches = getBundledExercises("en").filter(({ name }) =>
    matchCatalog(`${name} (${equipment})`),
  );
  expect(matches).toEqual([]);
});

test.each([
  "Squat",
  "Incline Bench Press",
  "Triceps Extension",
  "Bankdrücken",
  "Glute Kickback",
])("a bare %s is left to the user", (name) =>
  expect(matchCatalog(name).certain).toBe(false),
);

test.each(["Seated Row", "Hip Abduction", "Lat Pulldown", "Assisted Chinups"])(
  "%s matches nothing",
  (name) => expect(matchCatalog(name)).toBeNull(),
);

test.each([
  ["Lying Leg Curl (Machine)", "", "legs"],
  ["Hammer Curl (Cable)", "", "biceps"],
  ["Upright Row (Barbell)", "", "shoulders"],
  ["Jalón al Pecho (Cable)", "", "back"],
  ["Hanging Leg Raise", "", "core"],
  ["Body Saw", "Abs", "core"],
  ["Garage special", "", "full_body"],
])("%s in the category '%s' trains %s", (name, category, group) => {
  expect(guessMuscleGroup(name, category)).toBe(group);
});
