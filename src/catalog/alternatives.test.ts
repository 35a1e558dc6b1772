import { findAlternatives } from "./alternatives";
import { needsBench } from "./equipment";
import {
  findBundledMetadata,
  EXERCISE_METADATA,
  fromCustomExercise,
} from "./exercises";
import { getMuscleIntensity } from "./muscles";
import type { ExerciseMetadata } from "./types";

const metadata = (id: string) => findBundledMetadata(id) as ExerciseMetadata;

function getIds(id: string, hasBench = true, excludeIds: string[] = []) {
  const exercises = EXERCISE_METADATA.filter(
    (exercise) => hasBench || !needsBench(exercise),
  );
  return findAlternatives(metadata(id), exercises, excludeIds).map(
    (entry) => entry.id,
  );
}

test.each([
  ["bench-press", "floor-press"],
  ["pullover", "floor-pullover"],
  ["lateral-raise", "seated-lateral-raise"],
  ["skull-crusher", "floor-skull-crusher"],
  ["deadlift", "romanian-deadlift"],
  ["pull-up", "chin-up"],
  ["plank", "side-plank"],
  ["farmers-carry", "suitcase-carry"],
  ["one-arm-row", "chair-supported-row"],
  ["hamstring-stretch", "hip-flexor-stretch"],
  ["calf-raise", "single-leg-calf-raise"],
])("the closest to %s is %s", (id, closest) => {
  expect(getIds(id)[0]).toBe(closest);
});

test("a fly gives way to other flies before any press", () => {
  expect(getIds("chest-fly").slice(0, 3).sort()).toEqual([
    "decline-fly",
    "floor-fly",
    "incline-fly",
  ]);
});

test("alternatives stay within the category", () => {
  for (const { id, category } of EXERCISE_METADATA) {
    const categories = getIds(id).map((other) => metadata(other).category);
    expect([...new Set(categories)]).toEqual([category]);
  }
});

test("every strength exercise has alternatives of its own group that need no bench", () => {
  const lifts = EXERCISE_METADATA.filter((e) => e.category === "strength");
  for (const { id, muscleGroup } of lifts) {
    const found = getIds(id, false);
    expect(found.length).toBeGreaterThan(2);
    expect(found).not.toContain(id);
    expect(found.map(metadata).filter(needsBench)).toEqual([]);
    for (const other of found)
      expect(metadata(other)).toMatchObject({ muscleGroup });
  }
});

describe("a beginner exercise", () => {
  const beginnerIds = EXERCISE_METADATA.filter(
    ({ level }) => level === "beginner",
  ).map(({ id }) => id);

  function getAlternativeLevels(id: string) {
    return getIds(id).map((otherId) => metadata(otherId).level);
  }

  test("has a beginner alternative", () => {
    for (const id of beginnerIds)
      expect(getAlternativeLevels(id)).toContain("beginner");
  });

  test("has its advanced alternatives last", () => {
    for (const id of beginnerIds) {
      const levels = getAlternativeLevels(id);
      const easierLevels = levels.filter((level) => level !== "advanced");
      expect(levels.slice(0, easierLevels.length)).toEqual(easierLevels);
    }
  });
});

test("what the workout already holds is not offered", () => {
  expect(getIds("bench-press", true, ["floor-press"])).toEqual(
    getIds("bench-press").slice(1),
  );
});

test("a custom exercise ranks after the catalog's", () => {
  const own = fromCustomExercise({
    id: "own",
    name: "Machine Press",
    muscleGroup: "shoulders",
    cues: [],
  });
  const alternatives = findAlternatives(metadata("lateral-raise"), [
    own,
    ...EXERCISE_METADATA,
  ]);
  expect(alternatives.at(-1)).toBe(own);
});

test("a muscle is primary if any exercise makes it so, in either order", () => {
  const pair = [metadata("bench-press"), metadata("skull-crusher")];
  const expected = { chest: 1, triceps: 1, frontDelt: 0.5 };
  expect(getMuscleIntensity(pair)).toMatchObject(expected);
  expect(getMuscleIntensity(pair.toReversed())).toMatchObject(expected);
});
