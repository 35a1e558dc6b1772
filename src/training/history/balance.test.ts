import { findBundledMetadata } from "../../catalog/exercises";
import {
  countRegionSets,
  findBehindRegions,
  findMainLift,
  getRegionLoads,
} from "./balance";

function getLoad(region, exerciseId) {
  const activity = [{ exerciseId, setCount: 3, lastDay: "2026-01-17" }];
  return getRegionLoads(activity, findBundledMetadata, "2026-01-31").find(
    (load) => load.region === region,
  );
}

function getBehindRegions(loads) {
  return findBehindRegions(
    loads.map(([region, setCount, daysSince]) => ({
      region,
      setCount,
      daysSince,
    })),
  ).map(({ region }) => region);
}

test.each([
  ["legs", 3],
  ["shoulders", 3],
  ["chest", 0],
])("three thruster sets count for %s as %d", (region, setCount) => {
  expect(getLoad(region, "thruster")).toMatchObject({ setCount });
});

test("a stretch does not train its muscle group", () => {
  expect(getLoad("legs", "hamstring-stretch")).toMatchObject({
    setCount: 0,
    daysSince: null,
  });
});

test("a group knows the days since it was trained", () => {
  expect(getLoad("chest", "floor-press").daysSince).toBe(14);
});

test("a weekly average divides the sets by the weeks", () => {
  expect(
    countRegionSets(
      [{ exerciseId: "floor-press", setCount: 30 }],
      findBundledMetadata,
      4,
    ),
  ).toContainEqual({ region: "chest", setCount: 7.5 });
});

test("a group is behind below half of the guide", () => {
  expect(
    getBehindRegions([
      ["chest", 5, 2],
      ["back", 4, 2],
    ]),
  ).toEqual(["back"]);
});

test("a group that was trained yesterday is not due", () => {
  expect(getBehindRegions([["back", 3, 1]])).toEqual([]);
});

test("the three groups furthest behind are listed, the longest gap first", () => {
  expect(
    getBehindRegions([
      ["chest", 3, 2],
      ["core", 0, null],
      ["back", 0, 8],
      ["legs", 0, 20],
    ]),
  ).toEqual(["legs", "back", "core"]);
});

test("with equal sets, the main lift is the compound one", () => {
  const setCounts = ["calf-raise", "goblet-squat"].map((exerciseId) => ({
    exerciseId,
    setCount: 3,
  }));
  expect(findMainLift(setCounts, findBundledMetadata).exerciseId).toBe(
    "goblet-squat",
  );
});
