import { launchTestApp } from "../../../dev/testing";
import { readProgramReport } from "../../db/programs/results";
import { DAY } from "../../training/dates";
import { getNextProgramIds } from "../../training/programs/recommendation";
import { addJournalSet, deleteWorkout } from "../history/journalThunks";
import { saveWorkout } from "../workout/lifecycleThunks";
import { selectDueDay, selectEnrollments } from "./selectors";
import { startProgram } from "./thunks";

let app;
beforeEach(async () => {
  app = await launchTestApp();
  await app.dispatch(startProgram("twice-weekly"));
});

const createLift = (reps, weightKg) => ({ reps, weightKg, seconds: null });
const createHold = (seconds) => ({ reps: 0, weightKg: 0, seconds });

/** Completes the due day with its first set and `results`, and returns the workout's id. */
async function completeDay(results, exerciseId = "deadlift") {
  app.services.clock.advance(DAY);
  await app.startWorkout(app.select(selectDueDay).source);
  await app.logSet({ reps: 10, weightKg: 10 });
  const { id } = app.getActiveWorkout().workout;
  await app.dispatch(saveWorkout());
  for (const result of results)
    await app.dispatch(addJournalSet(id, exerciseId, result));
  return id;
}

const readReport = () =>
  readProgramReport(app.services.sql, app.select(selectEnrollments)[0].id);

async function readComparison(exerciseId = "deadlift") {
  return (await readReport()).lifts.find(
    (lift) => lift.exerciseId === exerciseId,
  );
}

test("a best is 10 × 35, not the 8 × 35 that first reached the weight", async () => {
  for (const lift of [
    createLift(10, 30),
    createLift(8, 35),
    createLift(10, 35),
  ])
    await completeDay([lift]);
  expect((await readReport()).bestSets).toMatchObject([
    { exerciseId: "deadlift", reps: 10, weightKg: 35 },
  ]);
});

test("a first day's set is no new best after a record at a lighter weight", async () => {
  for (const lift of [
    createLift(10, 35),
    createLift(9, 30),
    createLift(10, 30),
  ])
    await completeDay([lift]);
  expect((await readReport()).bestSets).toEqual([]);
});

test("10 × 35 is compared rather than a weaker 1 × 40", async () => {
  await completeDay([createLift(10, 25)]);
  await completeDay([createLift(1, 40), createLift(10, 35)]);
  expect(await readComparison()).toMatchObject({
    last: { reps: 10, weightKg: 35 },
    gain: expect.closeTo(0.4),
  });
});

test("a lift is compared between its earliest and latest remaining workouts", async () => {
  const workoutIds = [];
  for (const weightKg of [10, 15, 20, 25])
    workoutIds.push(await completeDay([createLift(10, weightKg)]));
  await app.dispatch(deleteWorkout(workoutIds[0]));
  await app.dispatch(deleteWorkout(workoutIds[3]));
  expect(await readComparison()).toMatchObject({
    first: { weightKg: 15 },
    last: { weightKg: 20 },
  });
});

test("a lift done once is not compared", async () => {
  await completeDay([createLift(10, 25)]);
  expect(await readComparison()).toBeUndefined();
});

test("an easy day is not compared", async () => {
  for (let day = 1; day <= 8; day++) await completeDay([createLift(10, 25)]);
  await completeDay([createLift(10, 15)]);
  expect(await readComparison()).toMatchObject({ gain: 0 });
});

test("a warm-up move is not compared", async () => {
  await completeDay([createHold(30)], "arm-circles");
  await completeDay([createHold(40)], "arm-circles");
  expect(await readComparison("arm-circles")).toBeUndefined();
});

test("holds are compared by their time", async () => {
  await completeDay([createHold(20)], "plank");
  await completeDay([createHold(30)], "plank");
  expect(await readComparison("plank")).toMatchObject({ gain: 0.5 });
});

test("a bodyweight exercise has no percentage once its added weight differs", async () => {
  await completeDay([createLift(10, 2.5)], "push-up");
  await completeDay([createLift(10, 10)], "push-up");
  expect(await readComparison("push-up")).toMatchObject({ gain: null });
});

describe("the volumes of the first and last day", () => {
  async function completeThreeDays(firstDaySetCount) {
    await completeDay(Array(firstDaySetCount).fill(createLift(10, 10)));
    await completeDay([]);
    await completeDay(Array(3).fill(createLift(10, 20)));
  }

  test("are compared if both have the same sets", async () => {
    await completeThreeDays(3);
    expect((await readReport()).dayVolume).toEqual({
      firstKg: 400,
      lastKg: 700,
    });
  });

  test("are not compared after a short day 1", async () => {
    await completeThreeDays(1);
    expect((await readReport()).dayVolume).toBeNull();
  });
});

describe("the recommendation after the challenge", () => {
  test("is the second six weeks", () => {
    expect(getNextProgramIds("challenge", [])[0]).toBe("second-six");
  });

  test("passes over a completed program", () => {
    const enrollments = [{ programId: "second-six", status: "completed" }];
    expect(getNextProgramIds("challenge", enrollments)[0]).toBe("upper-lower");
  });
});
