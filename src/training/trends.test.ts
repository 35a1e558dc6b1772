import {
  getCalendarWeeks,
  getChartSpan,
  getInitialMonth,
  monthOf,
} from "./trends";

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

test.each([
  { weekStart: 0, columnIndex: 4 },
  { weekStart: 1, columnIndex: 3 },
  { weekStart: 6, columnIndex: 5 },
])(
  "with week start $weekStart, a Thursday is in calendar column $columnIndex",
  ({ weekStart, columnIndex }) => {
    const [firstWeek] = getCalendarWeeks(monthOf(TODAY), weekStart);
    expect(firstWeek.indexOf("2026-10-01")).toBe(columnIndex);
  },
);

test.each([
  { day: "2027-02-01", dayCount: 28, rowCount: 4 },
  { day: "2028-02-01", dayCount: 29, rowCount: 5 },
  { day: "2026-03-01", dayCount: 31, rowCount: 6 },
])(
  "the calendar of $day has $dayCount days in $rowCount rows",
  ({ day, dayCount, rowCount }) => {
    const weeks = getCalendarWeeks(monthOf(day), 1);
    expect(weeks).toHaveLength(rowCount);
    expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
  },
);
