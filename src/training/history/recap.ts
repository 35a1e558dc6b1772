import { sumBy } from "../../utils/collections";
import {
  addDays,
  countDaysBetween,
  startOfWeek,
  type WeekStart,
} from "../dates";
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

/** Returns the workouts that a program, followed since `startDay`, calls for in `dateRange`. */
export function countPlannedWorkouts(
  { from, to }: DateRange,
  workoutsPerWeek: number,
  startDay: LocalDay,
): number {
  const dayCount = countDaysBetween(startDay > from ? startDay : from, to) + 1;
  return Math.round((workoutsPerWeek * Math.max(0, dayCount)) / 7);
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
