import { RECENT_DAY_COUNT } from "../../training/building/chooseRegions";
import { addDays, toLocalDay } from "../../training/dates";
import type { ExerciseActivity } from "../../training/history/balance";
import type { Instant, LocalDay } from "../../training/types";
import type { Sql } from "../sql";
import { getDateRangeParams, IN_DATE_RANGE } from "./dateRanges";
import { IS_TRAINED } from "./journal";

export interface RecentTraining {
  /** The day of each workout, oldest first. */
  workoutDays: LocalDay[];
  activity: ExerciseActivity[];
}

const RECENT_WORKOUTS = `workouts INDEXED BY workouts_in_order WHERE ${IS_TRAINED} AND ${IN_DATE_RANGE}`;

/** Covers the `RECENT_DAY_COUNT` days up to `now`, and no workout that starts later. */
export async function readRecentTraining(
  sql: Sql,
  now: Instant,
): Promise<RecentTraining> {
  const today = toLocalDay(now);
  // After a flight west, a past workout can be dated tomorrow.
  const dateRange = {
    from: addDays(today, -RECENT_DAY_COUNT),
    to: addDays(today, 1),
  };
  const params = getDateRangeParams(dateRange, now);
  const workouts = await sql.all<{ localDay: LocalDay }>(
    `SELECT localDay FROM ${RECENT_WORKOUTS} ORDER BY localDay`,
    params,
  );
  const activity = await sql.all<ExerciseActivity>(
    `SELECT exerciseId, sum(countedSetCount) AS setCount, max(localDay) AS lastDay
     FROM exercise_totals INDEXED BY exercise_totals_by_workout
     WHERE workoutId IN (SELECT id FROM ${RECENT_WORKOUTS}) AND countedSetCount > 0
     GROUP BY exerciseId`,
    params,
  );
  return { workoutDays: workouts.map(({ localDay }) => localDay), activity };
}
