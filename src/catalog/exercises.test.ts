import { z } from "zod";
import { EXERCISE_FACTS } from "./exercises";
import { LEVELS, MUSCLE_GROUPS, MUSCLES, PATTERNS } from "./types";

const factsSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  muscleGroup: z.enum(MUSCLE_GROUPS),
  pattern: z.enum(PATTERNS),
  primaryMuscles: z.array(z.enum(MUSCLES)).min(1),
  secondaryMuscles: z.array(z.enum(MUSCLES)),
  dumbbells: z.literal([1, 2]),
  perSide: z.boolean(),
  needsBench: z.boolean(),
  allowsBodyweight: z.boolean(),
  level: z.enum(LEVELS),
  startWeightKg: z.number().min(0).max(10),
  caloriesPerRepFactor: z.number().positive().max(3),
  videoPath: z.string(),
});

const idsWhere = (predicate) =>
  EXERCISE_FACTS.filter(predicate).map(({ id }) => id);

describe("the bundled exercises", () => {
  it("fit their schema", () => {
    expect(z.array(factsSchema).parse(EXERCISE_FACTS)).toEqual(EXERCISE_FACTS);
  });

  it("number at least 100, each with its own id", () => {
    const ids = EXERCISE_FACTS.map(({ id }) => id);
    expect(ids.length).toBeGreaterThanOrEqual(100);
    expect([...new Set(ids)]).toEqual(ids);
  });

  it.each(MUSCLE_GROUPS)("give %s ten, five of them with no bench", (group) => {
    const inGroup = EXERCISE_FACTS.filter((e) => e.muscleGroup === group);
    expect(inGroup.length).toBeGreaterThanOrEqual(10);
    expect(inGroup.filter((e) => !e.needsBench).length).toBeGreaterThanOrEqual(
      5,
    );
  });

  it("each name their own clip", () => {
    expect(idsWhere((e) => e.videoPath !== `{theme}/${e.id}.mp4`)).toEqual([]);
  });

  it("list no muscle twice", () => {
    const repeating = idsWhere((e) => {
      const muscles = [...e.primaryMuscles, ...e.secondaryMuscles];
      return new Set(muscles).size < muscles.length;
    });
    expect(repeating).toEqual([]);
  });

  it("start unloaded only where bodyweight is allowed", () => {
    expect(
      idsWhere((e) => e.startWeightKg === 0 && !e.allowsBodyweight),
    ).toEqual([]);
  });
});
