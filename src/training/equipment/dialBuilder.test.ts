import { buildDialSteps } from "./dialBuilder";

function build(from, to, by, addOn = "", addOnCount = 1) {
  return buildDialSteps({ from, to, by, addOn, addOnCount }, "lb");
}

test("5, 10 and 15 lb with one 2.5 lb add-on give six steps", () => {
  expect(build("5", "15", "5", "2.5")).toEqual([5, 7.5, 10, 12.5, 15, 17.5]);
});

test("a weight that two combinations reach is one step", () => {
  expect(build("5", "10", "5", "2,5", 2)).toEqual([5, 7.5, 10, 12.5, 15]);
});

test("the last step is the typed one, even off the interval", () => {
  expect(build("40", "52.5", "5")).toEqual([40, 45, 50, 52.5]);
});

test("a decimal interval accumulates no floating-point error", () => {
  expect(build("1.1", "4.4", "1.1")).toEqual([1.1, 2.2, 3.3, 4.4]);
});

test.each([
  ["unreadable", ["5", "", "5"]],
  ["unreadable", ["5", "50", "0"]],
  ["notAscending", ["50", "5", "5"]],
  ["outOfRange", ["5", "500", "5"]],
  ["outOfRange", ["5", "50", "0.0000001"]],
  ["addOn", ["5", "50", "5", "x"]],
  ["tooMany", ["1", "200", "1"]],
])("reports %s for %j", (error, fields) => {
  expect(build(...fields)).toBe(error);
});
