import { sumBy } from "../../utils/collections";
import {
  addDays,
  countDaysBetween,
  startOfWeek,
  type WeekStart,
} from "../dates";
import { clamp } from "../limits";
import type { LocalDay, Workout, WorkoutTotals } from "../types";
import { getKnownDurationSec } from "./pastWorkouts";
import { getMonthRange, type DateRange } from "./trends";

export const RECAP_PERIODS = ["week", "month"] as const;
export type RecapPeriod = (typeof RECAP_PERIODS)[number];

export interface PeriodTotals extends Omit<WorkoutTotals, "caloriesEst"> {
  workoutCount: number;
  durationSec: number;
}

/** Returns the week or month that contains `day`. */
export function getPeriodRange(
  period: RecapPeriod,
  day: LocalDay,
  weekStart: WeekStart,
): DateRange {
  if (period === "month") return getMonthRange(day);
  const from = startOfWeek(day, weekStart);
  return { from, to: addDays(from, 6) };
}

/** Returns the period before `dateRange`. While that is still running, only as many days of it as have begun. */
export function getComparisonRange(
  period: RecapPeriod,
  dateRange: DateRange,
  today: LocalDay,
): DateRange {
  const to = addDays(dateRange.from, -1);
  const from = period === "month" ? getMonthRange(to).from : addDays(to, -6);
  const matchingDay = addDays(from, countDaysBetween(dateRange.from, today));
  const isPartial = today < dateRange.to && matchingDay < to;
  return { from, to: isPartial ? matchingDay : to };
}

/**
 * Returns the workouts that a plan, followed since `startDay`, calls for in `dateRange`.
 * A late start asks for fewer, but `doneCount` exceeds only the whole period's plan.
 */
export function countPlannedWorkouts(
  { from, to }: DateRange,
  workoutsPerWeek: number,
  startDay: LocalDay,
  doneCount: number,
): number {
  if (startDay > to) return 0;
  const countSince = (day: LocalDay): number =>
    Math.round((workoutsPerWeek * (countDaysBetween(day, to) + 1)) / 7);
  return clamp(doneCount, {
    min: countSince(startDay > from ? startDay : from),
    max: countSince(from),
  });
}

export function sumWorkouts(workouts: readonly Workout[]): PeriodTotals {
  return {
    workoutCount: workouts.length,
    durationSec: sumBy(
      workouts,
      (workout) => getKnownDurationSec(workout) ?? 0,
    ),
    setCount: sumBy(workouts, (workout) => workout.setCount),
    repCount: sumBy(workouts, (workout) => workout.repCount),
    holdSec: sumBy(workouts, (workout) => workout.holdSec),
    volumeKg: sumBy(workouts, (workout) => workout.volumeKg),
  };
}
