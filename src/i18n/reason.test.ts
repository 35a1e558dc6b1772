import { LANGUAGES } from "../catalog/types";
import { ADVICE } from "../training/types";
import { toKg } from "../training/weights";
import { createFormat } from "./format";
import { reasonFor } from "./reason";

function formatReason(advice, weightLb, repCounts, language = "en") {
  const targets = { targetSets: 3, baseReps: 10, targetReps: 10 };
  const sets = repCounts.map((reps) => ({
    reps,
    weightKg: toKg(weightLb, "lb"),
  }));
  const reason = reasonFor(
    { ...targets, advice },
    { targets, sets },
    createFormat(language, "lb"),
  );
  return reason.replaceAll("\u00a0", " ");
}

test("equal sets are summarised as sets × reps", () => {
  expect(formatReason("step_up", 20, [10, 10, 10])).toBe(
    "3 × 10 at 20 lb last time: one step up",
  );
});

test("unequal sets are listed individually", () => {
  expect(formatReason("hold", 20, [10, 9, 8])).toMatch("10 / 9 / 8 at 20 lb");
});

test("a weight of 0 is shown as bodyweight", () => {
  expect(formatReason("step_up", 0, [10, 10, 10])).toMatch(
    "3 × 10 at bodyweight",
  );
});

test.each(LANGUAGES)("every advice has a distinct reason in %s", (language) => {
  const reasons = ADVICE.map((advice) =>
    formatReason(advice, 20, [10, 10, 10], language),
  );
  expect(new Set(reasons).size).toBe(ADVICE.length);
  expect(reasons.join()).not.toMatch(/\{\{|advice\.|\n/);
});
