import { createTestServices } from "../../../dev/testing";
import {
  launchOnboardedStore,
  logSet,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";

let services, store;
beforeEach(async () => {
  services = createTestServices();
  store = await launchOnboardedStore(services);
  await startShortWorkout(store);
  await logSet(store);
});

test("a set triggers the set haptic", () => {
  expect(services.effects).toEqual(["haptic set"]);
});

test("a record triggers the record haptic instead", async () => {
  await logSet(store, { weightKg: 12.5 });
  expect(services.effects).toEqual(["haptic set", "haptic record"]);
});
