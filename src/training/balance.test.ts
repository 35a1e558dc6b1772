import type { ExerciseFacts } from "../catalog/types";
import { regionLoads, type BodyRegion, type ExerciseActivity } from "./balance";

const EXERCISES: Record<
  string,
  Pick<ExerciseFacts, "muscleGroup" | "primaryMuscles">
> = {
  press: { muscleGroup: "chest", primaryMuscles: ["chest"] },
  thruster: {
    muscleGroup: "full_body",
    primaryMuscles: ["quads", "glutes", "frontDelt"],
  },
};

function getLoad(
  region: BodyRegion,
  activity: ExerciseActivity[],
  firstDay = "2026-01-01",
) {
  const loads = regionLoads(activity, (id) => EXERCISES[id], {
    firstDay,
    today: "2026-01-31",
  });
  return loads.find((load) => load.region === region);
}

test.each([
  ["legs", 3],
  ["shoulders", 3],
  ["chest", 0],
] as const)("three thruster sets count for %s as %d", (region, setCount) => {
  const activity = [
    { exerciseId: "thruster", setCount: 3, lastDay: "2026-01-30" },
  ];
  expect(getLoad(region, activity)).toMatchObject({ setCount });
});

test.each([
  ["2026-01-17", 14, false],
  ["2026-01-16", 15, true],
])(
  "last trained on %s, %d days ago: neglected is %s",
  (lastDay, daysSince, neglected) => {
    const activity = [{ exerciseId: "press", setCount: 3, lastDay }];
    expect(getLoad("chest", activity)).toMatchObject({ daysSince, neglected });
  },
);

test("an untrained group is not neglected in the journal's first two weeks", () => {
  expect(getLoad("legs", [], "2026-01-20")).toMatchObject({
    daysSince: null,
    neglected: false,
  });
});
