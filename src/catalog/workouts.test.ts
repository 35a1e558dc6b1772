import { z } from "zod";
import { fitCatalogItems } from "../../dev/testing/fittingFixture";
import { estimateMinutes } from "../training/templates/duration";
import {
  DEFAULT_REST_SEC,
  TARGET_REPS,
  TARGET_SECONDS,
  TARGET_SETS,
} from "../training/limits";
import { planExercise } from "../training/progression/planExercise";
import { toKg } from "../training/equipment/weights";
import { groupBy, sumBy } from "../utils/collections";
import { getStandardSteps } from "./dials";
import { needsGymEquipment } from "./equipment";
import { findBundledMetadata, EXERCISE_METADATA } from "./exercises";
import { DUMBBELL_MODELS, LANGUAGES, MUSCLE_GROUPS, UNITS } from "./types";
import { CHALLENGE } from "./programs";
import { BUILT_IN_WORKOUTS } from "./workouts";

const localized = z.record(z.enum(LANGUAGES), z.string().min(1));
const exerciseId = z.enum(EXERCISE_METADATA.map(({ id }) => id));
const within = ({ min, max }) => z.int().min(min).max(max);
// Rests and supersets are the user's choice in these workouts, so the schema has neither.
const itemSchema = z.strictObject({
  exerciseId,
  targetSets: within(TARGET_SETS),
});
const itemsSchema = z
  .array(
    z.union([
      itemSchema.extend({
        targetReps: within(TARGET_REPS),
        maxReps: within(TARGET_REPS).optional(),
      }),
      itemSchema.extend({
        targetSeconds: within(TARGET_SECONDS),
        maxSeconds: within(TARGET_SECONDS).optional(),
      }),
    ]),
  )
  .min(3);
const workoutSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)+$/),
  name: localized,
  muscleGroup: z.enum(MUSCLE_GROUPS),
  items: itemsSchema,
});
const daySchema = z.strictObject({
  noteRequires: z
    .strictObject({ exerciseIds: z.array(z.string()), allSets: z.boolean() })
    .partial()
    .optional(),
  day: z.int(),
  title: localized,
  note: localized,
  week: z.int(),
  isEasy: z.boolean(),
  items: itemsSchema,
});

const EQUIPMENT = [
  ["with a bench", "adjustable"],
  ["without a bench", "none"],
];
const DIALS = DUMBBELL_MODELS.flatMap((model) =>
  UNITS.map((units) =>
    getStandardSteps(model, units).map((step) => toKg(step, units)),
  ),
);
const PLANS = [
  ...BUILT_IN_WORKOUTS,
  ...CHALLENGE.days.map(({ day, items }) => ({ id: `day ${day}`, items })),
];

const getMetadata = (item) => findBundledMetadata(item.exerciseId);
const getIds = (items) => items.map((item) => item.exerciseId);
const getMinutes = (items) =>
  estimateMinutes(items, findBundledMetadata, DEFAULT_REST_SEC);
const plansBreaking = (rule) =>
  PLANS.filter(({ items }) => !rule(items)).map(({ id }) => id);

describe("every built-in workout and challenge day", () => {
  it.each(EQUIPMENT)(
    "has ascending ranges in each exercise's metric %s",
    (_, bench) => {
      const hasValidRange = (item) => {
        const { metric, min, max } = item.sets[0].range;
        return metric === getMetadata(item).metric && min <= max;
      };
      expect(
        plansBreaking((items) =>
          fitCatalogItems(items, { bench }).items.every(hasValidRange),
        ),
      ).toEqual([]);
    },
  );

  it("never presses two selector stacks together", () => {
    const isSafe = (item) =>
      !getMetadata(item).cautions.includes("plateContact");
    expect(plansBreaking((items) => items.every(isSafe))).toEqual([]);
  });

  it.each(EQUIPMENT)("has no exercise twice %s", (_, bench) => {
    const isVaried = (items) =>
      new Set(getIds(fitCatalogItems(items, { bench }).items)).size ===
      items.length;
    expect(plansBreaking(isVaried)).toEqual([]);
  });

  it.each(EQUIPMENT)(
    "opens with three two-sided, loaded sets on any dial %s",
    (_, bench) => {
      const beginner = {
        experience: "beginner",
        knownLifts: [],
        recentStartTimes: [],
        now: 0,
      };
      const opensWell = (items) => {
        const [first] = fitCatalogItems(items, { bench }).items;
        const isLoadedOn = (dial) =>
          planExercise(first, {
            exercise: getMetadata(first),
            sessions: [],
            lifter: { ...beginner, dial },
          }).sets.every(({ weightKg }) => weightKg > 0);
        return (
          first.sets.length >= 3 &&
          !getMetadata(first).perSide &&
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
        items.some((item) => getMetadata(item).muscleGroup !== muscleGroup),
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
        plans.some((items) =>
          items.every((item) => !needsGymEquipment(getMetadata(item))),
        ),
      ).toBe(true);
    });

    it.each(EQUIPMENT)("run from short to long %s", (_, bench) => {
      const minutes = plans.map((items) =>
        getMinutes(fitCatalogItems(items, { bench }).items),
      );
      expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
      expect(minutes[0]).toBeLessThanOrEqual(20);
      expect(minutes.at(-1)).toBeGreaterThanOrEqual(25);
    });
  });
});

describe("the challenge", () => {
  it("fits its schema, with its days in order", () => {
    const days = z.array(daySchema).parse(CHALLENGE.days);
    expect(days.map(({ day }) => day)).toEqual(
      Array.from({ length: 18 }, (_, index) => index + 1),
    );
  });

  it("ends with the lifts and targets that it began with", () => {
    expect(CHALLENGE.days.at(-1).items).toEqual(CHALLENGE.days[0].items);
  });

  describe.each(EQUIPMENT)("%s", (_, bench) => {
    const getItems = ({ items }) =>
      fitCatalogItems(items, { bench }, CHALLENGE.days).items;
    const getBlocks = (length) =>
      [
        ...groupBy(CHALLENGE.days, ({ day }) =>
          Math.ceil(day / length),
        ).values(),
      ].map((days) => days.flatMap(getItems));
    const days = CHALLENGE.days.map(getItems);
    const weeks = getBlocks(CHALLENGE.daysPerWeek);
    const phases = getBlocks(2 * CHALLENGE.daysPerWeek);

    it("takes 25 to 45 minutes a day", () => {
      const minutes = days.map(getMinutes);
      expect(Math.min(...minutes)).toBeGreaterThanOrEqual(25);
      expect(Math.max(...minutes)).toBeLessThanOrEqual(45);
    });

    it("burns 3.5 to 7 kcal a minute at 70 kg, which is 3 to 6 METs", () => {
      const rates = days.map(
        (items) =>
          sumBy(
            items,
            (item) =>
              sumBy(item.sets, ({ range }) => range.min) *
              findBundledMetadata(item.exerciseId).caloriesPerRepFactor,
          ) / getMinutes(items),
      );
      expect(Math.min(...rates)).toBeGreaterThanOrEqual(3.5);
      expect(Math.max(...rates)).toBeLessThanOrEqual(7);
    });

    it.each(["push", "pull", "squat", "hinge", "core"])(
      "has a %s exercise every week",
      (pattern) => {
        for (const week of weeks) {
          expect(week.map((item) => getMetadata(item).pattern)).toContain(
            pattern,
          );
        }
      },
    );

    it("brings day 1's five main lifts back every week", () => {
      const mainLifts = getIds(
        days[0].filter((item) => getMetadata(item).pattern !== "core"),
      );
      expect(mainLifts).toHaveLength(5);
      for (const week of weeks) {
        expect(getIds(week)).toEqual(expect.arrayContaining(mainLifts));
      }
    });

    it("keeps each exercise's rep target through a phase", () => {
      const changing = phases.flatMap((phase) =>
        [...groupBy(phase, (item) => item.exerciseId).values()].filter(
          (items) =>
            new Set(items.map((item) => item.sets[0].range.min)).size > 1,
        ),
      );
      expect(changing).toEqual([]);
    });

    it("asks for no advanced exercise", () => {
      const advanced = days
        .flat()
        .filter((item) => getMetadata(item).level === "advanced");
      expect(advanced).toEqual([]);
    });
  });
});
