import type { ExerciseActivity } from "../training/balance";
import { DAY } from "../training/dates";
import {
  getDaysPerPoint,
  MAX_POINTS,
  weeklyVolumes,
  type DaySpan,
  type DayValue,
  type Metric,
  type WeekBars,
} from "../training/trends";
import { sumBy } from "../utils/collections";
import type { Sql, SqlValue } from "./sql";

const METRIC_COLUMNS: Record<Metric, string> = {
  weight: "bestWeightKg",
  oneRepMax: "bestOneRepMaxKg",
  volume: "volumeKg",
  reps: "bestReps",
};

const DAYS_INTO_SPAN = "CAST(julianday(localDay) - julianday(?1) AS INTEGER)";

// The instants, a day wider than any time zone needs, let the primary key narrow the search.
const WITHIN_SPAN =
  "localDay BETWEEN ?1 AND ?2 AND startedAt BETWEEN ?3 AND ?4";

function spanParams({ from, to }: DaySpan): SqlValue[] {
  return [from, to, Date.parse(from) - DAY, Date.parse(to) + 2 * DAY];
}

export interface VolumeTrend extends WeekBars {
  bars: DayValue[];
  workoutCount: number;
  volumeKg: number;
}

export async function readVolumeTrend(
  sql: Sql,
  span: WeekBars,
): Promise<VolumeTrend> {
  const rows = await sql.all<{ bar: number; count: number; volumeKg: number }>(
    `SELECT ${DAYS_INTO_SPAN} / CAST(?3 AS INTEGER) AS bar, count(*) AS count, sum(volumeKg) AS volumeKg
     FROM workouts WHERE state = 'completed' AND localDay BETWEEN ?1 AND ?2 GROUP BY bar`,
    [span.from, span.to, span.weeksPerBar * 7],
  );
  return {
    ...span,
    bars: weeklyVolumes(
      span,
      new Map(rows.map((row) => [row.bar, row.volumeKg])),
    ),
    workoutCount: sumBy(rows, (row) => row.count),
    volumeKg: sumBy(rows, (row) => row.volumeKg),
  };
}

export interface TrendRequest extends DaySpan {
  exerciseId: string;
  metric: Metric;
}

export interface ExerciseTrend extends TrendRequest {
  points: DayValue[];
}

/**
 * One point per training day. Beyond MAX_POINTS, the maximum of each interval
 * of days, plus the first and the latest day.
 */
export async function readExerciseTrend(
  sql: Sql,
  request: TrendRequest,
): Promise<ExerciseTrend> {
  const column = METRIC_COLUMNS[request.metric];
  const condition = `${WITHIN_SPAN} AND exerciseId = ?5 AND ${column} IS NOT NULL`;
  const params = [...spanParams(request), request.exerciseId];
  // Beside max(), SQLite takes a bare column from the row that holds the maximum.
  const readMaxima = (days: number): Promise<DayValue[]> =>
    sql.all(
      `SELECT localDay AS day, max(${column}) AS value FROM exercise_totals
       WHERE ${condition}
       GROUP BY ${DAYS_INTO_SPAN} / CAST(?6 AS INTEGER) ORDER BY day LIMIT ${MAX_POINTS + 1}`,
      [...params, days],
    );
  const daily = await readMaxima(1);
  if (daily.length <= MAX_POINTS) return { ...request, points: daily };

  const maxima = await readMaxima(getDaysPerPoint(request));
  const latest = await sql.all<DayValue>(
    `SELECT localDay AS day, ${column} AS value FROM exercise_totals
     WHERE ${condition} ORDER BY startedAt DESC LIMIT 1`,
    params,
  );
  const points = [...daily.slice(0, 1), ...maxima, ...latest].filter(
    ({ day }, index, all) => day !== all[index - 1]?.day,
  );
  return { ...request, points };
}

/** Every exercise in the journal, the latest first. */
export function readExerciseActivity(
  sql: Sql,
  span: DaySpan,
): Promise<ExerciseActivity[]> {
  // Hops from one exercise to the next, so that rows outside the span are never read.
  return sql.all(
    `WITH RECURSIVE done (id) AS (
       SELECT min(exerciseId) FROM exercise_totals
       UNION ALL
       SELECT (SELECT min(exerciseId) FROM exercise_totals WHERE exerciseId > id)
       FROM done WHERE id IS NOT NULL)
     SELECT id AS exerciseId,
       (SELECT total(workingSetCount) FROM exercise_totals
        WHERE exerciseId = id AND ${WITHIN_SPAN}) AS setCount,
       (SELECT localDay FROM exercise_totals
        WHERE exerciseId = id ORDER BY startedAt DESC LIMIT 1) AS lastDay
     FROM done WHERE id IS NOT NULL ORDER BY lastDay DESC, setCount DESC, id`,
    spanParams(span),
  );
}

/** The days of the exercise's first and latest completed workout, or null if it has none. */
export async function readExerciseSpan(
  sql: Sql,
  exerciseId: string,
): Promise<DaySpan | null> {
  const days = "SELECT localDay FROM exercise_totals WHERE exerciseId = ?1";
  const [span] = await sql.all<DaySpan>(
    `SELECT (${days} ORDER BY startedAt LIMIT 1) AS "from",
            (${days} ORDER BY startedAt DESC LIMIT 1) AS "to"`,
    [exerciseId],
  );
  return span?.from ? span : null;
}

export interface ExerciseOverview {
  workoutCount: number;
  bestWeightKg: number;
  bestOneRepMaxKg: number;
  bestReps: number;
}

/** Null if the span holds no completed workout with the exercise. */
export async function readExerciseOverview(
  sql: Sql,
  request: Omit<TrendRequest, "metric">,
): Promise<ExerciseOverview | null> {
  const [overview] = await sql.all<ExerciseOverview>(
    `SELECT count(*) AS workoutCount, coalesce(max(bestWeightKg), 0) AS bestWeightKg,
       coalesce(max(bestReps), 0) AS bestReps, coalesce(max(bestOneRepMaxKg), 0) AS bestOneRepMaxKg
     FROM exercise_totals WHERE ${WITHIN_SPAN} AND exerciseId = ?5`,
    [...spanParams(request), request.exerciseId],
  );
  return overview?.workoutCount ? overview : null;
}
