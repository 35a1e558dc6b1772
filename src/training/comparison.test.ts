import { changeSince } from "./comparison";

const lastSets = [
  { reps: 10, weightKg: 20 },
  { reps: 8, weightKg: 20 },
];

test("a different heaviest weight is reported as a weight change", () => {
  expect(changeSince(lastSets, [{ reps: 5, weightKg: 22.5 }])).toEqual({
    of: "weight",
    by: 2.5,
  });
});

test("at the same heaviest weight, total reps are compared", () => {
  expect(changeSince(lastSets, [lastSets[0], lastSets[0]])).toEqual({
    of: "reps",
    by: 2,
  });
});

test("a heavier set of 0 reps is no change", () => {
  expect(
    changeSince(lastSets, [...lastSets, { reps: 0, weightKg: 25 }]),
  ).toEqual({ of: "reps", by: 0 });
});
