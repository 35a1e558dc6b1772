import { getExercise } from "../../../dev/testing/catalogFixture";
import { parseSets } from "../../../dev/testing/trainerFixture";
import { createRoutineItem } from "./routineItem";

function getRanges(...sessionTexts) {
  const sessions = sessionTexts.map((text) =>
    parseSets(text).map((set) => ({ ...set, kind: "working" })),
  );
  return createRoutineItem(getExercise("bench-press"), sessions).sets.map(
    ({ range }) => `${range.min}-${range.max}`,
  );
}

test("ranges start at the usual reps, not the latest", () => {
  expect(getRanges("12x20 12x20", "10x20 10x20", "10x20 10x20")).toEqual([
    "10-12",
    "10-12",
  ]);
});

test("each weight of a pyramid has its own range", () => {
  expect(getRanges("12x20 10x25 8x30")).toEqual(["12-14", "10-12", "8-10"]);
});
