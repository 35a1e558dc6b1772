import { addDays } from "../../training/dates";
import { buildBarsPath, layOut, omitCrowdedPoints } from "./layout";

/** Returns the values that keep their dot, of points one day apart on a year's chart. */
function getDotValues(values) {
  const from = "2026-01-01";
  const points = values.map((value, index) => ({
    day: addDays(from, index),
    value,
  }));
  const layout = layOut({ from, to: "2026-12-31", points }, 300, from);
  return omitCrowdedPoints(layout.points, 10).map(({ value }) => value);
}

test("of crowded points, only the first and the last keep their dots", () => {
  expect(getDotValues([20, 20.01, 20.02, 20.03])).toEqual([20, 20.03]);
});

test("a peak keeps its dot between horizontally close points", () => {
  expect(getDotValues([20, 35, 21])).toEqual([20, 35, 21]);
});

test("a bar rises from the bottom gridline, with rounded top corners", () => {
  expect(buildBarsPath([{ left: 50, bottom: 100 }], 20)).toBe(
    "M40 182v-96a4 4 0 0 1 4 -4h12a4 4 0 0 1 4 4v96z",
  );
});

test("a value of 0 has no bar", () => {
  expect(buildBarsPath([{ left: 50, bottom: 0 }], 20)).toBe("");
});
