import {
  createJournalFixture,
  createSet,
  createTimedSet,
  DEFAULT_EXERCISE_ID,
} from "../../../dev/testing/journalFixture";
import {
  readConsistency,
  readJournalPage,
  readLatestWorkout,
} from "../../db/history/journal";
import {
  readExerciseRecords,
  readNewRecordCount,
} from "../../db/history/reports";
import {
  readExerciseActivity,
  readExerciseTrend,
} from "../../db/history/trends";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

let journal;
beforeEach(async () => {
  journal = await createJournalFixture();
});

async function readRecords(exerciseId) {
  const records = await readExerciseRecords(journal.sql, exerciseId);
  return records.map(({ kind, value }) => `${kind} ${value}`);
}

async function enterAndReport(day, sets) {
  return journal.readReport(await journal.enterWorkout(day, sets));
}

describe.each(["warmup", "drop"])("a %s set", (kind) => {
  const sets = [createSet(10, 10), { ...createSet(10, 20), kind }];

  test("counts in volume", async () => {
    const { workout } = await enterAndReport("2026-01-02", sets);
    expect(workout.volumeKg).toBe(300);
  });

  test("sets no record", async () => {
    await journal.enterWorkout("2026-01-02", sets);
    expect(await readRecords(DEFAULT_EXERCISE_ID)).toContain("max_weight 10");
  });
});

describe("a timed set", () => {
  beforeEach(() => journal.addExercise("hold", { metric: "duration" }));

  test("adds calories but no volume", async () => {
    const { workout } = await enterAndReport("2026-01-02", [
      createTimedSet(40, 10, "hold"),
    ]);
    // 40 s count as 10 reps of 0.9 kcal.
    expect(workout).toMatchObject({
      volumeKg: 0,
      repCount: 0,
      holdSec: 40,
      caloriesEst: 9,
    });
  });

  test("has the longest hold at each weight as its record", async () => {
    await journal.enterWorkout("2026-01-02", [
      createTimedSet(40, 0, "hold"),
      createTimedSet(60, 0, "hold"),
      createTimedSet(30, 10, "hold"),
    ]);
    expect(await readRecords("hold")).toEqual([
      "max_duration_at_weight 30",
      "max_duration_at_weight 60",
    ]);
  });
});

describe("assistance", () => {
  let report;
  beforeEach(async () => {
    await journal.addExercise("band-dip", { loadType: "assisted" });
    await journal.enterWorkout("2026-01-02", [createSet(8, 40, "band-dip")]);
    report = await enterAndReport("2026-01-02", [createSet(8, 30, "band-dip")]);
  });

  test("of 30 kg after 40 kg is the record", () => {
    expect(report.newRecords).toMatchObject([
      { kind: "min_assistance", value: 30, previousValue: 40 },
    ]);
  });

  test("is not volume", () => {
    expect(report.workout.volumeKg).toBe(0);
  });

  test("is charted at each day's least", async () => {
    const { points } = await readExerciseTrend(journal.sql, {
      ...JANUARY,
      exerciseId: "band-dip",
      metric: "assistance",
    });
    expect(points).toEqual([{ day: "2026-01-02", value: 30 }]);
  });

  test("becomes weight in the records when the exercise's load type changes", async () => {
    await journal.addExercise("band-dip", { loadType: "external" });
    expect(await readRecords("band-dip")).toContain("max_weight 40");
  });
});

describe("a workout of one failed attempt", () => {
  beforeEach(() => journal.logSavedWorkout([createSet(0, 20)]));

  test("counts for neither the week nor the streak", async () => {
    expect(await readConsistency(journal.sql, "2026-01-05")).toMatchObject({
      workoutsThisWeek: 0,
      streakWeeks: 0,
    });
  });

  test("does not count for muscle balance", async () => {
    expect(await readExerciseActivity(journal.sql, JANUARY)).toEqual([]);
  });
});

describe("the order of workouts", () => {
  let ids;
  beforeEach(async () => {
    await journal.enterWorkout("2026-01-01", [createSet(10, 20)]);
    ids = [
      await journal.enterWorkout("2026-01-02", [createSet(10, 30)]),
      await journal.enterWorkout("2026-01-02", [createSet(10, 25)]),
    ];
  });

  function readRecordCounts() {
    return Promise.all(ids.map((id) => readNewRecordCount(journal.sql, id)));
  }

  test("stars only the first of two workouts entered for one hour", async () => {
    expect(await readRecordCounts()).toEqual([1, 0]);
  });

  test("is the same in lists and records when two start at one instant", async () => {
    await journal.sql.run(
      "UPDATE workouts SET startedAt = (SELECT startedAt FROM workouts WHERE id = ?) WHERE id = ?",
      ids,
    );
    const [latest] = await readJournalPage(journal.sql, {}, null);
    expect(latest.id).toBe(ids[1]);
    expect(await readRecordCounts()).toEqual([1, 0]);
  });

  test("keeps a workout dated 2062 from being the latest", async () => {
    await journal.enterWorkout("2062-01-02", [createSet(10, 20)]);
    const latest = await readLatestWorkout(journal.sql, journal.services.now());
    expect(latest.id).toBe(ids[1]);
  });
});
