import { flushListeners } from "../../../dev/testing";
import {
  createJournalFixture,
  createSet,
} from "../../../dev/testing/journalFixture";
import { getTiming } from "../../training/history/timing";
import { correctWorkout, deleteWorkout } from "../history/journalThunks";
import { pickBackup, restore, shareBackup } from "../transfer/thunks";
import { sendToHealth } from "./thunks";

let journal, workoutId;

async function saveOneWorkout(healthSync) {
  journal = await createJournalFixture({ healthSync });
  workoutId = await journal.logSavedWorkout([createSet(10, 20)]);
  await flushListeners();
}

async function readWorkout() {
  await flushListeners();
  return (await journal.readReport(workoutId)).workout;
}

async function getDashboardRecords() {
  await flushListeners();
  return journal.services.health.workouts();
}

describe("a synced workout", () => {
  beforeEach(() => saveOneWorkout(true));

  test("has its corrected start and duration in the dashboard, once", async () => {
    const when = { day: "2026-01-04", hour: 7.5, minutes: 40 };
    await journal.dispatch(correctWorkout(workoutId, when));
    const { startedAt, endedAt } = getTiming(when);
    expect(await getDashboardRecords()).toMatchObject([
      { start: startedAt, end: endedAt },
    ]);
  });

  test("keeps its times when it is renamed", async () => {
    const { startedAt, endedAt } = await readWorkout();
    await journal.dispatch(
      correctWorkout(workoutId, { name: " Garage  day " }),
    );
    expect(await readWorkout()).toMatchObject({
      name: "Garage day",
      startedAt,
      endedAt,
    });
  });

  test("is not synced after a backup, its deletion and a restore", async () => {
    const { files } = journal.services;
    await journal.dispatch(shareBackup());
    files.offer("backup", files.shared.at(-1).content);
    await journal.dispatch(deleteWorkout(workoutId));
    await flushListeners();
    await journal.dispatch(
      restore((await journal.dispatch(pickBackup())).backup),
    );
    expect((await readWorkout()).healthSyncState).toBe("off");
  });
});

describe("with sync off", () => {
  beforeEach(() => saveOneWorkout(false));

  test("one workout can be sent", async () => {
    expect(await journal.dispatch(sendToHealth(workoutId))).toBe(true);
    expect(await getDashboardRecords()).toHaveLength(1);
    expect((await readWorkout()).healthSyncState).toBe("synced");
  });

  test("sending without access changes nothing", async () => {
    journal.services.health.setAnswer("deny");
    expect(await journal.dispatch(sendToHealth(workoutId))).toBe(false);
    expect((await readWorkout()).healthSyncState).toBe("off");
  });
});
