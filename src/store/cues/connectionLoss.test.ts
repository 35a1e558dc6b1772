import { OUR_DUMBBELL } from "../../../dev/standIns/dumbbellWorld";
import { createTestServices } from "../../../dev/testing";
import {
  flushListeners,
  launchOnboardedStore,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";
import { launchStore } from "../launch";
import { pairDumbbell } from "../sensor/thunks";
import { updateProfile } from "../setup/thunks";

const UTTERANCE = "speak en: Connection lost";

let services, store, announcements;
beforeEach(async () => {
  announcements = [];
  services = createTestServices();
  services.device.announce = (message) => announcements.push(message);
  store = await launchOnboardedStore(services, { dumbbellModel: "connected" });
  await store.dispatch(pairDumbbell(OUR_DUMBBELL));
});

async function dropConnection() {
  services.dumbbell.stop();
  await flushListeners();
}

test("a flapping connection is announced to the screen reader once", async () => {
  await startShortWorkout(store);
  await dropConnection();
  services.dumbbell.start();
  await dropConnection();
  expect(announcements).toEqual(["Connection lost"]);
});

test("a loss outside a workout is not announced", async () => {
  await dropConnection();
  expect(announcements).toEqual([]);
});

test("an unreachable dumbbell is not announced at launch", async () => {
  await dropConnection();
  await startShortWorkout(store);
  await launchStore(services);
  await flushListeners();
  expect(announcements).toEqual([]);
});

test("a loss is spoken with the voice coach on", async () => {
  await store.dispatch(updateProfile({ voiceCoach: true }));
  await startShortWorkout(store);
  await dropConnection();
  expect(services.effects).toContain(UTTERANCE);
});

test("a loss is not spoken with the voice coach off", async () => {
  await startShortWorkout(store);
  await dropConnection();
  expect(services.effects).not.toContain(UTTERANCE);
});
