import { OUR_DUMBBELL } from "../../../dev/standIns/dumbbellWorld";
import { createTestServices } from "../../../dev/testing";
import {
  flushListeners,
  launchOnboardedStore,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";
import { MINUTE } from "../../training/dates";
import { launchStore } from "../launch";
import { pairDumbbell } from "../sensor/thunks";
import { updateProfile } from "../profile/thunks";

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

test("a flapping connection is spoken as restored once, and last as lost", async () => {
  await store.dispatch(updateProfile({ voiceCoach: true }));
  await startShortWorkout(store);
  for (let index = 0; index < 3; index++) {
    await dropConnection();
    services.dumbbell.start();
    await flushListeners();
  }
  expect(
    services.effects.filter((effect) => effect.includes("Connection")),
  ).toEqual([UTTERANCE, "speak en: Connection restored", UTTERANCE]);
});

test("a loss long after an unspoken reconnection is spoken", async () => {
  await store.dispatch(updateProfile({ voiceCoach: true }));
  await startShortWorkout(store);
  for (let index = 0; index < 2; index++) {
    await dropConnection();
    services.dumbbell.start();
    await flushListeners();
  }
  services.clock.advance(10 * MINUTE);
  services.effects.length = 0;
  await dropConnection();
  expect(services.effects).toContain(UTTERANCE);
});
