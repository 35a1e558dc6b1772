import type { ExerciseSetCount } from "../../training/history/balance";
import type { LiftChange } from "../../training/history/liftTrend";
import { sumWorkouts, type PeriodTotals } from "../../training/history/recap";
import { findNewRecords } from "../../training/history/records";
import { findBiggestGain } from "../../training/history/strength";
import type { GetExerciseMetadata } from "../../training/history/totals";
import type { DateRange } from "../../training/history/trends";
import type { LocalDay, LoggedSet, Workout } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { IN_LIST, type Sql } from "../sql";
import { readExerciseMetadata } from "./exerciseMetadata";
import { IS_TRAINED } from "./journal";
import { readContenders } from "./records";
import type { DatedRecord } from "./reports";
import { SET_COLUMNS } from "./sets";
import { readTrendSets } from "./strength";
import { readExerciseActivity } from "./trends";

export interface RecapRequest {
  dateRange: DateRange;
  comparisonRange: DateRange;
}

export interface RecapReport extends RecapRequest {
  totals: PeriodTotals;
  comparisonTotals: PeriodTotals;
  trainedDays: LocalDay[];
  /** One per exercise and workout, oldest first. */
  records: DatedRecord[];
  biggestGain: LiftChange | null;
  setCounts: ExerciseSetCount[];
}

function readTrainedWorkouts(
  sql: Sql,
  { from, to }: DateRange,
): Promise<Workout[]> {
  return sql.all(
    `SELECT * FROM workouts WHERE ${IS_TRAINED} AND localDay BETWEEN ? AND ?
     ORDER BY startedAt, id`,
    [from, to],
  );
}

export async function readPeriodTotals(
  sql: Sql,
  dateRange: DateRange,
): Promise<PeriodTotals> {
  return sumWorkouts(await readTrainedWorkouts(sql, dateRange));
}

/** Only a set with more reps or seconds than the earlier ones at its weight can break a record. */
function readImprovingSets(
  sql: Sql,
  workouts: readonly Workout[],
): Promise<LoggedSet[]> {
  return sql.all(
    `SELECT ${SET_COLUMNS} FROM (
       SELECT workoutId, id, recordAmount <= max(recordAmount) OVER (
         PARTITION BY exerciseId, recordMetric, weightKey
         ORDER BY workoutStartedAt, workoutId, sequence
         ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS isMatched
       FROM sets WHERE workoutId ${IN_LIST} AND recordMetric IS NOT NULL)
     CROSS JOIN sets USING (workoutId, id)
     WHERE isMatched IS NOT TRUE ORDER BY workoutId, sequence`,
    [JSON.stringify(workouts.map(({ id }) => id))],
  );
}

/** Replays consecutive `workouts` against the bests from before them, which takes one query for all. */
async function readBrokenRecords(
  sql: Sql,
  workouts: readonly Workout[],
  sets: readonly LoggedSet[],
  getExercise: GetExerciseMetadata,
): Promise<DatedRecord[]> {
  const exerciseIds = new Set(sets.map((set) => set.exerciseId));
  const earlierSets: LoggedSet[] = await readContenders(
    sql,
    exerciseIds,
    getExercise,
    workouts[0],
  );
  const setsByWorkoutId = groupBy(sets, (set) => set.workoutId);
  return workouts.flatMap(({ id, localDay }) => {
    const workoutSets = setsByWorkoutId.get(id);
    if (!workoutSets) return [];
    const records = findNewRecords(workoutSets, earlierSets, getExercise);
    earlierSets.push(...workoutSets);
    return [...groupBy(records, (record) => record.exerciseId).values()].map(
      ([headlineRecord]) => ({ ...headlineRecord, localDay }),
    );
  });
}

export async function readRecap(
  sql: Sql,
  request: RecapRequest,
): Promise<RecapReport> {
  const { dateRange, comparisonRange } = request;
  const workouts = await readTrainedWorkouts(sql, dateRange);
  const sets = await readImprovingSets(sql, workouts);
  const getExercise = await readExerciseMetadata(
    sql,
    sets.map((set) => set.exerciseId),
  );
  return {
    ...request,
    totals: sumWorkouts(workouts),
    comparisonTotals: await readPeriodTotals(sql, comparisonRange),
    trainedDays: workouts.map(({ localDay }) => localDay),
    records: await readBrokenRecords(sql, workouts, sets, getExercise),
    biggestGain: findBiggestGain(
      await readTrendSets(sql, dateRange),
      getExercise,
      dateRange.from,
    ),
    setCounts: await readExerciseActivity(sql, dateRange),
  };
}

/** The most consecutive weeks with a workout, up to the week that starts on `thisWeek`. */
export async function readLongestStreak(
  sql: Sql,
  thisWeek: LocalDay,
): Promise<number> {
  // Hops back from one trained week to the next. Within a streak, each hop is 7 days.
  const [row] = await sql.all<{ weekCount: number }>(
    `WITH RECURSIVE weeks (firstDay, hopCount) AS (
       SELECT date(?1, '+7 days'), 0
       UNION ALL
       SELECT (SELECT date(localDay, '-6 days', 'weekday ' || strftime('%w', ?1)) FROM workouts
               WHERE ${IS_TRAINED} AND localDay < firstDay ORDER BY localDay DESC LIMIT 1),
         hopCount + 1
       FROM weeks WHERE firstDay IS NOT NULL)
     SELECT count(*) AS weekCount FROM weeks WHERE hopCount > 0 AND firstDay IS NOT NULL
     GROUP BY julianday(firstDay) + 7 * hopCount ORDER BY weekCount DESC LIMIT 1`,
    [thisWeek],
  );
  return row?.weekCount ?? 0;
}
