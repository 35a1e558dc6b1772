import { OUR_DUMBBELL } from "../../dev/standIns/dumbbellWorld";
import { createTestServices } from "../../dev/testing";
import {
  flushListeners,
  launchOnboardedStore,
  logSet,
  startShortWorkout,
} from "../../dev/testing/storeHelpers";
import { launchStore } from "./launch";
import { pairDumbbell } from "./sensor/thunks";
import { selectIsOnboarded } from "./profile/selectors";
import {
  completeOnboarding,
  saveExerciseNote,
  updateProfile,
} from "./profile/thunks";
import { deleteAllData } from "./wipe";
import { saveWorkout } from "./workout/lifecycleThunks";

const NOTE_TEXT = "my left shoulder clicks";

let services, store;
beforeEach(async () => {
  services = createTestServices();
  store = await launchOnboardedStore(services, { healthSync: true });
  await store.dispatch(saveExerciseNote("bench-press", NOTE_TEXT));
  await completeWorkout();
});

async function completeWorkout() {
  await startShortWorkout(store);
  await logSet(store);
  await store.dispatch(saveWorkout());
  await flushListeners();
}

async function wipeData() {
  await store.dispatch(deleteAllData());
  await flushListeners();
}

async function isNoteInDatabaseFile() {
  return Buffer.from(await services.sql.fileBytes()).includes(NOTE_TEXT);
}

test("every table is emptied, including one that a later migration adds", async () => {
  await services.sql.exec(`
    CREATE TABLE photos (workoutId TEXT REFERENCES workouts);
    INSERT INTO photos SELECT id FROM workouts;`);
  await startShortWorkout(store);
  await logSet(store);
  await wipeData();

  const tables = await services.sql.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  expect(tables).toContainEqual({ name: "photos" });
  for (const { name } of tables) {
    const rows = await services.sql.all(`SELECT * FROM ${name}`);
    expect({ name, rows }).toEqual({ name, rows: [] });
  }
});

test("deleted text is removed from the database file", async () => {
  expect(await isNoteInDatabaseFile()).toBe(true);
  await wipeData();
  expect(await isNoteInDatabaseFile()).toBe(false);
});

test("deleted text is removed from the store", async () => {
  expect(JSON.stringify(store.getState())).toContain(NOTE_TEXT);
  await wipeData();
  expect(JSON.stringify(store.getState())).not.toContain(NOTE_TEXT);
});

test("the AsyncStorage flags are cleared", async () => {
  expect(await services.flags.read()).not.toBeNull();
  await wipeData();
  expect(await services.flags.read()).toBeNull();
});

test("the cache directory is cleared", async () => {
  await wipeData();
  expect(services.effects).toContain("clear cache");
});

test("downloaded clips are removed", async () => {
  await services.clips.downloadAll();
  await wipeData();
  expect(services.clips.getDownloadState().downloadedBytes).toBe(0);
});

test("the error log is cleared", async () => {
  services.logger.logError("write", new Error("Failure"));
  await wipeData();
  expect(await services.logger.readEntries()).toEqual([]);
});

test("a wipe that is killed after its commit is finished at launch", async () => {
  jest
    .spyOn(services.clips, "removeDownloads")
    .mockReturnValueOnce(new Promise(() => undefined));
  void store.dispatch(deleteAllData());
  await flushListeners();
  expect(selectIsOnboarded(store.getState())).toBe(false);
  expect(services.effects).not.toContain("clear cache");

  await launchStore(services);
  expect(services.effects).toContain("clear cache");
});

test("a finished wipe is not repeated at launch", async () => {
  await wipeData();
  services.effects.length = 0;
  await launchStore(services);
  expect(services.effects).not.toContain("clear cache");
});

test("the dumbbell is disconnected", async () => {
  const connections = [];
  services.dumbbell.onConnectionChange((connection) =>
    connections.push(connection),
  );
  await store.dispatch(updateProfile({ dumbbellModel: "connected" }));
  await store.dispatch(pairDumbbell(OUR_DUMBBELL));
  expect(connections.at(-1).status).toBe("connected");
  await wipeData();
  expect(connections.at(-1).status).toBe("disconnected");
});

test("health records are kept", async () => {
  await wipeData();
  expect(services.health.workouts()).toHaveLength(1);
});

test("onboarding restarts", async () => {
  await wipeData();
  expect(selectIsOnboarded(store.getState())).toBe(false);
});

test("a workout after the wipe is stored and synced", async () => {
  await wipeData();
  await store.dispatch(completeOnboarding({ healthSync: true }));
  await completeWorkout();
  expect(
    await services.sql.all("SELECT healthSyncState FROM workouts"),
  ).toEqual([{ healthSyncState: "synced" }]);
});
