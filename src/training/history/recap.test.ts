import {
  countPlannedWorkouts,
  getComparisonRange,
  getPeriodRange,
} from "./recap";

test.each([
  ["week", "2026-03-04", "2026-04-01", "2026-02-23", "2026-03-01"],
  ["week", "2026-03-04", "2026-03-04", "2026-02-23", "2026-02-25"],
  ["month", "2026-02-10", "2026-03-01", "2026-01-01", "2026-01-31"],
  ["month", "2026-03-10", "2026-03-10", "2026-02-01", "2026-02-10"],
  ["month", "2026-03-30", "2026-03-30", "2026-02-01", "2026-02-28"],
])(
  "the %s of %s, seen on %s, is compared with %s to %s",
  (period, day, today, from, to) => {
    expect(
      getComparisonRange(period, getPeriodRange(period, day, 1), today),
    ).toEqual({ from, to });
  },
);

test.each([
  ["week", "2026-01-01", 3],
  ["week", "2026-03-07", 1],
  ["week", "2026-03-20", 0],
  ["month", "2026-01-01", 13],
])(
  "in the %s of March 4, three a week since %s are %d workouts",
  (period, startDay, expected) => {
    expect(
      countPlannedWorkouts(
        getPeriodRange(period, "2026-03-04", 1),
        3,
        startDay,
        0,
      ),
    ).toBe(expected);
  },
);

test.each([
  [4, 4],
  [5, 4],
])(
  "%d workouts in a week begun on its second day count against a plan of %d",
  (doneCount, expected) => {
    const week = getPeriodRange("week", "2026-03-04", 1);
    expect(countPlannedWorkouts(week, 4, "2026-03-03", doneCount)).toBe(
      expected,
    );
  },
);
