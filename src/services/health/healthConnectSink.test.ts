import { createHealthConnectDouble } from "../../../dev/testing/doubles/healthConnect";
import { createHealthConnectSink } from "./healthConnectSink";

const WORKOUT = { id: "monday", start: 0, end: 60_000, calories: 120 };

let phone, sink;
beforeEach(() => {
  let now = 0;
  phone = createHealthConnectDouble();
  sink = createHealthConnectSink(phone.library, () => ++now);
});

test("asks once to write sessions and calories, and to read nothing", async () => {
  expect(await sink.requestPermission()).toBe("granted");
  await sink.requestPermission();
  expect(phone.dialogCount).toBe(1);
  expect(phone.granted).toEqual([
    { accessType: "write", recordType: "ExerciseSession" },
    { accessType: "write", recordType: "ActiveCaloriesBurned" },
  ]);
});

test("half a permission is a denial, and checking shows no dialog", async () => {
  phone.refused = ["ActiveCaloriesBurned"];
  expect(await sink.requestPermission()).toBe("denied");
  expect(await sink.checkPermission()).toBe("denied");
  expect(phone.dialogCount).toBe(1);
});

test.each([
  ["missing", 1],
  ["outdated", 2],
])("Health Connect that is %s is unavailable", async (_name, status) => {
  phone.sdkStatus = status;
  expect(await sink.requestPermission()).toBe("unavailable");
});

test("writes a strength session and its kilocalories", async () => {
  expect(await sink.saveWorkout(WORKOUT)).toBe("monday");
  const timeRange = {
    startTime: "1970-01-01T00:00:00.000Z",
    endTime: "1970-01-01T00:01:00.000Z",
  };
  expect(phone.records).toMatchObject([
    { ...timeRange, recordType: "ExerciseSession", exerciseType: 70 },
    {
      ...timeRange,
      recordType: "ActiveCaloriesBurned",
      energy: { value: 120, unit: "kilocalories" },
    },
  ]);
});

test("writing a workout again replaces it", async () => {
  await sink.saveWorkout(WORKOUT);
  await sink.saveWorkout({ ...WORKOUT, calories: 90 });
  expect(phone.records).toMatchObject([{}, { energy: { value: 90 } }]);
});

test("deletes both records of one workout, and no other's", async () => {
  await sink.saveWorkout({ ...WORKOUT, id: "friday" });
  await sink.delete(await sink.saveWorkout(WORKOUT));
  expect(phone.records.map(({ metadata }) => metadata.clientRecordId)).toEqual([
    "friday",
    "friday",
  ]);
});

test("the calories go even where the user has removed the session", async () => {
  await sink.saveWorkout(WORKOUT);
  phone.records.shift();
  await sink.delete("monday").catch(() => undefined);
  expect(phone.records).toEqual([]);
});
