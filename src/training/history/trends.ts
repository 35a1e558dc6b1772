import type { LoadType } from "../../catalog/types";
import { groupBy } from "../../utils/collections";
import {
  addDays,
  countDaysBetween,
  startOfWeek,
  type WeekStart,
} from "../dates";
import type { LocalDay, PersonalRecord } from "../types";

export const CHART_RANGES = ["1m", "3m", "6m", "1y", "all"] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

/** Whole weeks, to which a range adds the current one. */
const RANGE_DAYS = { "1m": 28, "3m": 91, "6m": 182, "1y": 364 };
/** A history up to this long would leave much of a three-month chart empty. */
const SHORT_HISTORY_DAYS = 70;
const INACTIVE_AFTER_DAYS = 30;

/** However long the history, a chart draws no more than this. */
export const MAX_POINTS = 60;

export type ChartMetric =
  "weight" | "assistance" | "oneRepMax" | "volume" | "reps" | "seconds";

/** Returns the metrics that say something about an exercise with `records`, the most telling first. */
export function getChartMetrics(
  records: readonly PersonalRecord[],
  loadType: LoadType,
): ChartMetric[] {
  const metrics = records.flatMap(({ kind, weightKey }): ChartMetric[] => {
    switch (kind) {
      case "max_weight":
        return ["weight", "oneRepMax"];
      case "max_volume":
        return ["volume"];
      case "min_assistance":
        return ["assistance", "reps"];
      case "max_reps_at_weight":
        return weightKey === 0 ? ["reps"] : [];
      case "max_duration_at_weight":
        return weightKey === 0
          ? ["seconds"]
          : ["seconds", loadType === "assisted" ? "assistance" : "weight"];
    }
  });
  return [...new Set(metrics)];
}

const WORK_METRICS = ["volumeKg", "repCount", "holdSec"] as const;
export type WorkMetric = (typeof WORK_METRICS)[number];

/** Volume or, if `totals` have none, as with bodyweight training, reps or else hold time. */
export function getWorkMetric(
  totals: readonly Record<WorkMetric, number>[],
): WorkMetric {
  return (
    WORK_METRICS.find((metric) => totals.some((total) => total[metric] > 0)) ??
    "volumeKg"
  );
}

/** Both days are part of it. */
export interface DateRange {
  from: LocalDay;
  to: LocalDay;
}

export interface DayValue {
  day: LocalDay;
  value: number;
}

/** `today`, or tomorrow if a flight west has put `latestDay` there. */
export function getCalendarEnd(today: LocalDay, latestDay: LocalDay): LocalDay {
  return countDaysBetween(today, latestDay) === 1 ? latestDay : today;
}

function isInactive(today: LocalDay, latestDay: LocalDay): boolean {
  return countDaysBetween(latestDay, today) > INACTIVE_AFTER_DAYS;
}

/**
 * Every range starts with a week, so that weekly and daily figures cover the same days.
 * The range "all" includes `trained.from` and at least a month. After a month of
 * inactivity it ends at `trained.to`, so that old history fills the chart.
 */
export function getChartDateRange(
  range: ChartRange,
  today: LocalDay,
  trained: DateRange,
  weekStart: WeekStart,
): DateRange {
  const to =
    range === "all" && isInactive(today, trained.to)
      ? trained.to
      : getCalendarEnd(today, trained.to);
  const days =
    range === "all"
      ? Math.max(RANGE_DAYS["1m"], countDaysBetween(trained.from, to))
      : RANGE_DAYS[range];
  return { from: startOfWeek(addDays(to, -days), weekStart), to };
}

/** Three months, unless the history is much shorter or three months hold none of it. */
export function getInitialRange(
  today: LocalDay,
  trained: DateRange,
): ChartRange {
  const historyDayCount = countDaysBetween(trained.from, today);
  if (historyDayCount <= RANGE_DAYS["1m"]) return "1m";
  if (historyDayCount <= SHORT_HISTORY_DAYS) return "all";
  return countDaysBetween(trained.to, today) <= RANGE_DAYS["3m"] ? "3m" : "all";
}

/** Reserves two of MAX_POINTS for the first and the latest day. */
export function getDaysPerPoint({ from, to }: DateRange): number {
  return Math.ceil((countDaysBetween(from, to) + 1) / (MAX_POINTS - 2));
}

/** Beyond MAX_POINTS, keeps the first of `points` and the last of each interval of days. */
export function downsamplePoints(points: readonly DayValue[]): DayValue[] {
  const [first, ...rest] = points;
  const last = rest.at(-1);
  if (!first || !last || points.length <= MAX_POINTS) return [...points];
  const dayCount = getDaysPerPoint({ from: first.day, to: last.day });
  const intervals = groupBy(rest, ({ day }) =>
    Math.floor(countDaysBetween(first.day, day) / dayCount),
  );
  return [first, ...[...intervals.values()].flatMap((each) => each.slice(-1))];
}

/** A date range widened to whole weeks and cut into bars. The last bar may be short. */
export interface WeekBars extends DateRange {
  weeks: number;
  weeksPerBar: number;
}

export function getWeekBars(
  dateRange: DateRange,
  weekStart: WeekStart,
): WeekBars {
  const from = startOfWeek(dateRange.from, weekStart);
  const to = addDays(startOfWeek(dateRange.to, weekStart), 6);
  const weeks = (countDaysBetween(from, to) + 1) / 7;
  return { from, to, weeks, weeksPerBar: Math.ceil(weeks / MAX_POINTS) };
}

/** Each bar's volume per week, from its total. A bar without training is zero. */
export function getWeeklyVolumes(
  { from, weeks, weeksPerBar }: WeekBars,
  totals: ReadonlyMap<number, number>,
): DayValue[] {
  return Array.from({ length: Math.ceil(weeks / weeksPerBar) }, (_, bar) => {
    const weeksBefore = bar * weeksPerBar;
    return {
      day: addDays(from, weeksBefore * 7),
      value:
        (totals.get(bar) ?? 0) / Math.min(weeksPerBar, weeks - weeksBefore),
    };
  });
}

/**
 * Returns the divisor of a weekly average. It has no week before `trained.from` and
 * no day after `today`, and the current week counts from its first workout.
 */
export function countElapsedWeeks(
  { to, weeks }: WeekBars,
  trained: DateRange,
  today: LocalDay,
): number {
  const weekCount = Math.ceil((countDaysBetween(trained.from, to) + 1) / 7);
  const isWeekUnstarted = today <= to && countDaysBetween(trained.to, to) >= 7;
  const omittedDayCount = isWeekUnstarted
    ? 7
    : Math.max(0, countDaysBetween(today, to));
  return Math.max(1, Math.min(weeks, weekCount) - omittedDayCount / 7);
}

export function getMonthRange(day: LocalDay): DateRange {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

/** The rows of a month's calendar. A cell outside `month` is null. */
export function getCalendarWeeks(
  month: DateRange,
  weekStart: WeekStart,
): (LocalDay | null)[][] {
  const { from, weeks } = getWeekBars(month, weekStart);
  return Array.from({ length: weeks }, (_row, rowIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const day = addDays(from, 7 * rowIndex + columnIndex);
      return day >= month.from && day <= month.to ? day : null;
    }),
  );
}

/** The current month or, after a month of inactivity, the month of `latestDay`. */
export function getInitialMonth(
  today: LocalDay,
  latestDay: LocalDay,
): DateRange {
  return getMonthRange(
    isInactive(today, latestDay) ? latestDay : getCalendarEnd(today, latestDay),
  );
}
