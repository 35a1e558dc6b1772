import { OUR_DUMBBELL } from "../../../dev/standIns/dumbbellWorld";
import { createTestServices } from "../../../dev/testing";
import {
  flushListeners,
  launchOnboardedStore,
  logSet,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";
import { MINUTE } from "../../training/dates";
import { playerFocusChanged } from "../sensor/slice";
import { pairDumbbell } from "../sensor/thunks";
import { checkRest } from "../workout/restThunks";

let services, store, announcements;
beforeEach(async () => {
  announcements = [];
  services = createTestServices();
  services.device.announce = (message) => announcements.push(message);
  store = await launchOnboardedStore(services);
  await startShortWorkout(store);
  await logSet(store);
});

async function finishRest() {
  services.clock.advance(MINUTE);
  await store.dispatch(checkRest());
  await flushListeners();
}

test("a set is announced with the length of its rest", () => {
  expect(announcements).toEqual(["Set logged: 10 × 10 kg. Rest: 60 seconds"]);
});

test("a set that breaks several records is announced once", async () => {
  await logSet(store, { weightKg: 12.5 });
  expect(announcements.slice(1)).toEqual([
    expect.stringContaining("New record: 10 × 12.5 kg"),
  ]);
});

test("the end of a rest is announced with the next set", async () => {
  await finishRest();
  expect(announcements.slice(1)).toEqual([
    "Rest is over. Bench Press, set 2 of 2: 10 × 10 kg",
  ]);
});

test("a rest that ends in the background is not announced", async () => {
  services.setForeground(false);
  await finishRest();
  expect(announcements.slice(1)).toEqual([]);
});

test("a set that the dial logs is announced with the next set's new weight", async () => {
  services = createTestServices();
  services.device.announce = (message) => announcements.push(message);
  store = await launchOnboardedStore(services, { dumbbellModel: "connected" });
  await store.dispatch(pairDumbbell(OUR_DUMBBELL));
  await startShortWorkout(store);
  store.dispatch(playerFocusChanged(true));
  for (let index = 0; index < 10; index++) services.dumbbell.rep();
  services.dumbbell.dial(12.5);
  await flushListeners();
  expect(announcements.at(-1)).toBe(
    "Set logged: 10 × 10 kg. Bench Press, set 2 of 2: 10 × 12.5 kg",
  );
});
