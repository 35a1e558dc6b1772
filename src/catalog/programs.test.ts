import { z } from "zod";
import { fitCatalogItems } from "../../dev/testing/fittingFixture";
import { DEFAULT_REST_SEC } from "../training/limits";
import { estimateMinutes } from "../training/templates/duration";
import { fromCatalogItems } from "../training/templates/templates";
import { groupBy, sumBy } from "../utils/collections";
import { findBundledMetadata } from "./exercises";
import { findCatalogProgram, PHASES, PROGRAMS } from "./programs";
import { LANGUAGES, LEVELS } from "./types";

const localized = z.record(z.enum(LANGUAGES), z.string().min(1));
const programSchema = z.object({
  id: z.string().regex(/^[a-z-]+$/),
  level: z.enum(LEVELS),
  name: localized,
  headline: localized,
  about: localized,
  needs: localized,
  nextIds: z.array(z.enum(PROGRAMS.map(({ id }) => id))).min(2),
  weeks: z.array(z.object({ phase: z.enum(PHASES), note: localized })),
  days: z.array(z.object({ title: localized, note: localized })),
});

const getMetadata = (item) => findBundledMetadata(item.exerciseId);
const getMinutes = ({ items }) =>
  estimateMinutes(
    fromCatalogItems(items),
    findBundledMetadata,
    DEFAULT_REST_SEC,
  );

describe.each(PROGRAMS)("program $id", (program) => {
  const { days, weeks } = program;
  const itemsByWeek = [...groupBy(days, ({ week }) => week).values()].map(
    (weekDays) => weekDays.flatMap(({ items }) => fromCatalogItems(items)),
  );

  it("fits the schema", () => {
    expect(programSchema.safeParse(program).error).toBeUndefined();
  });

  it("has the exercises that each day's note requires", () => {
    for (const { items, noteRequires } of days)
      expect(items.map((item) => item.exerciseId)).toEqual(
        expect.arrayContaining(noteRequires?.exerciseIds ?? []),
      );
  });

  it("has the same number of days in every week", () => {
    expect(
      new Set(weeks.map(({ workoutKeys }) => workoutKeys.length)).size,
    ).toBe(1);
  });

  it("has ascending ranges in each exercise's metric", () => {
    const invalidItems = itemsByWeek.flat().filter((item) => {
      const { metric, min, max } = item.sets[0].range;
      return metric !== getMetadata(item).metric || min > max;
    });
    expect(invalidItems).toEqual([]);
  });

  it("trains every movement pattern every week", () => {
    for (const items of itemsByWeek) {
      expect(items.map((item) => getMetadata(item).pattern)).toEqual(
        expect.arrayContaining(["push", "pull", "squat", "hinge", "core"]),
      );
    }
  });

  it("gives an exercise one range within a week", () => {
    const conflicts = itemsByWeek.flatMap((weekItems) =>
      [...groupBy(weekItems, (item) => item.exerciseId)].filter(
        ([, items]) =>
          groupBy(items, (item) => JSON.stringify(item.sets[0].range)).size > 1,
      ),
    );
    expect(conflicts).toEqual([]);
  });

  it("has at most six weeks in a row without an easier one", () => {
    const pattern = weeks
      .map(({ phase }) => (phase === "recovery" ? "-" : "x"))
      .join("");
    expect(pattern).not.toMatch(/x{7}/);
  });

  it("needs no more than the default equipment", () => {
    expect(
      days.flatMap(({ items }) => fitCatalogItems(items, {}).changes),
    ).toEqual([]);
  });

  it("takes at most 50 minutes a day", () => {
    expect(Math.max(...days.map(getMinutes))).toBeLessThanOrEqual(50);
  });

  it.each([
    {},
    { bench: "none", workoutMinutes: 30 },
    { bench: "none", dumbbellCount: 1, workoutMinutes: 20 },
    { sparedAreas: ["knee", "floor"] },
  ])("repeats day 1 in its last week when fitted to %j", (equipment) => {
    const fitDay = ({ items }) => fitCatalogItems(items, equipment, days).items;
    expect(days.slice(-program.daysPerWeek).map(fitDay)).toContainEqual(
      fitDay(days[0]),
    );
  });
});

it.each(["gentle-start", "supersets"])(
  "%s takes at most 20 minutes a day",
  (id) => {
    const longDays = findCatalogProgram(id)
      .days.map((day) => [day.title.en, getMinutes(day)])
      .filter(([, minutes]) => minutes > 20);
    expect(Object.fromEntries(longDays)).toEqual({});
  },
);

it("the gentle start needs one dumbbell, no bench and no floor", () => {
  const equipment = { dumbbellCount: 1, bench: "none", sparedAreas: ["floor"] };
  const changes = findCatalogProgram("gentle-start").days.flatMap(
    ({ items }) => fitCatalogItems(items, equipment).changes,
  );
  expect(changes).toEqual([]);
});

it("each superset pairs a dumbbell lift with a bodyweight move", () => {
  const pairs = findCatalogProgram("supersets")
    .days.flatMap(({ items }) => [
      ...groupBy(items, (item) => item.supersetId).values(),
    ])
    .map((items) => items.map((item) => getMetadata(item).loadType).join());
  expect(new Set(pairs)).toEqual(new Set(["dumbbell,bodyweight"]));
});

describe("an easier week", () => {
  const daysByWeek = groupBy(
    findCatalogProgram("upper-lower").days,
    ({ week }) => week,
  );
  const countSets = (week) =>
    sumBy(
      daysByWeek.get(week).flatMap(({ items }) => items),
      (item) => item.targetSets,
    );

  it("makes each of its days easy", () => {
    expect(daysByWeek.get(4).map(({ isEasy }) => isEasy)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it("has at most three quarters of the sets of the week before", () => {
    expect(countSets(4) / countSets(3)).toBeLessThanOrEqual(0.75);
  });
});
