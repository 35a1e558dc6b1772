import { alternativesTo } from "./alternatives";
import { bundledFacts, EXERCISE_FACTS, fromOwnExercise } from "./exercises";
import { muscleIntensity } from "./muscles";
import type { ExerciseFacts } from "./types";

const facts = (id: string) => bundledFacts(id) as ExerciseFacts;

function idsFor(id: string, hasBench = true, excludeIds: string[] = []) {
  return alternativesTo(facts(id), EXERCISE_FACTS, {
    hasBench,
    excludeIds,
  }).map((entry) => entry.id);
}

test.each([
  ["bench-press", "floor-press"],
  ["pullover", "floor-pullover"],
  ["lateral-raise", "seated-lateral-raise"],
  ["skull-crusher", "floor-skull-crusher"],
  ["deadlift", "romanian-deadlift"],
  ["calf-raise", "single-leg-calf-raise"],
])("the closest to %s is %s", (id, closest) => {
  expect(idsFor(id)[0]).toBe(closest);
});

test("a fly gives way to other flies before any press", () => {
  expect(idsFor("chest-fly").slice(0, 3).sort()).toEqual([
    "decline-fly",
    "floor-fly",
    "incline-fly",
  ]);
});

test("every exercise has alternatives of its own group that need no bench", () => {
  for (const { id, muscleGroup } of EXERCISE_FACTS) {
    const found = idsFor(id, false);
    expect(found.length).toBeGreaterThan(2);
    expect(found).not.toContain(id);
    for (const other of found)
      expect(facts(other)).toMatchObject({ muscleGroup, needsBench: false });
  }
});

describe("a beginner exercise", () => {
  const beginnerIds = EXERCISE_FACTS.filter(
    ({ level }) => level === "beginner",
  ).map(({ id }) => id);

  function getAlternativeLevels(id: string) {
    return idsFor(id).map((otherId) => facts(otherId).level);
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
  expect(idsFor("bench-press", true, ["floor-press"])).toEqual(
    idsFor("bench-press").slice(1),
  );
});

test("an own exercise ranks after the catalog's", () => {
  const own = fromOwnExercise({
    id: "own",
    name: "Machine Press",
    muscleGroup: "shoulders",
    cues: [],
  });
  const alternatives = alternativesTo(
    facts("lateral-raise"),
    [own, ...EXERCISE_FACTS],
    { hasBench: true },
  );
  expect(alternatives.at(-1)).toBe(own);
});

test("a muscle is primary if any exercise makes it so, in either order", () => {
  const pair = [facts("bench-press"), facts("skull-crusher")];
  const expected = { chest: 1, triceps: 1, frontDelt: 0.5 };
  expect(muscleIntensity(pair)).toMatchObject(expected);
  expect(muscleIntensity(pair.toReversed())).toMatchObject(expected);
});
