import { writeSampleHistory } from "../../../dev/sampleHistory";
import { createTestServices } from "../../../dev/testing";
import {
  createJournalFixture,
  createSet,
} from "../../../dev/testing/journalFixture";
import { MAX_POINTS } from "../../training/history/trends";
import { EFFORT_RPE } from "../../training/progression/effort";
import { openDatabase } from "../database";
import { rebuildDerivedData } from "./derivedData";
import { readJournalDateRange } from "./journal";
import { readStrengthTrend, readTrendSets } from "./strength";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

test("the workout that finds a first weight is not in the trend", async () => {
  const journal = await createJournalFixture();
  await journal.logSavedWorkout([createSet(10, 5)]);
  await journal.logSavedWorkout([createSet(11, 5)]);
  expect(await readTrendSets(journal.sql, JANUARY)).toMatchObject([
    { reps: 11 },
  ]);
});

test("a first workout above the suggested weight is in the trend", async () => {
  const journal = await createJournalFixture();
  await journal.logSavedWorkout([createSet(10, 20)]);
  expect(await readTrendSets(journal.sql, JANUARY)).toHaveLength(1);
});

test.each([
  ["right", 5, 1],
  ["easy", 20, 0],
])(
  "a first workout rated %s at %d kg gives %d trend sets",
  async (effort, weightKg, expectedCount) => {
    const journal = await createJournalFixture();
    await journal.logSavedWorkout([createSet(10, weightKg)]);
    await journal.sql.run("UPDATE sets SET rpe = ?", [EFFORT_RPE[effort]]);
    await rebuildDerivedData(journal.sql);
    expect(await readTrendSets(journal.sql, JANUARY)).toHaveLength(
      expectedCount,
    );
  },
);

test("an easy day is not in the trend", async () => {
  const journal = await createJournalFixture();
  await journal.logSavedWorkout([createSet(10, 10)]);
  await journal.logSavedWorkout([createSet(11, 10)]);
  await journal.sql.run("UPDATE plan_items SET reasonCode = 'easy_day'");
  await rebuildDerivedData(journal.sql);
  expect(await readTrendSets(journal.sql, JANUARY)).toEqual([]);
});

test("a workout is represented by its strongest working set", async () => {
  const journal = await createJournalFixture();
  await journal.enterWorkout("2026-01-02", [
    { ...createSet(20, 25), kind: "warmup" },
    createSet(1, 22.5),
    createSet(12, 20),
    createSet(0, 40),
  ]);
  expect(await readTrendSets(journal.sql, JANUARY)).toMatchObject([
    { reps: 12, weightKg: 20 },
  ]);
});

describe("over a long history", () => {
  const services = createTestServices();
  const { sql } = services;
  let trend;
  let benchPress;

  beforeAll(async () => {
    await openDatabase(sql);
    await writeSampleHistory(sql, services, { setCount: 5000 });
    trend = await readStrengthTrend(sql, await readJournalDateRange(sql));
    benchPress = trend.lifts.find((lift) => lift.exerciseId === "bench-press");
  });

  test("a lift's change runs from its first workout to the best of its last three", async () => {
    const rows = await sql.all(
      `SELECT max((weightKg + 1.5) * (30 + reps)) AS score FROM sets
       WHERE exerciseId = 'bench-press' AND kind = 'working' GROUP BY workoutStartedAt ORDER BY workoutStartedAt`,
    );
    const scores = rows.map(({ score }) => score);
    expect(benchPress.change).toBeCloseTo(
      Math.max(...scores.slice(-3)) / scores[0] - 1,
    );
  });

  test("a lift is read at no more than 27 days", () => {
    expect(benchPress.points.length).toBeLessThanOrEqual(27);
  });

  test("the overall trend has at most MAX_POINTS", () => {
    expect(trend.points.length).toBeLessThanOrEqual(MAX_POINTS);
  });
});
