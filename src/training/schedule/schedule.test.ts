import { setTimeZone } from "../../../dev/testing/timeZone";
import { getDayStatus, getReminderTimes } from "./schedule";

const MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5];

afterEach(() => jest.restoreAllMocks());

describe("after a workout on Monday, January 5", () => {
  test.each([
    ["Monday is done", "2026-01-05", { kind: "done", nextDay: "2026-01-07" }],
    [
      "Tuesday is a rest day",
      "2026-01-06",
      { kind: "rest", nextDay: "2026-01-07" },
    ],
    ["Wednesday is due", "2026-01-07", { kind: "due" }],
    ["a missed Wednesday moves to Thursday", "2026-01-08", { kind: "due" }],
  ])("%s", (_name, today, expected) => {
    expect(getDayStatus(MONDAY_WEDNESDAY_FRIDAY, "2026-01-05", today)).toEqual(
      expected,
    );
  });

  test("without training days, Tuesday is due", () => {
    expect(getDayStatus([], "2026-01-05", "2026-01-06")).toEqual({
      kind: "due",
    });
  });
});

test("reminders keep their local time across a clock change", () => {
  setTimeZone("Europe/Berlin");
  const times = getReminderTimes(
    { weekdays: [0], reminderMinute: 18 * 60 },
    undefined,
    Date.parse("2026-03-21T12:00Z"),
  );
  expect(times.slice(0, 2)).toEqual([
    Date.parse("2026-03-22T18:00+01:00"),
    Date.parse("2026-03-29T18:00+02:00"),
  ]);
});

test("today's reminder is left out once its time has passed", () => {
  setTimeZone("UTC");
  const [first] = getReminderTimes(
    { weekdays: [1], reminderMinute: 8 * 60 },
    undefined,
    Date.parse("2026-01-05T12:00Z"),
  );
  expect(first).toBe(Date.parse("2026-01-12T08:00Z"));
});
