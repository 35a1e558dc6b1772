import { findDumbbellVersions } from "./dumbbellVersions";

function findVersionId(name) {
  return findDumbbellVersions({ name, loadType: "external", bundled: false })[0]
    ?.id;
}

test.each([
  ["Bench Press (Barbell)", "bench-press"],
  ["Incline Bench Press (Smith Machine)", "incline-press"],
  ["Bench Press - Close Grip (Barbell)", "close-grip-press"],
  ["Butterfly (Pec Deck)", "chest-fly"],
  ["Reverse Fly (Machine)", "reverse-fly"],
  ["Lying Leg Curl Machine", "romanian-deadlift"],
  ["EZ Bar Biceps Curl", "biceps-curl"],
  ["Calf Press on Leg Press", "calf-raise"],
  ["Iso-Lateral Row (Machine)", "one-arm-row"],
  ["Lat Pulldown (Cable)", "pullover"],
  ["Rope Push Down", "triceps-kickback"],
  ["Bankdrücken (Langhantel)", "bench-press"],
  ["Sentadilla (Barra)", "squat"],
])("%s becomes %s", (name, expectedId) => {
  expect(findVersionId(name)).toBe(expectedId);
});

test.each([
  "Pinwheel Curl (Dumbbell)",
  "Neck Curls",
  "Hammer Chin Ups",
  "Jump Squat",
  "Garage special",
])("%s has no dumbbell version", (name) => {
  expect(findVersionId(name)).toBeUndefined();
});
