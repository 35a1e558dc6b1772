import {
  CHART_RANGES,
  countElapsedWeeks,
  getCalendarWeeks,
  getChartDateRange,
  getInitialMonth,
  getMonthRange,
  getInitialRange,
  getWeekBars,
} from "./trends";

const TODAY = "2026-10-06";
const OLD_HISTORY = { from: "2017-06-23", to: "2020-08-03" };

test("the range all ends today while the user is active", () => {
  expect(
    getChartDateRange(
      "all",
      TODAY,
      { from: "2025-01-01", to: "2026-09-06" },
      0,
    ),
  ).toEqual({ from: "2024-12-29", to: TODAY });
});

test("the range all ends at the latest workout after a month of inactivity", () => {
  expect(getChartDateRange("all", TODAY, OLD_HISTORY, 0)).toEqual({
    from: "2017-06-18",
    to: OLD_HISTORY.to,
  });
});

test("a fixed range ends today however old the history is", () => {
  expect(getChartDateRange("1m", TODAY, OLD_HISTORY, 0)).toEqual({
    from: "2026-09-06",
    to: TODAY,
  });
});

test.each(CHART_RANGES)(
  "the range %s starts with its first weekly bar",
  (range) => {
    const dateRange = getChartDateRange(range, TODAY, OLD_HISTORY, 1);
    expect(getWeekBars(dateRange, 1).from).toBe(dateRange.from);
  },
);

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
    const [firstWeek] = getCalendarWeeks(getMonthRange(TODAY), weekStart);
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
    const weeks = getCalendarWeeks(getMonthRange(day), 1);
    expect(weeks).toHaveLength(rowCount);
    expect(weeks.flat().filter(Boolean)).toHaveLength(dayCount);
  },
);

test.each([
  ["2026-01-06", 1],
  ["2026-02-02", 4 + 1 / 7],
  ["2026-02-08", 5],
])(
  "on %s, a weekly average since January 5 covers %d weeks",
  (today, expected) => {
    const weekBars = getWeekBars({ from: "2025-11-03", to: today }, 1);
    expect(
      countElapsedWeeks(weekBars, { from: "2026-01-05", to: today }, today),
    ).toBeCloseTo(expected);
  },
);

test("a week without a workout yet does not lower the weekly average", () => {
  const today = "2026-01-13";
  const weekBars = getWeekBars({ from: "2025-11-03", to: today }, 1);
  const trained = { from: "2026-01-05", to: "2026-01-09" };
  expect(countElapsedWeeks(weekBars, trained, today)).toBe(1);
});

test.each([
  ["2026-02-20", "1m"],
  ["2026-01-20", "all"],
  ["2025-10-20", "3m"],
])("on March 1, a history since %s opens at %s", (from, expected) => {
  const today = "2026-03-01";
  expect(getInitialRange(today, { from, to: today })).toBe(expected);
});
