import { createTestServices, TEST_START } from "../../../dev/testing";
import {
  flushListeners,
  launchOnboardedStore,
  logSet,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";
import { readWorkout, updateWorkout } from "../../db/history/workouts";
import { HOUR, MINUTE } from "../../training/dates";
import { launchStore } from "../launch";
import { deleteJournalSet, deleteWorkout } from "../history/journalThunks";
import { saveWorkout } from "../workout/lifecycleThunks";
import { selectActiveWorkout } from "../workout/selectors";
import { selectHealthSwitch } from "./selectors";
import { setHealthSync } from "./thunks";

let services, health, store;
beforeEach(async () => {
  services = createTestServices();
  health = services.health;
  store = await launchOnboardedStore(services, { healthSync: true });
});

async function dispatchAndFlush(thunk) {
  await store.dispatch(thunk);
  await flushListeners();
}

/** Logs two equal sets five minutes apart and saves the workout. */
async function completeWorkout() {
  await startShortWorkout(store);
  await logSet(store);
  services.clock.advance(5 * MINUTE);
  await logSet(store);
  const { workout, sets } = selectActiveWorkout(store.getState());
  await dispatchAndFlush(saveWorkout());
  return { id: workout.id, sets };
}

async function readSyncState(workoutId) {
  return (await readWorkout(services.sql, workoutId)).healthSyncState;
}

async function restartApp() {
  store = await launchStore(services);
  await flushListeners();
}

/** The next saveWorkout stores its record, then blocks until the returned function is called. */
function blockNextWrite() {
  const saveRecord = health.saveWorkout;
  let resolveWrite;
  health.saveWorkout = async (workout) => {
    health.saveWorkout = saveRecord;
    const recordId = await saveRecord(workout);
    await new Promise((resolve) => (resolveWrite = resolve));
    return recordId;
  };
  return async () => {
    resolveWrite();
    await flushListeners();
  };
}

describe("writing", () => {
  test("the record has the workout's start, end and calories", async () => {
    const { id } = await completeWorkout();
    const { caloriesEst } = await readWorkout(services.sql, id);
    expect(caloriesEst).toBeGreaterThan(0);
    expect(health.workouts()).toEqual([
      {
        id,
        start: TEST_START,
        end: TEST_START + 5 * MINUTE,
        calories: caloriesEst,
      },
    ]);
  });

  test("a successful write marks the workout synced and dequeues the job", async () => {
    const { id } = await completeWorkout();
    expect(await readWorkout(services.sql, id)).toMatchObject({
      healthSyncState: "synced",
      healthRecordId: id,
    });
    expect(await services.sql.all("SELECT * FROM health_queue")).toEqual([]);
  });

  test("a workout in progress is not written", async () => {
    await startShortWorkout(store);
    await logSet(store);
    await restartApp();
    expect(health.workouts()).toEqual([]);
  });

  test("Save resolves while the write is pending", async () => {
    blockNextWrite();
    const { id } = await completeWorkout();
    expect(await readSyncState(id)).toBe("pending");
  });

  test("every failed write is retried at the next launch", async () => {
    health.setAnswer("fail");
    await completeWorkout();
    const { id } = await completeWorkout();
    expect(await readSyncState(id)).toBe("failed");
    health.setAnswer("grant");
    await restartApp();
    expect(await readSyncState(id)).toBe("synced");
    expect(health.workouts()).toHaveLength(2);
  });

  test("a kill between the write and the state change leaves one record", async () => {
    blockNextWrite();
    const { id } = await completeWorkout();
    await restartApp();
    expect(await readSyncState(id)).toBe("synced");
    expect(health.workouts()).toHaveLength(1);
  });

  test("an edit during the write replaces the record", async () => {
    const unblockWrite = blockNextWrite();
    const { id, sets } = await completeWorkout();
    const [{ calories }] = health.workouts();
    await dispatchAndFlush(deleteJournalSet(id, sets[0].id));
    await unblockWrite();
    expect(health.workouts()).toMatchObject([{ calories: calories / 2 }]);
  });
});

describe("an edit of a synced workout", () => {
  let id, sets, calories;
  beforeEach(async () => {
    ({ id, sets } = await completeWorkout());
    [{ calories }] = health.workouts();
  });

  /** Halves the calories. The restart runs the worker without the edit's debounce. */
  async function editAndRestart() {
    await dispatchAndFlush(deleteJournalSet(id, sets[0].id));
    await restartApp();
  }

  test("leaves the record unchanged while sync is disabled", async () => {
    await dispatchAndFlush(setHealthSync(false));
    await editAndRestart();
    expect(await readSyncState(id)).toBe("off");
    expect(health.workouts()).toMatchObject([{ calories }]);
  });

  test("replaces the record when sync is enabled again", async () => {
    await dispatchAndFlush(setHealthSync(false));
    await editAndRestart();
    await dispatchAndFlush(setHealthSync(true));
    expect(health.workouts()).toMatchObject([{ calories: calories / 2 }]);
  });

  test("replaces the record when access is granted again", async () => {
    health.setAnswer("deny");
    await editAndRestart();
    health.setAnswer("grant");
    await restartApp();
    expect(health.workouts()).toMatchObject([{ calories: calories / 2 }]);
  });

  test("replaces the record although the state is off", async () => {
    await updateWorkout(services.sql, id, { healthSyncState: "off" });
    await editAndRestart();
    expect(health.workouts()).toMatchObject([{ calories: calories / 2 }]);
  });
});

describe("permission", () => {
  test("it is not requested while sync is disabled", async () => {
    await dispatchAndFlush(setHealthSync(false));
    await completeWorkout();
    expect(health.state.get().asked).toBe(false);
  });

  test("enabling sync does not write earlier workouts", async () => {
    await dispatchAndFlush(setHealthSync(false));
    await completeWorkout();
    await dispatchAndFlush(setHealthSync(true));
    await restartApp();
    expect(health.workouts()).toEqual([]);
  });

  test.each([
    ["deny", "denied"],
    ["missing", "unavailable"],
  ])(
    "the answer %j sets the state to off and the switch to %j",
    async (answer, expectedSwitch) => {
      health.setAnswer(answer);
      const { id } = await completeWorkout();
      expect(await readSyncState(id)).toBe("off");
      expect(selectHealthSwitch(store.getState())).toBe(expectedSwitch);
    },
  );

  test("a grant in the system settings re-enables the switch", async () => {
    health.setAnswer("deny");
    await completeWorkout();
    services.setForeground(false);
    health.setAnswer("grant");
    services.setForeground(true);
    await flushListeners();
    expect(selectHealthSwitch(store.getState())).toBe("on");
  });
});

describe("a workout that expires before permission was requested", () => {
  beforeEach(async () => {
    await startShortWorkout(store);
    await logSet(store);
    services.clock.advance(13 * HOUR);
    await restartApp();
  });

  test("raises no prompt at launch", () => {
    expect(health.state.get().asked).toBe(false);
  });

  test("is written after the next Save requests permission", async () => {
    await completeWorkout();
    expect(health.workouts()).toHaveLength(2);
  });
});

describe("deleting a workout", () => {
  test("deletes a record that is still being written", async () => {
    const unblockWrite = blockNextWrite();
    const { id } = await completeWorkout();
    await dispatchAndFlush(deleteWorkout(id));
    await unblockWrite();
    expect(health.workouts()).toEqual([]);
  });

  test("deletes the record after sync was disabled", async () => {
    const { id } = await completeWorkout();
    await dispatchAndFlush(setHealthSync(false));
    await dispatchAndFlush(deleteWorkout(id));
    expect(health.workouts()).toEqual([]);
  });

  test.each(["fail", "deny"])(
    "retries at the next launch after the answer %j",
    async (answer) => {
      const { id } = await completeWorkout();
      health.setAnswer(answer);
      await dispatchAndFlush(deleteWorkout(id));
      expect(health.workouts()).toHaveLength(1);
      health.setAnswer("grant");
      await restartApp();
      expect(health.workouts()).toEqual([]);
    },
  );

  test("deletes a record written just before a kill, although the state is off", async () => {
    blockNextWrite();
    const { id } = await completeWorkout();
    health.setAnswer("deny");
    await restartApp();
    expect(await readSyncState(id)).toBe("off");
    health.setAnswer("grant");
    await dispatchAndFlush(deleteWorkout(id));
    expect(health.workouts()).toEqual([]);
  });
});
