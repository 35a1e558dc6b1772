import { setTimeZone } from "../../../dev/testing/timeZone";
import { completeWhen, findTimingError, getTiming } from "./timing";

const NOON = Date.parse("2026-01-05T12:00+01:00");

beforeEach(() => setTimeZone("Europe/Berlin"));
afterEach(() => jest.restoreAllMocks());

test.each([
  [18, "startsInFuture"],
  [11.5, "endsInFuture"],
  [11.25, null],
])(
  "at noon, 45 minutes from hour %d today give the error %s",
  (hour, expected) => {
    expect(
      findTimingError(
        getTiming({ day: "2026-01-05", hour, minutes: 45 }),
        NOON,
      ),
    ).toBe(expected);
  },
);

test.each([
  ["yesterday defaults to the evening", { day: "2026-01-04" }, 18],
  [
    "today defaults to a workout that has just ended",
    { day: "2026-01-05" },
    11.25,
  ],
  ["an entered hour is never changed", { day: "2026-01-05", hour: 20 }, 20],
])("%s", (_name, entered, expectedHour) => {
  expect(completeWhen(entered, NOON).hour).toBe(expectedHour);
});
