import { z } from "zod";
import { needsGymEquipment } from "./equipment";
import { EXERCISE_METADATA, findBundledMetadata } from "./exercises";
import {
  CATEGORIES,
  CAUTIONS,
  EQUIPMENT,
  JOINTS,
  LEVELS,
  LOAD_TYPES,
  METRICS,
  MOVEMENT_FAMILIES,
  MUSCLE_GROUPS,
  MUSCLES,
  PATTERNS,
} from "./types";

const IDS = EXERCISE_METADATA.map(({ id }) => id);

const metadataSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  category: z.enum(CATEGORIES),
  muscleGroup: z.enum(MUSCLE_GROUPS),
  pattern: z.enum(PATTERNS),
  family: z.enum(MOVEMENT_FAMILIES),
  primaryMuscles: z.array(z.enum(MUSCLES)).min(1),
  secondaryMuscles: z.array(z.enum(MUSCLES)),
  metric: z.enum(METRICS),
  loadType: z.enum(LOAD_TYPES),
  dumbbells: z.literal([0, 1, 2]),
  allowsOneDumbbell: z.boolean(),
  allowsBodyweight: z.boolean(),
  equipment: z.array(z.enum(EQUIPMENT)),
  perSide: z.boolean(),
  alternatesSides: z.boolean(),
  isOnFloor: z.boolean(),
  loadedJoints: z.array(z.enum(JOINTS)),
  cautions: z.array(z.enum(CAUTIONS)),
  level: z.enum(LEVELS),
  easierId: z.enum(IDS).nullable(),
  harderId: z.enum(IDS).nullable(),
  startWeightKg: z.number().min(0).max(10),
  startTarget: z.int().min(3).max(60),
  secondsPerRep: z.number().min(1).max(8),
  caloriesPerRepFactor: z.number().positive().max(3),
  videoPath: z.string(),
});

const findIds = (predicate) =>
  EXERCISE_METADATA.filter(predicate).map(({ id }) => id);

const getLevelIndex = (id) => LEVELS.indexOf(findBundledMetadata(id).level);

describe("the bundled exercises", () => {
  it("fit their schema", () => {
    expect(z.array(metadataSchema).parse(EXERCISE_METADATA)).toEqual(
      EXERCISE_METADATA,
    );
  });

  it("number at least 160, each with its own id", () => {
    expect(IDS.length).toBeGreaterThanOrEqual(160);
    expect([...new Set(IDS)]).toEqual(IDS);
  });

  it("each name their own clip", () => {
    expect(findIds((e) => e.videoPath !== `{theme}/${e.id}.mp4`)).toEqual([]);
  });

  it("list no muscle twice", () => {
    const repeating = findIds((e) => {
      const muscles = [...e.primaryMuscles, ...e.secondaryMuscles];
      return new Set(muscles).size < muscles.length;
    });
    expect(repeating).toEqual([]);
  });

  it("start unloaded only where bodyweight is allowed", () => {
    expect(
      findIds((e) => e.startWeightKg === 0 && !e.allowsBodyweight),
    ).toEqual([]);
  });

  it("count dumbbells only where the load is a dumbbell", () => {
    expect(
      findIds((e) => (e.loadType === "dumbbell") !== e.dumbbells > 0),
    ).toEqual([]);
  });

  it("allow one dumbbell only in place of a pair", () => {
    expect(findIds((e) => e.allowsOneDumbbell && e.dumbbells !== 2)).toEqual(
      [],
    );
  });

  it("alternate sides only where reps count per side", () => {
    expect(findIds((e) => e.alternatesSides && !e.perSide)).toEqual([]);
  });

  it("carry cautions only where a dumbbell is held", () => {
    expect(findIds((e) => e.cautions.length > 0 && e.dumbbells === 0)).toEqual(
      [],
    );
  });
});

describe.each([
  ["easierId", -1],
  ["harderId", 1],
])("%s", (field, direction) => {
  it("never contradicts the levels", () => {
    const contradicting = findIds(
      (e) =>
        e[field] &&
        direction * (getLevelIndex(e[field]) - getLevelIndex(e.id)) < 0,
    );
    expect(contradicting).toEqual([]);
  });

  it("forms no cycle", () => {
    const hasCycle = (id, visited = []) =>
      id !== null &&
      (visited.includes(id) ||
        hasCycle(findBundledMetadata(id)[field], [...visited, id]));
    expect(IDS.filter((id) => hasCycle(id))).toEqual([]);
  });
});

describe.each(MUSCLE_GROUPS)("strength exercises for %s", (group) => {
  const exercises = EXERCISE_METADATA.filter(
    (e) => e.category === "strength" && e.muscleGroup === group,
  );
  const withoutBench = exercises.filter((e) => !needsGymEquipment(e));

  it("number at least ten, five of them with no bench", () => {
    expect(exercises.length).toBeGreaterThanOrEqual(10);
    expect(withoutBench.length).toBeGreaterThanOrEqual(5);
  });

  it("include four for one dumbbell and no bench", () => {
    expect(
      withoutBench.filter((e) => e.dumbbells === 1).length,
    ).toBeGreaterThanOrEqual(4);
  });

  it.each(JOINTS)(
    "include one for one dumbbell that spares the %s",
    (joint) => {
      expect(
        withoutBench.filter(
          (e) => e.dumbbells === 1 && !e.loadedJoints.includes(joint),
        ),
      ).not.toEqual([]);
    },
  );
});
