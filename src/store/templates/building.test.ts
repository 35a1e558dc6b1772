import { launchTestApp } from "../../../dev/testing";
import { readRecentTraining } from "../../db/history/recentTraining";
import { getWorkoutName } from "../../i18n/workoutName";

const SOURCE = { kind: "built", regions: ["biceps", "back"] };

test("a built workout is named after its regions, in the current language", async () => {
  const app = await launchTestApp();
  await app.completeWorkout(SOURCE);
  const [workout] = await app.queryRows("SELECT * FROM workouts");
  expect(getWorkoutName(workout, "en")).toBe("Back & Biceps");
  expect(getWorkoutName(workout, "de")).toBe("Rücken & Bizeps");
});

test("recent training ignores a workout that starts after the moment asked about", async () => {
  const app = await launchTestApp();
  const { sql, now } = app.services;
  await app.completeWorkout(SOURCE);
  expect((await readRecentTraining(sql, now())).workoutDays).toHaveLength(1);
  expect(await readRecentTraining(sql, now() - 1)).toEqual({
    workoutDays: [],
    activity: [],
  });
});
