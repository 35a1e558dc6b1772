import { launchTestApp } from "../../../dev/testing";
import { selectExerciseGetter } from "./selectors";

test("an unknown exercise id gets a fallback name", async () => {
  const app = await launchTestApp();
  expect(app.select(selectExerciseGetter)("missing-id").name).toBe(
    "Unknown exercise",
  );
});
