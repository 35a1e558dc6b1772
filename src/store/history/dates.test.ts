import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
  type JournalFixture,
} from "../../../dev/testing/journalFixture";
import { setTimeZone } from "../../../dev/testing/timeZone";
import {
  readConsistency,
  readJournalPage,
  readWorkoutsPerDay,
} from "../../db/history/journal";
import { readHeadlineRecords } from "../../db/history/reports";
import {
  readExerciseActivity,
  readExerciseTrend,
  readVolumeTrend,
} from "../../db/history/trends";
import { createFormat } from "../../i18n/format";
import { startOfWeek } from "../../training/dates";
import { getWeekBars } from "../../training/history/trends";
import { getDurationSec } from "../../training/workout/lifecycle";
import {
  correctWorkout,
  editJournalSet,
  logPastWorkout,
} from "./journalThunks";

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

let journal: JournalFixture;

beforeEach(async () => {
  setTimeZone("Europe/Copenhagen");
  journal = await createJournalFixture();
});

afterEach(() => jest.restoreAllMocks());

/** Saves a workout with a volume of 200 kg. */
function logWorkoutAt(timestamp: string) {
  journal.clock.set(Date.parse(timestamp));
  return journal.logSavedWorkout([createSet(10, 20)]);
}

async function expectDayInEveryRead(expectedDay: string) {
  const { sql } = journal;
  const dateRange = { from: expectedDay, to: expectedDay };
  const trend = await readExerciseTrend(sql, {
    ...dateRange,
    exerciseId: DEFAULT_EXERCISE_ID,
    metric: "weight",
  });
  expect(trend.points).toEqual([{ day: expectedDay, value: 20 }]);
  expect(await readWorkoutsPerDay(sql, dateRange)).toEqual({
    [expectedDay]: 1,
  });
  expect(await readJournalPage(sql, dateRange, null)).toMatchObject([
    { localDay: expectedDay },
  ]);
  expect(await readHeadlineRecords(sql)).toMatchObject([
    { localDay: expectedDay },
  ]);
  expect(await readExerciseActivity(sql, dateRange)).toMatchObject([
    { lastDay: expectedDay, setCount: 1 },
  ]);
}

async function readWeeklyVolumes(from: string, to: string, weekStart: number) {
  const trend = await readVolumeTrend(
    journal.sql,
    getWeekBars({ from, to }, weekStart),
  );
  return Object.fromEntries(trend.bars.map(({ day, value }) => [day, value]));
}

describe("a workout's day", () => {
  test.each([
    ["Europe/Copenhagen", "2026-10-06T00:30+02:00"],
    ["America/Los_Angeles", "2026-10-06T23:30-07:00"],
    ["Asia/Kathmandu", "2026-10-06T00:05+05:45"],
    ["Pacific/Kiritimati", "2026-10-06T00:00+14:00"],
    ["Pacific/Pago_Pago", "2026-10-06T23:58-11:00"],
  ])("in %s, a start at %s is 6 October", async (timeZone, timestamp) => {
    setTimeZone(timeZone);
    await logWorkoutAt(timestamp);
    await expectDayInEveryRead("2026-10-06");
  });

  test("is the day of its start when it runs past midnight", async () => {
    await logWorkoutAt("2026-10-06T23:59:30+02:00");
    await expectDayInEveryRead("2026-10-06");
  });

  test("is unchanged by an edit in another time zone", async () => {
    const workoutId = await logWorkoutAt("2026-10-06T00:30+02:00");
    const { sets } = await journal.readReport(workoutId);
    setTimeZone("America/Los_Angeles");
    await journal.dispatch(
      editJournalSet(workoutId, sets[0].id, createSet(12, 20)),
    );
    await expectDayInEveryRead("2026-10-06");
  });

  test("is formatted with its original local time in another time zone", async () => {
    const { workout } = await journal.readReport(
      await logWorkoutAt("2026-10-06T00:30+02:00"),
    );
    setTimeZone("America/Los_Angeles");
    const format = createFormat("de", "kg");
    expect(format.day(workout.localDay, "long")).toBe("6. Oktober 2026");
    expect(format.time(workout.startedAt, workout.utcOffsetMin)).toMatch(
      /^0?0:30$/,
    );
  });
});

describe("across a daylight saving transition", () => {
  test("duration is elapsed time", async () => {
    journal.clock.set(Date.parse("2026-10-25T02:59+02:00"));
    const workoutId = await journal.logSavedWorkout([
      createSet(10, 20),
      createSet(10, 20),
    ]);
    const { workout } = await journal.readReport(workoutId);
    expect(getDurationSec(workout)).toBe(120);
  });

  test("a 25-hour Sunday stays in its week", async () => {
    await logWorkoutAt("2026-10-25T23:30+01:00");
    expect(await readWeeklyVolumes("2026-10-19", "2026-10-26", MONDAY)).toEqual(
      { "2026-10-19": 200, "2026-10-26": 0 },
    );
  });

  test("the Monday after a 23-hour Sunday starts a new week", async () => {
    await logWorkoutAt("2026-03-30T00:30+02:00");
    expect(await readWeeklyVolumes("2026-03-23", "2026-03-30", MONDAY)).toEqual(
      { "2026-03-23": 0, "2026-03-30": 200 },
    );
  });

  test.each([
    ["Europe/Copenhagen", "2026-10-27T18:00+01:00", "2026-10-23T18:00+02:00"],
    ["America/New_York", "2026-03-10T00:30-04:00", "2026-03-07T00:30-05:00"],
    ["Australia/Lord_Howe", "2026-10-06T23:45+11:00", "2026-10-02T23:45+10:30"],
  ])(
    "in %s, a date correction keeps the local time",
    async (timeZone, originalStart, expectedStart) => {
      setTimeZone(timeZone);
      const workoutId = await logWorkoutAt(originalStart);
      const correctedDay = expectedStart.slice(0, 10);

      await journal.dispatch(correctWorkout(workoutId, { day: correctedDay }));

      const { workout } = await journal.readReport(workoutId);
      expect(workout.startedAt).toBe(Date.parse(expectedStart));
      await expectDayInEveryRead(correctedDay);
    },
  );

  test.each([
    ["skipped", "America/Santiago", "2026-09-06", 0],
    ["repeated", "Europe/Copenhagen", "2026-10-25", 2],
  ])(
    "a past workout at a %s hour in %s stays on its day",
    async (_description, timeZone, day, hour) => {
      setTimeZone(timeZone);
      journal.clock.set(Date.parse("2026-11-01T12:00Z"));
      const sets = [{ id: "set", ...createSet(10, 20) }];
      await journal.dispatch(
        logPastWorkout({ id: "past", day, hour, minutes: 45, sets }),
      );
      await expectDayInEveryRead(day);
    },
  );
});

describe("weeks", () => {
  describe("with workouts on Saturday 3 and Sunday 4 October", () => {
    beforeEach(async () => {
      await logWorkoutAt("2026-10-03T18:00+02:00");
      await logWorkoutAt("2026-10-04T18:00+02:00");
    });

    test.each([
      [SUNDAY, { "2026-09-27": 200, "2026-10-04": 200 }],
      [MONDAY, { "2026-09-28": 400 }],
      [SATURDAY, { "2026-10-03": 400 }],
    ])("the chart follows week start %d", async (weekStart, expected) => {
      expect(
        await readWeeklyVolumes("2026-10-03", "2026-10-04", weekStart),
      ).toEqual(expected);
    });

    test.each([
      [SUNDAY, { streakWeeks: 2, workoutsThisWeek: 1 }],
      [MONDAY, { streakWeeks: 1, workoutsThisWeek: 2 }],
    ])("the streak follows week start %d", async (weekStart, expected) => {
      expect(
        await readConsistency(
          journal.sql,
          startOfWeek("2026-10-04", weekStart),
        ),
      ).toEqual(expected);
    });
  });

  describe("with workouts in the weeks of 7, 21 and 28 September", () => {
    beforeEach(async () => {
      for (const day of ["2026-09-08", "2026-09-22", "2026-09-29"]) {
        await logWorkoutAt(`${day}T18:00+02:00`);
      }
    });

    test("a week without training is charted as zero", async () => {
      expect(
        await readWeeklyVolumes("2026-09-07", "2026-09-27", MONDAY),
      ).toEqual({ "2026-09-07": 200, "2026-09-14": 0, "2026-09-21": 200 });
    });

    test.each([
      ["counts back to the first empty week", "2026-09-28", 2],
      ["continues while the current week is empty", "2026-10-05", 2],
      ["resets after a whole empty week", "2026-10-12", 0],
    ])("the streak %s", async (_description, currentWeek, expectedWeeks) => {
      const { streakWeeks } = await readConsistency(journal.sql, currentWeek);
      expect(streakWeeks).toBe(expectedWeeks);
    });
  });
});
