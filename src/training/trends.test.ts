import { getChartSpan, getInitialMonth } from "./trends";

const TODAY = "2026-10-06";
const OLD_HISTORY = { from: "2017-06-23", to: "2020-08-03" };

test("the range all ends today while the user is active", () => {
  expect(
    getChartSpan("all", TODAY, { from: "2025-01-01", to: "2026-09-06" }),
  ).toEqual({ from: "2025-01-01", to: TODAY });
});

test("the range all ends at the latest workout after a month of inactivity", () => {
  expect(getChartSpan("all", TODAY, OLD_HISTORY)).toEqual(OLD_HISTORY);
});

test("a fixed range ends today however old the history is", () => {
  expect(getChartSpan("1m", TODAY, OLD_HISTORY)).toEqual({
    from: "2026-09-06",
    to: TODAY,
  });
});

test.each([
  ["2026-09-28", "2026-10-01"],
  ["2020-08-03", "2020-08-01"],
])(
  "with the latest workout on %s, the calendar opens at %s",
  (latestDay, expected) => {
    expect(getInitialMonth(TODAY, latestDay).from).toBe(expected);
  },
);
