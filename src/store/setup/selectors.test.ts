import { launchTestApp } from "../../../dev/testing";
import { selectExerciseOf } from "./selectors";

test("an unknown exercise id gets a fallback name", async () => {
  const app = await launchTestApp();
  expect(app.select(selectExerciseOf)("missing-id").name).toBe(
    "Unknown exercise",
  );
});
