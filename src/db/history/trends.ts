import type { ExerciseActivity } from "../../training/history/balance";
import {
  getDaysPerPoint,
  getWorkMetric,
  MAX_POINTS,
  getWeeklyVolumes,
  type DateRange,
  type DayValue,
  type ChartMetric,
  type WeekBars,
  type WorkMetric,
} from "../../training/history/trends";
import { sumBy } from "../../utils/collections";
import type { Sql } from "../sql";
import { getDateRangeParams, IN_DATE_RANGE } from "./dateRanges";
import { IS_TRAINED } from "./journal";

const METRIC_COLUMNS: Record<ChartMetric, string> = {
  weight: "bestWeightKg",
  assistance: "bestWeightKg",
  oneRepMax: "bestOneRepMaxKg",
  volume: "volumeKg",
  reps: "bestReps",
  seconds: "bestSeconds",
};

const DAYS_INTO_RANGE = "CAST(julianday(localDay) - julianday(?1) AS INTEGER)";

/** Lists each exercise in the history by hopping to the next, and ends with a null. */
export const LOGGED_EXERCISES = `WITH RECURSIVE logged (id) AS (
  SELECT min(exerciseId) FROM exercise_totals
  UNION ALL
  SELECT (SELECT min(exerciseId) FROM exercise_totals WHERE exerciseId > id)
  FROM logged WHERE id IS NOT NULL)`;

export interface VolumeTrend extends WeekBars {
  /** What `bars` and `total` measure. */
  metric: WorkMetric;
  bars: DayValue[];
  total: number;
  workoutCount: number;
}

export async function readVolumeTrend(
  sql: Sql,
  dateRange: WeekBars,
): Promise<VolumeTrend> {
  const rows = await sql.all<Record<"bar" | "count" | WorkMetric, number>>(
    `SELECT ${DAYS_INTO_RANGE} / CAST(?3 AS INTEGER) AS bar, count(*) AS count,
       sum(volumeKg) AS volumeKg, sum(repCount) AS repCount, sum(holdSec) AS holdSec
     FROM workouts WHERE ${IS_TRAINED} AND localDay BETWEEN ?1 AND ?2 GROUP BY bar`,
    [dateRange.from, dateRange.to, dateRange.weeksPerBar * 7],
  );
  const metric = getWorkMetric(rows);
  return {
    ...dateRange,
    metric,
    bars: getWeeklyVolumes(
      dateRange,
      new Map(rows.map((row) => [row.bar, row[metric]])),
    ),
    total: sumBy(rows, (row) => row[metric]),
    workoutCount: sumBy(rows, (row) => row.count),
  };
}

export interface TrendRequest extends DateRange {
  exerciseId: string;
  metric: ChartMetric;
}

export interface ExerciseTrend extends TrendRequest {
  points: DayValue[];
}

/**
 * One point per training day. Beyond MAX_POINTS, the best of each interval
 * of days, plus the first and the latest day.
 */
export async function readExerciseTrend(
  sql: Sql,
  request: TrendRequest,
): Promise<ExerciseTrend> {
  const column = METRIC_COLUMNS[request.metric];
  const aggregate = request.metric === "assistance" ? "min" : "max";
  const condition = `${IN_DATE_RANGE} AND exerciseId = ?5 AND ${column} IS NOT NULL`;
  const params = [...getDateRangeParams(request), request.exerciseId];
  // Beside max() or min(), SQLite takes a bare column from the row that holds that value.
  const readBests = (days: number): Promise<DayValue[]> =>
    sql.all(
      `SELECT localDay AS day, ${aggregate}(${column}) AS value FROM exercise_totals
       WHERE ${condition}
       GROUP BY ${DAYS_INTO_RANGE} / CAST(?6 AS INTEGER) ORDER BY day LIMIT ${MAX_POINTS + 1}`,
      [...params, days],
    );
  const daily = await readBests(1);
  if (daily.length <= MAX_POINTS) return { ...request, points: daily };

  const bests = await readBests(getDaysPerPoint(request));
  const latest = await sql.all<DayValue>(
    `SELECT localDay AS day, ${column} AS value FROM exercise_totals
     WHERE ${condition} ORDER BY startedAt DESC LIMIT 1`,
    params,
  );
  const points = [...daily.slice(0, 1), ...bests, ...latest].filter(
    ({ day }, index, all) => day !== all[index - 1]?.day,
  );
  return { ...request, points };
}

/** Every exercise with a counted set by the end of `dateRange`, the latest first. */
export function readExerciseActivity(
  sql: Sql,
  dateRange: DateRange,
): Promise<ExerciseActivity[]> {
  return sql.all(
    `${LOGGED_EXERCISES}
     SELECT id AS exerciseId,
       (SELECT total(countedSetCount) FROM exercise_totals
        WHERE exerciseId = id AND ${IN_DATE_RANGE}) AS setCount,
       (SELECT localDay FROM exercise_totals
        WHERE exerciseId = id AND countedSetCount > 0 AND localDay <= ?2
        ORDER BY startedAt DESC LIMIT 1) AS lastDay
     FROM logged WHERE lastDay IS NOT NULL ORDER BY lastDay DESC, setCount DESC, id`,
    getDateRangeParams(dateRange),
  );
}

/** The days of the exercise's first and latest completed workout, or null if it has none. */
export async function readExerciseDateRange(
  sql: Sql,
  exerciseId: string,
): Promise<DateRange | null> {
  const days = "SELECT localDay FROM exercise_totals WHERE exerciseId = ?1";
  const [dateRange] = await sql.all<DateRange>(
    `SELECT (${days} ORDER BY startedAt LIMIT 1) AS "from",
            (${days} ORDER BY startedAt DESC LIMIT 1) AS "to"`,
    [exerciseId],
  );
  return dateRange?.from ? dateRange : null;
}

export interface ExerciseOverview {
  workoutCount: number;
  bestWeightKg: number;
  /** The best of an assisted exercise. */
  leastWeightKg: number;
  bestOneRepMaxKg: number;
  bestReps: number;
  bestSeconds: number;
}

/** Null if the date range holds no completed workout with the exercise. */
export async function readExerciseOverview(
  sql: Sql,
  request: Omit<TrendRequest, "metric">,
): Promise<ExerciseOverview | null> {
  const [overview] = await sql.all<ExerciseOverview>(
    `SELECT count(*) AS workoutCount, coalesce(max(bestWeightKg), 0) AS bestWeightKg,
       coalesce(max(bestReps), 0) AS bestReps, coalesce(max(bestOneRepMaxKg), 0) AS bestOneRepMaxKg,
       coalesce(min(bestWeightKg), 0) AS leastWeightKg, coalesce(max(bestSeconds), 0) AS bestSeconds
     FROM exercise_totals WHERE ${IN_DATE_RANGE} AND exerciseId = ?5`,
    [...getDateRangeParams(request), request.exerciseId],
  );
  return overview?.workoutCount ? overview : null;
}
