import { createHealthKitDouble } from "../../../dev/testing/doubles/healthKit";
import { createHealthKitSink } from "./healthKitSink";

const WORKOUT = { id: "monday", start: 1000, end: 61_000, calories: 120 };
const ENERGY = "HKQuantityTypeIdentifierActiveEnergyBurned";

let kit, sink;
beforeEach(() => {
  kit = createHealthKitDouble();
  sink = createHealthKitSink(kit.library, { openURL: async () => undefined });
});

test("asks to write workouts and energy, and to read nothing", async () => {
  expect(await sink.checkPermission()).toBe("undetermined");
  expect(await sink.requestPermission()).toBe("granted");
  expect(kit.requests).toEqual([
    { toShare: [ENERGY, "HKWorkoutTypeIdentifier"] },
  ]);
});

test("half a permission is a denial, until the rest is granted in Health", async () => {
  kit.refused = [ENERGY];
  expect(await sink.requestPermission()).toBe("denied");
  kit.refused = [];
  expect(await sink.checkPermission()).toBe("granted");
});

test("a device without Health is never asked", async () => {
  kit.available = false;
  expect(await sink.requestPermission()).toBe("unavailable");
  expect(kit.requests).toEqual([]);
});

test("writes a strength workout, and its kilocalories as active energy", async () => {
  expect(await sink.saveWorkout(WORKOUT)).toBe("monday");
  const shared = { kcal: 120, start: new Date(1000), end: new Date(61_000) };
  expect(kit.samples).toMatchObject([
    { ...shared, type: "HKWorkoutTypeIdentifier", activity: 50 },
    { ...shared, type: ENERGY },
  ]);
});

test("a retry after half a write, and an edit, leave one copy", async () => {
  kit.failsHalfway = true;
  await expect(sink.saveWorkout(WORKOUT)).rejects.toThrow();
  kit.failsHalfway = false;
  await sink.saveWorkout(WORKOUT);
  await sink.saveWorkout({ ...WORKOUT, calories: 90 });
  expect(kit.samples.map(({ kcal }) => kcal)).toEqual([90, 90]);
});

test("deletes both samples of one workout, and no other's", async () => {
  await sink.saveWorkout({ ...WORKOUT, id: "friday", calories: 80 });
  await sink.delete(await sink.saveWorkout(WORKOUT));
  expect(kit.samples.map(({ kcal }) => kcal)).toEqual([80, 80]);
});
