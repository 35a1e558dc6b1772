import { writeSampleHistory } from "../../../dev/sampleHistory";
import { createTestServices } from "../../../dev/testing";
import { addDays, toLocalDay, startOfWeek } from "../../training/dates";
import { openDatabase } from "../database";
import { readLongestStreak, readRecap } from "./recaps";
import { readNewRecordCount } from "./reports";

const services = createTestServices();
const { sql } = services;
const dateRange = { from: "2025-10-01", to: "2025-10-31" };
const comparisonRange = { from: "2025-09-01", to: "2025-09-30" };
const SETS_IN_RANGE =
  "sets JOIN workouts AS w ON w.id = workoutId WHERE localDay BETWEEN ?1 AND ?2";
let recap;

function queryRange(statement, { from, to } = dateRange) {
  return sql.all(statement, [from, to]);
}

beforeAll(async () => {
  await openDatabase(sql);
  await writeSampleHistory(sql, services, { setCount: 3000 });
  recap = await readRecap(sql, { dateRange, comparisonRange });
});

test.each([
  ["totals", dateRange],
  ["comparisonTotals", comparisonRange],
])("%s are the sums of the sets", async (field, range) => {
  const [{ volumeKg, ...counts }] = await queryRange(
    `SELECT count(DISTINCT workoutId) AS workoutCount, count(*) AS setCount, sum(reps) AS repCount,
       sum(seconds) AS holdSec, sum(reps * weightKg) AS volumeKg,
       (SELECT sum(endedAt - startedAt) / 1000 FROM workouts WHERE localDay BETWEEN ?1 AND ?2) AS durationSec
     FROM ${SETS_IN_RANGE}`,
    range,
  );
  expect(recap[field]).toEqual({
    ...counts,
    volumeKg: expect.closeTo(volumeKg),
  });
});

test("the records add up to those that the Journal shows for each workout", async () => {
  let expectedCount = 0;
  for (const { id } of await queryRange(
    `SELECT DISTINCT w.id FROM ${SETS_IN_RANGE}`,
  ))
    expectedCount += await readNewRecordCount(sql, id);
  expect(expectedCount).toBeGreaterThan(0);
  expect(recap.records).toHaveLength(expectedCount);
});

test("the set counts are the working sets of each exercise", async () => {
  const expected = await queryRange(
    `SELECT exerciseId, count(*) AS setCount FROM ${SETS_IN_RANGE} AND kind = 'working' GROUP BY exerciseId`,
  );
  const setCounts = recap.setCounts
    .filter(({ setCount }) => setCount > 0)
    .map(({ exerciseId, setCount }) => ({ exerciseId, setCount }));
  expect(new Set(setCounts)).toEqual(new Set(expected));
});

test("a period without workouts has an empty recap", async () => {
  const emptyRange = { from: "2030-01-01", to: "2030-01-31" };
  expect(
    await readRecap(sql, { dateRange: emptyRange, comparisonRange }),
  ).toMatchObject({
    totals: { workoutCount: 0 },
    records: [],
    biggestGain: null,
  });
});

test.each([0, 1, 6])(
  "the longest streak is the longest run of weeks from weekday %d",
  async (weekStart) => {
    const rows = await sql.all("SELECT localDay FROM workouts");
    const weeks = new Set(
      rows.map((row) => startOfWeek(row.localDay, weekStart)),
    );
    const countRun = (week) =>
      weeks.has(week) ? 1 + countRun(addDays(week, 7)) : 0;
    const expected = Math.max(...[...weeks].map(countRun));
    const thisWeek = startOfWeek(toLocalDay(services.now()), weekStart);

    expect(expected).toBeLessThan(weeks.size);
    expect(await readLongestStreak(sql, thisWeek)).toBe(expected);
  },
);

test("the longest streak ignores later weeks", async () => {
  expect(await readLongestStreak(sql, "2000-01-03")).toBe(0);
});
