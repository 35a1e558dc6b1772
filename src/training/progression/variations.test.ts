import { getExercise } from "../../../dev/testing/catalogFixture";
import { filterGentler } from "./variations";

test("an exercise's harder relative is not offered as gentler", () => {
  const alternatives = ["one-arm-floor-fly", "two-hand-floor-press"].map((id) =>
    getExercise(id),
  );
  const gentler = filterGentler(
    getExercise("one-arm-floor-press"),
    alternatives,
  );
  expect(gentler.map(({ id }) => id)).toEqual(["two-hand-floor-press"]);
});
