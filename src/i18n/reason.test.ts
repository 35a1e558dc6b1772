import { createSession } from "../../dev/testing/trainerFixture";
import { LANGUAGES } from "../catalog/types";
import { REASON_CODES } from "../training/progression/reasonCodes";
import { createFormat } from "./format";
import { formatReason } from "./reason";

function getReasonText(reasonCode, session, language = "en", traits = {}) {
  const format = createFormat(language, "lb");
  const reason = formatReason(
    reasonCode,
    session,
    { loadType: "dumbbell", metric: "reps", ...traits },
    format,
  );
  return reason.replaceAll("\u00a0", " ");
}

test("equal sets are summarized as sets × reps", () => {
  expect(getReasonText("step_up", createSession("12x20 12x20 12x20"))).toBe(
    "3 × 12 at 20 lb last time: one step up",
  );
});

test("unequal sets are listed individually", () => {
  expect(getReasonText("hold", createSession("10x20 9x20 8x20"))).toMatch(
    "10 / 9 / 8 at 20 lb",
  );
});

test("failed attempts are quoted with their weight", () => {
  expect(getReasonText("too_heavy", createSession("0x20 0x20 0x20"))).toMatch(
    "3 × 0 at 20 lb",
  );
});

test("unloaded holds name no weight", () => {
  expect(getReasonText("add_time", createSession("30sx0 30sx0"))).toBe(
    "2 × 30 s last time: hold a little longer",
  );
});

test("a hold at its limit gets no advice on tempo", () => {
  expect(
    getReasonText("at_top", createSession("60sx0"), "en", {
      metric: "duration",
    }),
  ).toBe("1 × 60 s last time: that is long enough, so make it harder");
});

test("the top of the dial is named as the reason to stay", () => {
  expect(getReasonText("at_top", createSession("16x25"))).toMatch(
    "that is your heaviest weight",
  );
});

test('easy assisted sets are not followed by "heavier"', () => {
  expect(
    getReasonText("finding_weight", createSession("10x40"), "en", {
      loadType: "assisted",
    }),
  ).toMatch(/last time: less assistance$/);
});

test("an easy day is not quoted as the basis of a plan", () => {
  const session = createSession("8x15", { reasonCode: "easy_day" });
  expect(getReasonText("add_reps", session)).toBe(
    "Picks up where you were before the easy day",
  );
});

test("a step back is still explained after an easy day", () => {
  const session = createSession("8x15", { reasonCode: "easy_day" });
  expect(getReasonText("step_back", session)).toMatch(
    /^Before the easy day: no gain/,
  );
});

test.each(LANGUAGES)("every code has a distinct reason in %s", (language) => {
  const reasons = REASON_CODES.map((reasonCode) =>
    getReasonText(reasonCode, createSession("10x20"), language),
  );
  expect(new Set(reasons).size).toBe(REASON_CODES.length);
  expect(reasons.join()).not.toMatch(/\{\{|reasons\.|\n/);
});
