import { DAY } from "../../training/dates";
import {
  LEVEL_WORKOUT_COUNT,
  STATUS_WORKOUT_COUNT,
} from "../../training/history/liftTrend";
import {
  getStrengthTrend,
  type StrengthTrend,
} from "../../training/history/strength";
import type { DateRange } from "../../training/history/trends";
import type { TrendSet } from "../../training/history/trendSets";
import type { Instant } from "../../training/types";
import type { Sql } from "../sql";
import { getDateRangeParams, IN_DATE_RANGE } from "./dateRanges";
import { readExerciseMetadata } from "./exerciseMetadata";
import { LOGGED_EXERCISES } from "./trends";

const SAMPLE_COUNT = 16;

const START_TIMES = `SELECT startedAt FROM exercise_totals
  WHERE exerciseId = logged.id AND trendWeightKg IS NOT NULL`;

/**
 * Reads a bounded number of sets per lift, oldest first: the last ones before `dateRange`,
 * the first and the last ones in it, and the latest at each of `sampleTimes`.
 */
export function readTrendSets(
  sql: Sql,
  dateRange: DateRange,
  sampleTimes: readonly Instant[] = [],
): Promise<TrendSet[]> {
  return sql.all(
    `${LOGGED_EXERCISES}
     SELECT t.exerciseId, t.localDay AS day,
       t.trendReps AS reps, t.trendSeconds AS seconds, t.trendWeightKg AS weightKg
     FROM logged CROSS JOIN exercise_totals AS t
     WHERE t.exerciseId = logged.id AND t.trendWeightKg IS NOT NULL AND t.startedAt IN (
       SELECT * FROM (${START_TIMES} AND localDay < ?1 AND startedAt < ?3 + ${2 * DAY}
         ORDER BY startedAt DESC LIMIT ${LEVEL_WORKOUT_COUNT})
       UNION ALL SELECT * FROM (${START_TIMES} AND ${IN_DATE_RANGE}
         ORDER BY startedAt LIMIT ${LEVEL_WORKOUT_COUNT})
       UNION ALL SELECT * FROM (${START_TIMES} AND localDay <= ?2 AND startedAt <= ?4
         ORDER BY startedAt DESC LIMIT ${STATUS_WORKOUT_COUNT})
       UNION ALL SELECT (${START_TIMES} AND startedAt BETWEEN ?3 AND sample.value
         ORDER BY startedAt DESC LIMIT 1) FROM json_each(?5) AS sample)
     ORDER BY t.startedAt, t.workoutId`,
    [...getDateRangeParams(dateRange), JSON.stringify(sampleTimes)],
  );
}

export async function readStrengthTrend(
  sql: Sql,
  dateRange: DateRange,
): Promise<StrengthTrend & DateRange> {
  const start = Date.parse(dateRange.from);
  const interval = (Date.parse(dateRange.to) - start) / SAMPLE_COUNT;
  const sampleTimes = Array.from({ length: SAMPLE_COUNT }, (_, index) =>
    Math.round(start + (index + 1) * interval),
  );
  const sets = await readTrendSets(sql, dateRange, sampleTimes);
  const getExercise = await readExerciseMetadata(
    sql,
    sets.map((set) => set.exerciseId),
  );
  return {
    ...dateRange,
    ...getStrengthTrend(sets, getExercise, dateRange.from),
  };
}
