import { groupBy } from "../utils/collections";
import { DAY, daysBetween } from "./dates";
import { countsForRecords } from "./totals";
import type {
  ChallengeLift,
  Enrollment,
  Instant,
  LocalDay,
  LoggedSet,
} from "./types";

export const CHALLENGE_LENGTH = 18;
export const DAYS_PER_WEEK = 3;
const LONGEST_PAUSE = 14 * DAY;

export type DayState = "locked" | "available" | "done";

export function newEnrollment(id: string, now: Instant): Enrollment {
  return {
    id,
    startedAt: now,
    currentDay: 1,
    status: "active",
    lastActiveAt: now,
  };
}

export function dayState(enrollment: Enrollment | null, day: number): DayState {
  if (!enrollment || enrollment.status === "abandoned") return "locked";
  if (enrollment.status === "completed" || day < enrollment.currentDay)
    return "done";
  return day === enrollment.currentDay ? "available" : "locked";
}

export function withDayDone(enrollment: Enrollment): Enrollment {
  return enrollment.currentDay === CHALLENGE_LENGTH
    ? { ...enrollment, status: "completed" }
    : { ...enrollment, currentDay: enrollment.currentDay + 1 };
}

export function withActivity(enrollment: Enrollment, at: Instant): Enrollment {
  return { ...enrollment, lastActiveAt: Math.max(enrollment.lastActiveAt, at) };
}

/** Whether to ask "resume or restart". */
export function hasLapsed(enrollment: Enrollment, now: Instant): boolean {
  return (
    enrollment.status === "active" &&
    now - enrollment.lastActiveAt > LONGEST_PAUSE
  );
}

/** Each exercise's heaviest set, with the most reps at that weight. */
export function bestLifts(sets: readonly LoggedSet[]): ChallengeLift[] {
  const byExercise = groupBy(
    sets.filter(countsForRecords),
    (set) => set.exerciseId,
  );
  return [...byExercise.values()].map((ofExercise) => {
    const [{ exerciseId, reps, weightKg }] = ofExercise.sort(
      (a, b) => b.weightKey - a.weightKey || b.reps - a.reps,
    );
    return { exerciseId, reps, weightKg };
  });
}

export function daysDone(enrollment: Enrollment | null): number {
  if (enrollment?.status === "completed") return CHALLENGE_LENGTH;
  return enrollment?.status === "active" ? enrollment.currentDay - 1 : 0;
}

export function weekOf(day: number): number {
  return Math.ceil(day / DAYS_PER_WEEK);
}

export function phaseOf(week: number): "foundation" | "strength" | "peak" {
  if (week <= 2) return "foundation";
  return week <= 4 ? "strength" : "peak";
}

/** Training today would leave no rest day since the last workout. */
export function isBackToBack(lastDay: LocalDay, today: LocalDay): boolean {
  return daysBetween(lastDay, today) <= 1;
}
