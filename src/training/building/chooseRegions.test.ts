import { chooseRegions, getRestReason } from "./chooseRegions";
import { REGIONS_BY_SIZE } from "./movements";

function createLoads(daysByRegion, setsByRegion = {}) {
  return REGIONS_BY_SIZE.map((region) => ({
    region,
    daysSince: daysByRegion[region] ?? null,
    setCount: setsByRegion[region] ?? 0,
  }));
}

function fillRegions(value) {
  return Object.fromEntries(REGIONS_BY_SIZE.map((region) => [region, value]));
}

test("the regions that rested longest are chosen", () => {
  const loads = createLoads({
    ...fillRegions(2),
    back: 5,
    core: null,
    biceps: 9,
  });
  expect(chooseRegions(loads, REGIONS_BY_SIZE, 30)).toEqual([
    "back",
    "core",
    "biceps",
  ]);
});

test("of equally rested regions, those with the fewest sets are chosen", () => {
  const loads = createLoads(fillRegions(3), {
    ...fillRegions(9),
    chest: 3,
    triceps: 2,
  });
  expect(chooseRegions(loads, REGIONS_BY_SIZE, 20)).toEqual([
    "chest",
    "triceps",
  ]);
});

test("one recovered large region is included although small ones rested longer", () => {
  const loads = createLoads({ legs: 1, back: 3, chest: 2 });
  expect(chooseRegions(loads, REGIONS_BY_SIZE, 20)).toEqual([
    "back",
    "shoulders",
  ]);
});

test("a region trained yesterday is left out while another has recovered", () => {
  const loads = createLoads({ ...fillRegions(1), core: 4 });
  expect(chooseRegions(loads, REGIONS_BY_SIZE, 45)).toEqual(["core"]);
});

test("six days without training bring a full-body workout", () => {
  expect(
    chooseRegions(createLoads(fillRegions(6)), REGIONS_BY_SIZE, 30),
  ).toEqual(["legs", "back", "chest", "shoulders", "core"]);
});

test("a region with nothing suitable is never chosen", () => {
  expect(
    chooseRegions(createLoads({ chest: 2 }), ["back", "chest"], 45),
  ).toEqual(["back", "chest"]);
});

test.each([
  [{}, { kind: "untrained" }],
  [
    { legs: 9, back: 4, chest: 0 },
    { kind: "rested", dayCount: 4 },
  ],
  [{ legs: 9, back: 1 }, { kind: "recent" }],
])(
  "with days since training %j, the reason for legs and back is %j",
  (daysByRegion, expected) => {
    expect(
      getRestReason(createLoads(daysByRegion), ["legs", "back"]),
    ).toMatchObject(expected);
  },
);
