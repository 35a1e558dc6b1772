import { readBodyWeight } from "./bodyWeight";

test.each([
  ["72,5", 72.5],
  [" ", null],
  ["7", "invalid"],
  ["725", "invalid"],
  ["heavy", "invalid"],
])("%j kg is read as %j", (text, result) => {
  expect(readBodyWeight(text, "kg")).toBe(result);
});

test("pounds are stored as kilograms", () => {
  expect(readBodyWeight("400", "lb")).toBeCloseTo(181.437);
});
