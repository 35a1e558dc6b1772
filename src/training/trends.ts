import { addDays, daysBetween, startOfWeek, type WeekStart } from "./dates";
import { clamp } from "./limits";
import type { LocalDay } from "./types";

export const CHART_RANGES = ["1m", "3m", "6m", "1y", "all"] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAYS = { "1m": 30, "3m": 91, "6m": 182, "1y": 365 };

/** However long the history, a chart draws no more than this. */
export const MAX_POINTS = 60;

export type Metric = "weight" | "oneRepMax" | "volume" | "reps";

/** Both days are part of it. */
export interface DaySpan {
  from: LocalDay;
  to: LocalDay;
}

export interface DayValue {
  day: LocalDay;
  value: number;
}

/** `today`, or tomorrow if a flight west has put `latestDay` there. */
export function getCalendarEnd(today: LocalDay, latestDay: LocalDay): LocalDay {
  return daysBetween(today, latestDay) === 1 ? latestDay : today;
}

function isInactive(today: LocalDay, latestDay: LocalDay): boolean {
  return daysBetween(latestDay, today) > RANGE_DAYS["1m"];
}

/**
 * The range "all" starts at `trained.from` and covers at least a month. After a
 * month of inactivity it ends at `trained.to`, so that old history fills the chart.
 */
export function getChartSpan(
  range: ChartRange,
  today: LocalDay,
  trained: DaySpan,
): DaySpan {
  const to =
    range === "all" && isInactive(today, trained.to)
      ? trained.to
      : getCalendarEnd(today, trained.to);
  const days =
    range === "all"
      ? Math.max(RANGE_DAYS["1m"], daysBetween(trained.from, to))
      : RANGE_DAYS[range];
  return { from: addDays(to, -days), to };
}

/** Three months, unless one holds everything or three hold nothing. */
export function openingRange(today: LocalDay, trained: DaySpan): ChartRange {
  if (daysBetween(trained.from, today) <= RANGE_DAYS["1m"]) return "1m";
  return daysBetween(trained.to, today) <= RANGE_DAYS["3m"] ? "3m" : "all";
}

/** Reserves two of MAX_POINTS for the first and the latest day. */
export function getDaysPerPoint({ from, to }: DaySpan): number {
  return Math.ceil((daysBetween(from, to) + 1) / (MAX_POINTS - 2));
}

/** A span widened to whole weeks and cut into bars. The last bar may be short. */
export interface WeekBars extends DaySpan {
  weeks: number;
  weeksPerBar: number;
}

export function weekBarsOf(span: DaySpan, weekStart: WeekStart): WeekBars {
  const from = startOfWeek(span.from, weekStart);
  const to = addDays(startOfWeek(span.to, weekStart), 6);
  const weeks = (daysBetween(from, to) + 1) / 7;
  return { from, to, weeks, weeksPerBar: Math.ceil(weeks / MAX_POINTS) };
}

/** Each bar's volume per week, from its total. A bar without training is zero. */
export function weeklyVolumes(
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

/** The weeks that an average is taken over: none from before the first workout. */
export function weeksSince(
  firstDay: LocalDay,
  { to, weeks }: WeekBars,
): number {
  return clamp(Math.ceil((daysBetween(firstDay, to) + 1) / 7), {
    min: 1,
    max: weeks,
  });
}

export function monthOf(day: LocalDay): DaySpan {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

/** The rows of a month's calendar. A cell outside `month` is null. */
export function getCalendarWeeks(
  month: DaySpan,
  weekStart: WeekStart,
): (LocalDay | null)[][] {
  const { from, weeks } = weekBarsOf(month, weekStart);
  return Array.from({ length: weeks }, (_row, rowIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const day = addDays(from, 7 * rowIndex + columnIndex);
      return day >= month.from && day <= month.to ? day : null;
    }),
  );
}

/** The current month or, after a month of inactivity, the month of `latestDay`. */
export function getInitialMonth(today: LocalDay, latestDay: LocalDay): DaySpan {
  return monthOf(
    isInactive(today, latestDay) ? latestDay : getCalendarEnd(today, latestDay),
  );
}
