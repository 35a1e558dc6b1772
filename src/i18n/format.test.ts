import { LANGUAGES } from "../catalog/types";
import { readTypedNumber } from "../training/typedNumber";
import { toKg } from "../training/equipment/weights";
import { createFormat } from "./format";

const pounds = createFormat("en", "lb");
const german = createFormat("de", "kg");

test("a weight reads in the user's units and language", () => {
  expect(pounds.weight(toKg(22.5, "lb"))).toBe("22.5 lb");
  expect(pounds.weight(0)).toBe("Bodyweight");
  expect(german.weight(22.5)).toBe("22,5 kg");
});

test("a dial's own decimals stay, and a conversion's are rounded", () => {
  expect(german.weight(11.25)).toBe("11,25 kg");
  expect(german.weight(toKg(25, "lb"))).toBe("11,3 kg");
  expect(pounds.weight(11.34)).toBe("25 lb");
});

test.each(LANGUAGES)("a weight shown in %s can be typed back", (language) => {
  const shown = createFormat(language, "lb").weightValue(toKg(52.5, "lb"));
  expect(readTypedNumber(shown)).toBe(52.5);
});

test("volume drops its decimal once it is in the thousands", () => {
  expect(pounds.volume(toKg(112.5, "lb"))).toBe("112.5 lb");
  expect(german.volume(12345.6)).toBe("12.346 kg");
});

test.each([
  [0, "0:00", "0 s"],
  [59.7, "0:59", "1 min"],
  [2400, "40:00", "40 min"],
  [3590, "59:50", "1 h"],
  [3905, "1:05:05", "1 h 5 min"],
])("%d seconds are %s and %s", (seconds, clock, duration) => {
  expect(pounds.clock(seconds)).toBe(clock);
  expect(pounds.duration(seconds)).toBe(duration);
});

test("days and times are those of the place where they happened", () => {
  expect(pounds.day("2026-10-06")).toBe("Oct 6, 2026");
  expect(german.day("2026-10-06", "weekdayLong")).toBe("Dienstag, 6. Oktober");
  expect(german.time(Date.parse("2026-10-05T22:30Z"), 120)).toMatch(/^0?0:30$/);
});

test("a region's habits apply within the language", () => {
  expect(createFormat("en", "kg", "en-GB").day("2026-10-06")).toBe(
    "6 Oct 2026",
  );
});

test("a tie rounds up even where Intl rounds half to even, as on iOS", () => {
  const { NumberFormat } = Intl;
  const spy = jest
    .spyOn(Intl, "NumberFormat")
    .mockImplementation(
      (locale, options) =>
        new NumberFormat(locale, { ...options, roundingMode: "halfEven" }),
    );
  const format = createFormat("en", "kg");
  const results = [format.volume(1012.5), format.percent(0.125)];
  spy.mockRestore();
  expect(results).toEqual(["1,013 kg", "13%"]);
});

test.each([
  [0.075, "8%"],
  [0.145, "15%"],
  [-0.075, "-8%"],
])(
  "the tie %d, which is inexact in binary, reads as %s",
  (fraction, expected) => {
    expect(pounds.percent(fraction)).toBe(expected);
  },
);

test.each([
  ["en-US", true, /^00:05$/],
  ["en-GB", false, /^12:05\sam$/],
  ["en-US", null, /^12:05\sAM$/],
])(
  "a time in %s follows the 24-hour setting %s",
  (locale, uses24HourClock, expected) => {
    const format = createFormat("en", "kg", locale, uses24HourClock);
    expect(format.time(Date.UTC(2026, 0, 5, 0, 5), 0)).toMatch(expected);
  },
);

test("a weight has no grouping separator, which an input would read as a decimal one", () => {
  expect(createFormat("en", "kg").weightValue(1010)).toBe("1010");
});
