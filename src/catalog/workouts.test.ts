import { z } from "zod";
import { CHALLENGE_LENGTH, DAYS_PER_WEEK } from "../training/challenge";
import { estimateMinutes } from "../training/duration";
import { DEFAULT_REST_SEC, TARGET_REPS, TARGET_SETS } from "../training/limits";
import { suggest } from "../training/progression";
import { fromCatalogItems } from "../training/templates";
import { toKg } from "../training/weights";
import { groupBy, sumBy } from "../utils/collections";
import { standardSteps } from "./dials";
import { bundledFacts, caloriesPerRep, EXERCISE_FACTS } from "./exercises";
import { DUMBBELL_MODELS, LANGUAGES, MUSCLE_GROUPS, UNITS } from "./types";
import { BUILT_IN_WORKOUTS, CHALLENGE_DAYS, challengeDay } from "./workouts";

const localized = z.record(z.enum(LANGUAGES), z.string().min(1));
const exerciseId = z.enum(EXERCISE_FACTS.map(({ id }) => id));
const within = ({ min, max }) => z.int().min(min).max(max);
const itemsSchema = z
  .array(
    z.strictObject({
      exerciseId,
      targetSets: within(TARGET_SETS),
      targetReps: within(TARGET_REPS),
      noBenchExerciseId: exerciseId.optional(),
    }),
  )
  .min(3);
const workoutSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)+$/),
  name: localized,
  muscleGroup: z.enum(MUSCLE_GROUPS),
  items: itemsSchema,
});
const daySchema = z.strictObject({
  day: z.int(),
  title: localized,
  note: localized,
  items: itemsSchema,
});

const EQUIPMENT = [
  ["with a bench", true],
  ["without a bench", false],
];
const DIALS = DUMBBELL_MODELS.flatMap((model) =>
  UNITS.map((units) =>
    standardSteps(model, units).map((step) => toKg(step, units)),
  ),
);
const PLANS = [
  ...BUILT_IN_WORKOUTS,
  ...CHALLENGE_DAYS.map(({ day, items }) => ({ id: `day ${day}`, items })),
];

const factsOf = (item) => bundledFacts(item.exerciseId);
const idsOf = (items) => items.map((item) => item.exerciseId);
const minutesOf = (items) =>
  estimateMinutes(items, bundledFacts, DEFAULT_REST_SEC);
const plansBreaking = (rule) =>
  PLANS.filter(({ items }) => !rule(items)).map(({ id }) => id);

describe("every built-in workout and challenge day", () => {
  it("replaces its bench exercises, and only those, within their group", () => {
    const isCovered = (item) => {
      const { needsBench, muscleGroup } = factsOf(item);
      const alternative = bundledFacts(item.noBenchExerciseId);
      return needsBench
        ? alternative?.muscleGroup === muscleGroup && !alternative.needsBench
        : !alternative;
    };
    expect(plansBreaking((items) => items.every(isCovered))).toEqual([]);
  });

  it.each(EQUIPMENT)("has no exercise twice %s", (_, hasBench) => {
    const isVaried = (items) =>
      new Set(idsOf(fromCatalogItems(items, hasBench))).size === items.length;
    expect(plansBreaking(isVaried)).toEqual([]);
  });

  it.each(EQUIPMENT)(
    "opens with three two-sided, loaded sets on any dial %s",
    (_, hasBench) => {
      const beginner = { experience: "beginner", recentWorkouts: [], now: 0 };
      const opensWell = (items) => {
        const [first] = fromCatalogItems(items, hasBench);
        const isLoadedOn = (dial) =>
          suggest(first, factsOf(first), [], { ...beginner, dial }).weightKg >
          0;
        return (
          first.targetSets >= 3 &&
          !factsOf(first).perSide &&
          DIALS.every(isLoadedOn)
        );
      };
      expect(plansBreaking(opensWell)).toEqual([]);
    },
  );
});

describe("the built-in workouts", () => {
  it("fit their schema, each with its own id", () => {
    const ids = z
      .array(workoutSchema)
      .parse(BUILT_IN_WORKOUTS)
      .map(({ id }) => id);
    expect([...new Set(ids)]).toEqual(ids);
  });

  it("begin with three sets of ten floor presses", () => {
    expect(BUILT_IN_WORKOUTS[0].items[0]).toEqual({
      exerciseId: "floor-press",
      targetSets: 3,
      targetReps: 10,
    });
  });

  it("stay within their muscle group, unless it is the full body", () => {
    const straying = BUILT_IN_WORKOUTS.filter(
      ({ muscleGroup, items }) =>
        muscleGroup !== "full_body" &&
        items.some((item) => factsOf(item).muscleGroup !== muscleGroup),
    );
    expect(straying).toEqual([]);
  });

  describe.each(MUSCLE_GROUPS)("for %s", (group) => {
    const plans = BUILT_IN_WORKOUTS.filter(
      ({ muscleGroup }) => muscleGroup === group,
    ).map(({ items }) => items);

    it("number at least three, one of them with no bench exercise", () => {
      expect(plans.length).toBeGreaterThanOrEqual(3);
      expect(
        plans.some((items) => items.every((item) => !factsOf(item).needsBench)),
      ).toBe(true);
    });

    it.each(EQUIPMENT)("run from short to long %s", (_, hasBench) => {
      const minutes = plans.map((items) =>
        minutesOf(fromCatalogItems(items, hasBench)),
      );
      expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
      expect(minutes[0]).toBeLessThanOrEqual(20);
      expect(minutes.at(-1)).toBeGreaterThanOrEqual(25);
    });
  });
});

describe("the challenge", () => {
  it("fits its schema, with its days in order", () => {
    const days = z.array(daySchema).parse(CHALLENGE_DAYS);
    expect(days.map(({ day }) => day)).toEqual(
      Array.from({ length: CHALLENGE_LENGTH }, (_, index) => index + 1),
    );
  });

  it("ends with the lifts and targets that it began with", () => {
    expect(challengeDay(CHALLENGE_LENGTH).items).toEqual(challengeDay(1).items);
  });

  describe.each(EQUIPMENT)("%s", (_, hasBench) => {
    const itemsOf = ({ items }) => fromCatalogItems(items, hasBench);
    const blocksOf = (length) =>
      [
        ...groupBy(CHALLENGE_DAYS, ({ day }) =>
          Math.ceil(day / length),
        ).values(),
      ].map((days) => days.flatMap(itemsOf));
    const days = CHALLENGE_DAYS.map(itemsOf);
    const weeks = blocksOf(DAYS_PER_WEEK);
    const phases = blocksOf(2 * DAYS_PER_WEEK);

    it("takes 25 to 45 minutes a day", () => {
      const minutes = days.map(minutesOf);
      expect(Math.min(...minutes)).toBeGreaterThanOrEqual(25);
      expect(Math.max(...minutes)).toBeLessThanOrEqual(45);
    });

    it("burns 3.5 to 7 kcal a minute at 70 kg, which is 3 to 6 METs", () => {
      const rates = days.map(
        (items) =>
          sumBy(
            items,
            (item) =>
              item.targetSets *
              item.targetReps *
              caloriesPerRep(item.exerciseId),
          ) / minutesOf(items),
      );
      expect(Math.min(...rates)).toBeGreaterThanOrEqual(3.5);
      expect(Math.max(...rates)).toBeLessThanOrEqual(7);
    });

    it.each(["push", "pull", "squat", "hinge", "core"])(
      "has a %s exercise every week",
      (pattern) => {
        for (const week of weeks) {
          expect(week.map((item) => factsOf(item).pattern)).toContain(pattern);
        }
      },
    );

    it("brings day 1's five main lifts back every week", () => {
      const mainLifts = idsOf(
        days[0].filter((item) => factsOf(item).pattern !== "core"),
      );
      expect(mainLifts).toHaveLength(5);
      for (const week of weeks) {
        expect(idsOf(week)).toEqual(expect.arrayContaining(mainLifts));
      }
    });

    it("keeps each exercise's rep target through a phase", () => {
      const changing = phases.flatMap((phase) =>
        [...groupBy(phase, (item) => item.exerciseId).values()].filter(
          (items) => new Set(items.map((item) => item.targetReps)).size > 1,
        ),
      );
      expect(changing).toEqual([]);
    });

    it("asks for no advanced exercise", () => {
      const advanced = days
        .flat()
        .filter((item) => factsOf(item).level === "advanced");
      expect(advanced).toEqual([]);
    });
  });
});
