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

/** "All time" starts with the first workout, but is never shorter than a month. */
export function spanOf(
  range: ChartRange,
  today: LocalDay,
  trained: DaySpan,
): DaySpan {
  // After a flight west, the latest workout can lie in tomorrow.
  const to = daysBetween(today, trained.to) === 1 ? trained.to : today;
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

export function daysPerPoint({ from, to }: DaySpan): number {
  return Math.ceil((daysBetween(from, to) + 1) / MAX_POINTS);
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
