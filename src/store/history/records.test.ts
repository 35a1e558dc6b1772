import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
  type JournalFixture,
} from "../../../dev/testing/journalFixture";
import {
  readExerciseRecords,
  readHeadlineRecords,
} from "../../db/history/reports";
import { DAY } from "../../training/dates";
import type { RecordKind } from "../../training/types";
import { toKg } from "../../training/equipment/weights";
import { discardWorkout } from "../workout/lifecycleThunks";
import { deleteJournalSet } from "./journalThunks";

let journal: JournalFixture;

beforeEach(async () => {
  journal = await createJournalFixture();
});

async function readRecordsOfKind(kind: RecordKind) {
  const records = await readExerciseRecords(journal.sql, DEFAULT_EXERCISE_ID);
  return records.filter((record) => record.kind === kind);
}

async function readNewRecords(workoutId: string) {
  const { newRecords } = await journal.readReport(workoutId);
  return newRecords.map(({ kind, value, previousValue }) => ({
    kind,
    value,
    previousValue,
  }));
}

describe("stored records", () => {
  const sets = [createSet(5, 25), createSet(12, 20), createSet(8, 20)];

  test("max_weight is the heaviest set", async () => {
    await journal.logSavedWorkout(sets);
    expect(await readRecordsOfKind("max_weight")).toMatchObject([
      { value: 25 },
    ]);
  });

  test("max_reps_at_weight is kept per weight", async () => {
    await journal.logSavedWorkout(sets);
    expect(await readRecordsOfKind("max_reps_at_weight")).toMatchObject([
      { weightKg: 25, value: 5 },
      { weightKg: 20, value: 12 },
    ]);
  });

  test("max_volume is the best single set", async () => {
    await journal.logSavedWorkout(sets);
    expect(await readRecordsOfKind("max_volume")).toMatchObject([
      { value: 240 },
    ]);
  });

  test("more reps at the heaviest weight leave max_weight with the earlier set", async () => {
    const workoutId = await journal.logSavedWorkout([createSet(5, 25)]);
    await journal.logSavedWorkout([createSet(8, 25)]);
    expect(await readRecordsOfKind("max_weight")).toMatchObject([
      { workoutId },
    ]);
  });

  test.each([
    [10, 10, 8, 12.5],
    [8, 12.5, 10, 10],
  ])(
    "%d × %d lb does not beat %d × %d lb",
    async (laterReps, laterLb, earlierReps, earlierLb) => {
      journal = await createJournalFixture({ units: "lb" });
      const workoutId = await journal.logSavedWorkout([
        createSet(earlierReps, toKg(earlierLb, "lb")),
      ]);
      await journal.logSavedWorkout([
        createSet(laterReps, toKg(laterLb, "lb")),
      ]);
      expect(await readRecordsOfKind("max_volume")).toMatchObject([
        { workoutId },
      ]);
    },
  );

  test("at bodyweight only reps set a record", async () => {
    await journal.logSavedWorkout([createSet(15, 0, "squat")]);
    expect(await readExerciseRecords(journal.sql, "squat")).toMatchObject([
      { kind: "max_reps_at_weight", value: 15 },
    ]);
  });

  test("a set of 0 reps sets no record", async () => {
    await journal.logSavedWorkout([createSet(10, 20), createSet(0, 25)]);
    expect(await readRecordsOfKind("max_weight")).toMatchObject([
      { value: 20 },
    ]);
  });

  test("after 20, 40 and 22.5 kg, deleting the 40 leaves 22.5 with its own date", async () => {
    const firstId = await journal.logSavedWorkout([
      createSet(10, 20),
      createSet(10, 40),
    ]);
    const secondId = await journal.logSavedWorkout([createSet(10, 22.5)]);
    const first = await journal.readReport(firstId);
    const second = await journal.readReport(secondId);

    await journal.dispatch(deleteJournalSet(firstId, first.sets[1].id));

    expect(await readRecordsOfKind("max_weight")).toMatchObject([
      {
        value: 22.5,
        localDay: second.workout.localDay,
        achievedAt: second.sets[0].completedAt,
      },
    ]);
  });

  test("a set that ties an earlier workout leaves the record with that workout", async () => {
    const workoutId = await journal.logSavedWorkout([createSet(10, 20)]);
    await journal.logActiveWorkout([createSet(10, 20)]);
    expect(await readRecordsOfKind("max_weight")).toMatchObject([
      { workoutId },
    ]);
  });

  test("after the clock is set back, a tie goes to the workout with the earlier start", async () => {
    await journal.logSavedWorkout([createSet(10, 20)]);
    journal.clock.advance(-3 * DAY);
    const workoutId = await journal.logActiveWorkout([createSet(10, 20)]);
    expect(await readRecordsOfKind("max_weight")).toMatchObject([
      { workoutId },
    ]);
  });

  test("discarding a workout restores the previous record", async () => {
    await journal.logSavedWorkout([createSet(10, 20)]);
    await journal.logActiveWorkout([createSet(10, 25)]);
    await journal.dispatch(discardWorkout());
    expect(await readRecordsOfKind("max_weight")).toMatchObject([
      { value: 20 },
    ]);
  });

  test("the Records screen gets one record per exercise, newest first", async () => {
    await journal.logSavedWorkout(sets);
    await journal.logSavedWorkout([createSet(15, 0, "squat")]);
    expect(await readHeadlineRecords(journal.sql)).toMatchObject([
      { exerciseId: "squat", kind: "max_reps_at_weight", value: 15 },
      { exerciseId: DEFAULT_EXERCISE_ID, kind: "max_weight", value: 25 },
    ]);
  });
});

describe("new records", () => {
  test("an exercise's first result is not new", async () => {
    const workoutId = await journal.logActiveWorkout([createSet(10, 20)]);
    expect(await readNewRecords(workoutId)).toEqual([]);
  });

  test("the first result at a weight is not new", async () => {
    await journal.logSavedWorkout([createSet(10, 20)]);
    const workoutId = await journal.logActiveWorkout([createSet(12, 10)]);
    expect(await readNewRecords(workoutId)).toEqual([]);
  });

  test("each is listed once, at its final value, against the best before the workout", async () => {
    await journal.logSavedWorkout([createSet(10, 20)]);
    const workoutId = await journal.logActiveWorkout([
      createSet(10, 22.5),
      createSet(10, 25),
    ]);
    expect(await readNewRecords(workoutId)).toEqual([
      { kind: "max_weight", value: 25, previousValue: 20 },
      { kind: "max_volume", value: 250, previousValue: 200 },
    ]);
  });

  test("with no earlier workout, 22.5 kg after 20 kg is new", async () => {
    const workoutId = await journal.logActiveWorkout([
      createSet(10, 20),
      createSet(5, 22.5),
    ]);
    expect(await readNewRecords(workoutId)).toEqual([
      { kind: "max_weight", value: 22.5, previousValue: 20 },
    ]);
  });

  test("a saved workout keeps its new records after a later one beats them", async () => {
    await journal.logSavedWorkout([createSet(8, 20)]);
    const workoutId = await journal.logSavedWorkout([createSet(10, 20)]);
    await journal.logSavedWorkout([createSet(12, 20), createSet(10, 25)]);
    expect(await readNewRecords(workoutId)).toEqual([
      { kind: "max_volume", value: 200, previousValue: 160 },
      { kind: "max_reps_at_weight", value: 10, previousValue: 8 },
    ]);
  });
});

describe("records offered for sharing", () => {
  test("are the new records", async () => {
    await journal.logSavedWorkout([createSet(10, 20)]);
    const workoutId = await journal.logActiveWorkout([
      createSet(5, 22.5),
      createSet(10, 15, "shrug"),
    ]);
    const { toShare } = await journal.readReport(workoutId);
    expect(toShare).toMatchObject([{ kind: "max_weight", value: 22.5 }]);
  });

  test("with no new record, are the standing records of the workout's exercises", async () => {
    await journal.logSavedWorkout([
      createSet(10, 20),
      createSet(10, 25, "shrug"),
    ]);
    const workoutId = await journal.logActiveWorkout([createSet(10, 15)]);
    const { toShare } = await journal.readReport(workoutId);
    expect(toShare).toMatchObject([
      { exerciseId: DEFAULT_EXERCISE_ID, value: 20 },
    ]);
  });
});
