import { launchTestApp } from "../../../dev/testing";
import { pickImport } from "./thunks";

test.each([
  [10, "pull-up"],
  [-20, null],
])("Pull Up at %d kg is matched to %s", async (weight, exerciseId) => {
  const app = await launchTestApp();
  app.services.files.offer(
    "log.csv",
    `Date,Exercise,Category,Weight (kgs),Reps\n2024-03-14,Pull Up,Back,${weight},8`,
  );
  const { choices } = await app.dispatch(pickImport());
  expect(choices).toMatchObject([{ exerciseId }]);
});
