import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
  type JournalFixture,
} from "../../../dev/testing/journalFixture";
import { setTimeZone } from "../../../dev/testing/timeZone";
import {
  PAGE_SIZE,
  readJournalPage,
  readJournalDateRange,
} from "../../db/history/journal";
import type { WorkoutReport } from "../../db/history/reports";
import { toKg } from "../../training/equipment/weights";
import { saveBodyWeight } from "../profile/bodyWeight";
import { updateProfile } from "../profile/thunks";
import {
  addJournalSet,
  deleteJournalSet,
  deleteWorkout,
  editJournalSet,
  logPastWorkout,
  correctWorkout,
  restoreJournalSet,
  type PastWorkout,
} from "./journalThunks";

let journal: JournalFixture;

beforeEach(async () => {
  setTimeZone("UTC");
  journal = await createJournalFixture({ bodyWeightKg: 70 });
});

afterEach(() => jest.restoreAllMocks());

describe("a saved workout", () => {
  let workoutId: string;
  let original: WorkoutReport;

  beforeEach(async () => {
    workoutId = await journal.logSavedWorkout([
      createSet(12, 20),
      createSet(10, 20),
      createSet(8, 20),
    ]);
    original = await journal.readReport(workoutId);
  });

  async function readRepsBySetNumber() {
    const { sets } = await journal.readReport(workoutId);
    return Object.fromEntries(sets.map(({ setNo, reps }) => [setNo, reps]));
  }

  test("an edit updates the totals", async () => {
    await journal.dispatch(
      editJournalSet(workoutId, original.sets[0].id, createSet(2, 25)),
    );
    const { workout } = await journal.readReport(workoutId);
    expect(workout).toMatchObject({ setCount: 3, repCount: 20, volumeKg: 410 });
  });

  test("an edit to the same values writes nothing", async () => {
    await journal.dispatch(
      editJournalSet(workoutId, original.sets[0].id, createSet(12, 20)),
    );
    expect(await journal.readReport(workoutId)).toEqual(original);
  });

  test("an edit is rolled back if its records cannot be written", async () => {
    await journal.sql
      .exec(`CREATE TRIGGER reject_records BEFORE INSERT ON records
      BEGIN SELECT RAISE(ABORT, 'injected failure'); END`);
    await expect(
      journal.dispatch(
        editJournalSet(workoutId, original.sets[0].id, createSet(2, 25)),
      ),
    ).rejects.toThrow("injected failure");
    expect(await journal.readReport(workoutId)).toEqual(original);
  });

  test("calories keep the body weight of the workout's day", async () => {
    await journal.dispatch(
      saveBodyWeight({ day: "2026-01-06", weightKg: 100 }),
    );
    await journal.dispatch(
      addJournalSet(workoutId, DEFAULT_EXERCISE_ID, createSet(30, 20)),
    );
    const { workout } = await journal.readReport(workoutId);
    expect(workout.caloriesEst).toBeCloseTo(2 * original.workout.caloriesEst);
  });

  test("an added set does not move the end time", async () => {
    await journal.dispatch(addJournalSet(workoutId, "shrug", createSet(6, 20)));
    const { workout } = await journal.readReport(workoutId);
    expect(workout).toMatchObject({
      setCount: 4,
      endedAt: original.workout.endedAt,
    });
  });

  test("deleting a set renumbers the rest", async () => {
    await journal.dispatch(deleteJournalSet(workoutId, original.sets[0].id));
    expect(await readRepsBySetNumber()).toEqual({ 1: 10, 2: 8 });
  });

  test("the last remaining set cannot be deleted", async () => {
    for (const { id } of original.sets) {
      await journal.dispatch(deleteJournalSet(workoutId, id));
    }
    expect(await readRepsBySetNumber()).toEqual({ 1: 8 });
  });

  test("undo restores a deleted set exactly", async () => {
    await journal.dispatch(deleteJournalSet(workoutId, original.sets[1].id));
    await journal.dispatch(restoreJournalSet(original.sets[1]));
    expect((await journal.readReport(workoutId)).sets).toEqual(original.sets);
  });

  test("undo inserts a set before one that was added after its deletion", async () => {
    await journal.dispatch(deleteJournalSet(workoutId, original.sets[2].id));
    await journal.dispatch(
      addJournalSet(workoutId, DEFAULT_EXERCISE_ID, createSet(6, 20)),
    );
    await journal.dispatch(restoreJournalSet(original.sets[2]));
    expect(await readRepsBySetNumber()).toEqual({ 1: 12, 2: 10, 3: 8, 4: 6 });
  });

  test("a date correction changes which workout broke the record", async () => {
    const lighterId = await journal.logSavedWorkout([createSet(20, 15)]);
    await journal.dispatch(correctWorkout(lighterId, { day: "2026-01-01" }));
    const { newRecords } = await journal.readReport(workoutId);
    expect(newRecords).toMatchObject([
      { kind: "max_weight", value: 20, previousValue: 15 },
    ]);
  });

  test("deleting the only workout empties the journal", async () => {
    await journal.dispatch(deleteWorkout(workoutId));
    expect(await readJournalDateRange(journal.sql)).toBeNull();
  });
});

test("editing the reps of a 25 lb set in kg keeps its stored weight", async () => {
  journal = await createJournalFixture({ units: "lb" });
  const weightKg = toKg(25, "lb");
  const workoutId = await journal.logSavedWorkout([createSet(10, weightKg)]);
  await journal.dispatch(updateProfile({ units: "kg" }));
  const { sets } = await journal.readReport(workoutId);
  await journal.dispatch(
    editJournalSet(workoutId, sets[0].id, createSet(8, 11.34)),
  );
  expect((await journal.readReport(workoutId)).sets).toMatchObject([
    { reps: 8, weightKg },
  ]);
});

describe("a past workout", () => {
  function logPastWithDefaults(overrides: Partial<PastWorkout> = {}) {
    const sets = [{ id: "set", ...createSet(10, 20) }];
    return journal.dispatch(
      logPastWorkout({
        id: "past",
        day: "2026-01-02",
        hour: 18,
        minutes: 45,
        sets,
        ...overrides,
      }),
    );
  }

  test("is stored as completed at the given time", async () => {
    await logPastWithDefaults();
    expect((await journal.readReport("past")).workout).toMatchObject({
      state: "completed",
      muscleGroup: "chest",
      startedAt: Date.parse("2026-01-02T18:00Z"),
      endedAt: Date.parse("2026-01-02T18:45Z"),
      volumeKg: 200,
    });
  });

  test("leaves a workout in progress open", async () => {
    const activeWorkoutId = await journal.logActiveWorkout([createSet(10, 10)]);
    await logPastWithDefaults();
    expect((await journal.readReport(activeWorkoutId)).workout).toMatchObject({
      state: "in_progress",
      setCount: 1,
    });
  });

  test("pagination returns workouts with equal start times once each", async () => {
    const workoutIds = Array.from(
      { length: PAGE_SIZE + 5 },
      (_, index) => `past-${index}`,
    );
    for (const id of workoutIds) await logPastWithDefaults({ id });
    const firstPage = await readJournalPage(journal.sql, {}, null);
    const secondPage = await readJournalPage(
      journal.sql,
      {},
      firstPage[PAGE_SIZE - 1],
    );
    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
      workoutIds.sort(),
    );
  });
});
