import { findCatalogProgram } from "../../catalog/programs";
import { DAY, countDaysBetween } from "../dates";
import type { Instant, LocalDay } from "../types";
import type { Enrollment, StoredEnrollment } from "./types";

const MAX_INACTIVITY_MS = 14 * DAY;

export type DayState = "locked" | "available" | "done";

export function createEnrollment(
  id: string,
  programId: string,
  now: Instant,
): StoredEnrollment {
  return { id, programId, status: "active", startedAt: now, resumedAt: now };
}

/** Whether `enrollment` is active or paused. */
export function isInProgress(enrollment: StoredEnrollment | null): boolean {
  return enrollment?.status === "active" || enrollment?.status === "paused";
}

/** Returns the day after the highest done day. */
export function getDueDay(enrollment: Enrollment | null): number {
  return (enrollment?.doneDays.at(-1)?.day ?? 0) + 1;
}

export function isFinalDay(programId: string, day: number): boolean {
  return findCatalogProgram(programId)?.days.length === day;
}

function isDayDone({ doneDays }: Enrollment, day: number): boolean {
  return doneDays.some((doneDay) => doneDay.day === day);
}

/** Whether saving a workout of `day` completes that day. */
export function isDayOpen(enrollment: Enrollment, day: number): boolean {
  if (enrollment.status === "abandoned" || isDayDone(enrollment, day))
    return false;
  return enrollment.status === "completed" || day <= getDueDay(enrollment);
}

/** A paused enrollment has no available day until it is resumed. */
export function getDayState(
  enrollment: Enrollment | null,
  day: number,
): DayState {
  if (!enrollment) return "locked";
  if (isDayDone(enrollment, day)) return "done";
  return enrollment.status !== "paused" && isDayOpen(enrollment, day)
    ? "available"
    : "locked";
}

/** Whether to ask "resume or restart". */
export function hasLapsed(
  { status, resumedAt, lastWorkoutAt }: Enrollment,
  now: Instant,
): boolean {
  const lastActiveAt = Math.max(resumedAt, lastWorkoutAt ?? resumedAt);
  return status === "active" && now - lastActiveAt > MAX_INACTIVITY_MS;
}

/** Training today would leave no rest day since the last workout. */
export function isBackToBack(lastDay: LocalDay, today: LocalDay): boolean {
  return countDaysBetween(lastDay, today) <= 1;
}
