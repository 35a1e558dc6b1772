import { addDays, startOfWeek, type WeekStart } from "../dates";
import type { LocalDay } from "../types";
import {
  getCalendarEnd,
  getInitialMonth,
  getMonthRange,
  type DateRange,
} from "./trends";

export type CalendarUnit = "week" | "month";

/** The week or the month that holds `day`. */
export function getCalendarRange(
  day: LocalDay,
  unit: CalendarUnit,
  weekStart: WeekStart,
): DateRange {
  if (unit === "month") return getMonthRange(day);
  const from = startOfWeek(day, weekStart);
  return { from, to: addDays(from, 6) };
}

/** Today or, after a month of inactivity, `latestDay`. */
export function getInitialDay(today: LocalDay, latestDay: LocalDay): LocalDay {
  return getInitialMonth(today, latestDay).to < today
    ? latestDay
    : getCalendarEnd(today, latestDay);
}
