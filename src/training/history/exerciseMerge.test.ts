import { mergeSavedSwaps } from "./exerciseMerge";

test.each<Record<string, string>[]>([
  [{ row: "source" }, { row: "target" }],
  [{ source: "row" }, { target: "row" }],
  [{ target: "source" }, {}],
  [{ source: "target" }, {}],
  [{ source: "row", target: "curl" }, { target: "curl" }],
  [
    { row: "source", target: "curl" },
    { row: "curl", target: "curl" },
  ],
  [
    { source: "row", curl: "target" },
    { curl: "row", target: "row" },
  ],
])("the saved swaps %j become %j", (swaps, expected) => {
  expect(mergeSavedSwaps(swaps, "source", "target")).toEqual(expected);
});
