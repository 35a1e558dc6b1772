import {
  addDays,
  getUtcOffsetAtLocalTime,
  HOUR,
  listDays,
  toLocalDay,
  MINUTE,
} from "../dates";
import type { Range } from "../limits";
import type { Instant, LocalDay } from "../types";

export const MINUTE_OF_DAY: Range = { min: 0, max: 24 * 60 - 1 };

/** Reminders stop for someone who has not opened the app for this long. iOS keeps at most 64. */
const REMINDER_DAY_COUNT = 28;

/** From a workout's last change to the reminder to save it. */
export const UNSAVED_REMINDER_DELAY_MS = HOUR;

export interface Schedule {
  /** The training days, from 0 for Sunday to 6 for Saturday. It may be empty. */
  weekdays: number[];
  /** Minutes after local midnight. */
  reminderMinute: number;
  remindsToTrain: boolean;
  remindsToSave: boolean;
  /** The user answered Home's offer of notifications on this phone. */
  hasAnsweredOffer: boolean;
}

export const DEFAULT_SCHEDULE: Schedule = {
  weekdays: [],
  reminderMinute: 18 * 60,
  remindsToTrain: true,
  remindsToSave: true,
  hasAnsweredOffer: false,
};

export function getWeekday(day: LocalDay): number {
  return new Date(day).getUTCDay();
}

export function isTrainingDay(
  weekdays: readonly number[],
  day: LocalDay,
): boolean {
  return weekdays.includes(getWeekday(day));
}

/** `nextDay` is the next training day, if the user has chosen any. */
export type DayStatus =
  { kind: "due" } | { kind: "done" | "rest"; nextDay: LocalDay | undefined };

/** A workout is due from the first training day after `lastWorkoutDay` on, so a missed day moves to today. */
export function getDayStatus(
  weekdays: readonly number[],
  lastWorkoutDay: LocalDay | undefined,
  today: LocalDay,
): DayStatus {
  if (!lastWorkoutDay) return { kind: "due" };
  const nextDay = listDays(addDays(lastWorkoutDay, 1), 7).find((day) =>
    isTrainingDay(weekdays, day),
  );
  if (lastWorkoutDay >= today) return { kind: "done", nextDay };
  return nextDay && nextDay > today
    ? { kind: "rest", nextDay }
    : { kind: "due" };
}

/** Returns the coming reminders, in the device's time zone. A day that has had a workout gets none. */
export function getReminderTimes(
  { weekdays, reminderMinute }: Pick<Schedule, "weekdays" | "reminderMinute">,
  lastWorkoutDay: LocalDay | undefined,
  now: Instant,
): Instant[] {
  return listDays(toLocalDay(now), REMINDER_DAY_COUNT)
    .filter((day) => isTrainingDay(weekdays, day) && day !== lastWorkoutDay)
    .map((day) => Date.parse(day) + reminderMinute * MINUTE)
    .map((localTime) => localTime - getUtcOffsetAtLocalTime(localTime) * MINUTE)
    .filter((instant) => instant > now);
}
