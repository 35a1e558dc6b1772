import { readHeader } from "./header";

test("a Time column beside the date is not a set's duration", () => {
  const header = readHeader(["Date", "Time", "Exercise", "Reps", "Weight"]);
  expect(header.at.seconds).toBeUndefined();
});

test("a Time column among the set's values is its duration", () => {
  const header = readHeader(["Date", "Exercise", "Reps", "Weight", "Time"]);
  expect(header.at.seconds).toBe(4);
});
