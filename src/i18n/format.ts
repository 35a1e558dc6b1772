import type { Language, Units } from "../catalog/types";
import { MINUTE, getUtcOffset } from "../training/dates";
import type { Instant, LocalDay } from "../training/types";
import { fromKg, isSameWeight } from "../training/equipment/weights";
import { memoize } from "../utils/memoize";
import { getTranslator } from "./index";
import { createSetFormat, type SetFormat } from "./setFormat";

const DATE_STYLES = {
  /** Oct 6 */
  short: { day: "numeric", month: "short" },
  /** Oct 6, 2026 */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** October 6, 2026 */
  long: { day: "numeric", month: "long", year: "numeric" },
  /** Tue, Oct 6 */
  weekdayShort: { weekday: "short", day: "numeric", month: "short" },
  /** Tuesday, October 6 */
  weekdayLong: { weekday: "long", day: "numeric", month: "long" },
  /** Tue, Oct 6, 2026 */
  full: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "long" },
  weekdayInitial: { weekday: "narrow" },
  month: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
export type DayStyle = Exclude<DateStyle, "time">;

/** Weights go in as kilograms and come out in the user's units. */
export interface Format extends SetFormat {
  language: Language;
  /** A BCP 47 tag. */
  locale: string;
  units: Units;
  number: (value: number, maxDecimals?: number) => string;
  /** 0.25 as 25% */
  percent: (fraction: number) => string;
  /** +25%, −3% or 0% */
  percentChange: (fraction: number) => string;
  /** 22.5 */
  weightValue: (weightKg: number) => string;
  /** 22.5 lb, or Bodyweight */
  weight: (weightKg: number) => string;
  /** 1,250 */
  volumeValue: (volumeKg: number) => string;
  /** 1,250 lb */
  volume: (volumeKg: number) => string;
  /** 1:05, or 1:01:05 */
  clock: (seconds: number) => string;
  /** 45 s, 40 min, or 1 h 5 min */
  duration: (seconds: number) => string;
  /** 120 kcal */
  calories: (kcal: number) => string;
  day: (day: LocalDay, style?: DayStyle) => string;
  /** Oct 4 – Oct 10, with the years unless both days are in the year of `today`. */
  dayRange: (from: LocalDay, to: LocalDay, today: LocalDay) => string;
  /** The time on the clock of the place where it happened. */
  time: (instant: Instant, utcOffsetMin?: number) => string;
}

function clock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return [...(hours > 0 ? [hours] : []), minutes, whole % 60]
    .map((part, index) => String(part).padStart(index === 0 ? 1 : 2, "0"))
    .join(":");
}

/** On iOS, `Intl.NumberFormat` would round a tie to the even digit. */
function roundHalfUp(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // `toPrecision` removes the floating-point error that puts 0.145 * 100 below 14.5.
  const scaledValue = Number((Math.abs(value) * scale).toPrecision(15));
  return (Math.sign(value) * Math.round(scaledValue)) / scale;
}

/**
 * `locale` adds a region's conventions, such as en-GB's, to `language`.
 * `uses24HourClock` is the phone's setting; null follows `locale`.
 */
export function createFormat(
  language: Language,
  units: Units,
  locale: string = language,
  uses24HourClock: boolean | null = null,
): Format {
  const hourCycle = uses24HourClock ? "h23" : "h12";
  const t = getTranslator(language, "common");
  // Intl formatters are expensive to construct.
  const numbers = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  // A weight is also shown in inputs, where a grouping separator would be read as a decimal one.
  const weights = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale, {
        maximumFractionDigits,
        useGrouping: false,
      }),
  );
  const percents = memoize(
    (style: "percent") => new Intl.NumberFormat(locale, { style }),
  );
  // Dates are written in UTC, so that the device's time zone cannot shift them.
  const dates = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        ...(uses24HourClock !== null && { hourCycle }),
        timeZone: "UTC",
      }),
  );

  function number(value: number, maxDecimals = 0): string {
    return numbers(maxDecimals).format(roundHalfUp(value, maxDecimals));
  }

  function percent(fraction: number): string {
    return percents("percent").format(roundHalfUp(fraction, 2));
  }

  function percentChange(fraction: number): string {
    const text = percent(Math.abs(fraction));
    if (roundHalfUp(fraction, 2) === 0) return text;
    return `${fraction > 0 ? "+" : "−"}${text}`;
  }

  function weightValue(weightKg: number): string {
    const value = fromKg(weightKg, units);
    // A dial's 11.25 keeps both decimals; a converted 11.3398 needs only one.
    const isExact = Math.abs(value - Number(value.toFixed(2))) < 1e-6;
    const maxDecimals = isExact ? 2 : 1;
    return weights(maxDecimals).format(roundHalfUp(value, maxDecimals));
  }

  function weight(weightKg: number): string {
    return isSameWeight(weightKg, 0)
      ? t("bodyweight")
      : `${weightValue(weightKg)} ${units}`;
  }

  function volumeValue(volumeKg: number): string {
    const value = fromKg(volumeKg, units);
    return number(value, value < 1000 ? 1 : 0);
  }

  function duration(seconds: number): string {
    if (Math.round(seconds) < 60) return `${number(seconds)} s`;
    const total = Math.round(seconds / 60);
    const minutes = t("minutes", { minutes: total % 60 });
    if (total < 60) return minutes;
    const hours = t("hours", { hours: number(Math.floor(total / 60)) });
    return total % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  function day(localDay: LocalDay, style: DayStyle = "medium"): string {
    return dates(style).format(Date.parse(localDay));
  }

  function dayRange(from: LocalDay, to: LocalDay, today: LocalDay): string {
    const year = to.slice(0, 4);
    const isOneYear = from.startsWith(year);
    const end = day(
      to,
      isOneYear && today.startsWith(year) ? "short" : "medium",
    );
    if (from === to) return end;
    return `${day(from, isOneYear ? "short" : "medium")} – ${end}`;
  }

  return {
    language,
    locale,
    units,
    number,
    percent,
    percentChange,
    weightValue,
    weight,
    volumeValue,
    volume: (volumeKg) => `${volumeValue(volumeKg)} ${units}`,
    ...createSetFormat(language, { number, weight, clock }),
    clock,
    duration,
    calories: (kcal) => `${number(kcal)} kcal`,
    day,
    dayRange,
    time: (instant, utcOffsetMin = getUtcOffset(instant)) =>
      dates("time").format(instant + utcOffsetMin * MINUTE),
  };
}
