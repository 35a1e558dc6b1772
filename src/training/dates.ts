import type { Instant, LocalDay } from "./types";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The first day of the week, from 0 for Sunday to 6 for Saturday. */
export type WeekStart = number;

/** Minutes east of UTC in the device's time zone at that instant. */
export function getUtcOffset(instant: Instant): number {
  // Subtracting from 0 avoids the -0 that negation gives in UTC.
  return 0 - Math.round(new Date(instant).getTimezoneOffset());
}

/** Like `getUtcOffset`, for `localTime`: a wall-clock time encoded as a UTC timestamp. */
export function getUtcOffsetAtLocalTime(localTime: number): number {
  return getUtcOffset(localTime - getUtcOffset(localTime) * MINUTE);
}

export function toLocalDay(
  instant: Instant,
  utcOffsetMin: number = getUtcOffset(instant),
): LocalDay {
  return new Date(instant + utcOffsetMin * MINUTE).toISOString().slice(0, 10);
}

// Day arithmetic runs in UTC, where no clock change makes a day short or long.

export function addDays(day: LocalDay, count: number): LocalDay {
  return toLocalDay(Date.parse(day) + count * DAY, 0);
}

export function listDays(from: LocalDay, count: number): LocalDay[] {
  return Array.from({ length: count }, (_, index) => addDays(from, index));
}

export function countDaysBetween(from: LocalDay, to: LocalDay): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function startOfWeek(day: LocalDay, weekStart: WeekStart): LocalDay {
  return addDays(day, -((new Date(day).getUTCDay() - weekStart + 7) % 7));
}
