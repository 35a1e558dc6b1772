import { writeSampleHistory } from "../../../dev/sampleHistory";
import { createTestServices } from "../../../dev/testing";
import {
  createJournalFixture,
  createSet,
  createTimedSet,
} from "../../../dev/testing/journalFixture";
import { countDaysBetween } from "../../training/dates";
import {
  MAX_POINTS,
  getWeekBars,
  type DateRange,
} from "../../training/history/trends";
import type { LoggedSet } from "../../training/types";
import { sumBy } from "../../utils/collections";
import { openDatabase } from "../database";
import { readJournalDateRange } from "./journal";
import {
  readExerciseDateRange,
  readExerciseTrend,
  readVolumeTrend,
} from "./trends";

const SET_COUNT = 5000;
const services = createTestServices();
const { sql } = services;
let dateRange: DateRange;
let sets: LoggedSet[];

beforeAll(async () => {
  await openDatabase(sql);
  await writeSampleHistory(sql, services, { setCount: SET_COUNT });
  dateRange = (await readJournalDateRange(sql)) as DateRange;
  sets = await sql.all("SELECT * FROM sets");
});

test("the sample history has exactly the requested number of sets", () => {
  expect(sets).toHaveLength(SET_COUNT);
});

describe("a volume chart of more weeks than MAX_POINTS", () => {
  test("merges weeks into at most MAX_POINTS bars", async () => {
    const { bars, weeks } = await readVolumeTrend(
      sql,
      getWeekBars(dateRange, 1),
    );
    expect(weeks).toBeGreaterThan(MAX_POINTS);
    expect(bars.length).toBeLessThanOrEqual(MAX_POINTS);
  });

  test("has weekly averages that add up to the volume of all sets", async () => {
    const { bars, to, weeksPerBar } = await readVolumeTrend(
      sql,
      getWeekBars(dateRange, 1),
    );
    const totalKg = sumBy(
      bars,
      ({ day, value }) =>
        value * Math.min(weeksPerBar, (countDaysBetween(day, to) + 1) / 7),
    );
    expect(totalKg).toBeCloseTo(sumBy(sets, (set) => set.reps * set.weightKg));
  });
});

test("an exercise chart keeps its maximum when reduced to MAX_POINTS", async () => {
  const exerciseId = "bench-press";
  const exerciseSets = sets.filter((set) => set.exerciseId === exerciseId);
  expect(
    new Set(exerciseSets.map((set) => set.workoutId)).size,
  ).toBeGreaterThan(MAX_POINTS);

  const { points } = await readExerciseTrend(sql, {
    ...dateRange,
    exerciseId,
    metric: "weight",
  });

  expect(points.length).toBeLessThanOrEqual(MAX_POINTS);
  expect(Math.max(...points.map(({ value }) => value))).toBe(
    Math.max(...exerciseSets.map((set) => set.weightKg)),
  );
});

test("an exercise chart keeps its first and latest day when reduced to MAX_POINTS", async () => {
  const exerciseId = "bench-press";

  const { points } = await readExerciseTrend(sql, {
    from: "2000-01-01",
    to: dateRange.to,
    exerciseId,
    metric: "volume",
  });

  expect({ from: points[0].day, to: points.at(-1).day }).toEqual(
    await readExerciseDateRange(sql, exerciseId),
  );
});

test.each([
  ["repCount", 25, createSet(25, 0, "push-up")],
  ["holdSec", 45, createTimedSet(45, 0, "plank")],
])("a journal without volume charts its %s", async (metric, total, set) => {
  const journal = await createJournalFixture();
  await journal.enterWorkout("2026-01-02", [set]);
  const weekBars = getWeekBars({ from: "2026-01-02", to: "2026-01-02" }, 1);
  expect(await readVolumeTrend(journal.sql, weekBars)).toMatchObject({
    metric,
    bars: [{ value: total }],
  });
});
