import { estimateSeconds } from "./duration";
import { createRange } from "./ranges";
import { createTemplateItem } from "./templates";

const REST_SEC = 60;
const TEMPOS = {
  press: { perSide: false, secondsPerRep: 3 },
  row: { perSide: true, secondsPerRep: 3 },
};
const PRESS = createTemplateItem("press", 3, 10);

const estimate = (...items) =>
  estimateSeconds(items, (id) => TEMPOS[id], REST_SEC);

test("adds the setup, three sets and two rests", () => {
  expect(estimate(PRESS)).toBe(30 + 3 * (10 + 30) + 2 * REST_SEC);
});

test("counts a range at its middle", () => {
  const item = createTemplateItem("press", 3, createRange("reps", 8, 12));
  expect(estimate(item)).toBe(estimate(PRESS));
});

test("runs a one-sided timed set twice", () => {
  const item = createTemplateItem("row", 1, createRange("duration", 45));
  expect(estimate(item)).toBe(30 + 10 + 2 * 45);
});

test("uses the item's rest in place of the default", () => {
  expect(estimate({ ...PRESS, restSec: 90 }) - estimate(PRESS)).toBe(2 * 30);
});

test("rests once per round of a superset", () => {
  const paired = { ...PRESS, supersetId: 1 };
  expect(estimate(PRESS, { ...PRESS }) - estimate(paired, { ...paired })).toBe(
    3 * REST_SEC,
  );
});

test("does not rest before a drop set", () => {
  const sets = PRESS.sets.with(2, { ...PRESS.sets[2], kind: "drop" });
  expect(estimate(PRESS) - estimate({ ...PRESS, sets })).toBe(REST_SEC);
});
