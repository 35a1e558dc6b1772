import { createTestServices } from "../../../dev/testing";
import { DEFAULT_EXERCISE_TRAITS } from "../../catalog/exercises";
import { launchStore } from "../launch";
import { selectRowSearch } from "./selectors";
import { saveCustomExercise } from "./thunks";

const ROWS = ["goblet-squat", "halo", "squat"].map((exerciseId) => ({
  exerciseId,
}));

test.each([
  ["keeps the order without a query", " ", ["goblet-squat", "halo", "squat"]],
  ["puts the best match of a typo first", "sqaut", ["squat", "goblet-squat"]],
  ["finds an archived exercise", "halo", ["halo"]],
])("the row search %s", async (_, query, expectedIds) => {
  const store = await launchStore(createTestServices());
  await store.dispatch(
    saveCustomExercise({
      ...DEFAULT_EXERCISE_TRAITS,
      id: "halo",
      name: "Halo",
      muscleGroup: "shoulders",
      cues: [],
      archived: true,
    }),
  );
  const rows = selectRowSearch(store.getState())(ROWS, query);
  expect(rows.map(({ exerciseId }) => exerciseId)).toEqual(expectedIds);
});
