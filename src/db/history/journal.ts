import { addDays } from "../../training/dates";
import type { DateRange } from "../../training/history/trends";
import type { Instant, LocalDay, Workout } from "../../training/types";
import type { Sql, SqlValue } from "../sql";
import { getDateRangeParams, IN_DATE_RANGE } from "./dateRanges";

export const PAGE_SIZE = 20;

export type JournalCursor = Pick<Workout, "startedAt" | "id">;

export interface JournalEntry extends Workout {
  /** In the order of each exercise's first set. */
  exerciseIds: string[];
}

/** A workout of failed attempts only is in the Journal, but counts for no week. */
export const IS_TRAINED = "state = 'completed' AND repCount + holdSec > 0";

/** Reads the newest `limit` workouts that `clause`, the SQL after "FROM workouts", selects. */
export async function readJournalEntries(
  sql: Sql,
  clause: string,
  params: SqlValue[],
  limit: number,
): Promise<JournalEntry[]> {
  const rows = await sql.all<Workout & { exerciseIdsJson: string }>(
    `SELECT *, (SELECT json_group_array(exerciseId ORDER BY sequence) FROM sets
                WHERE workoutId = workouts.id AND setNo = 1) AS exerciseIdsJson
     FROM workouts ${clause} ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
  return rows.map(({ exerciseIdsJson, ...workout }) => ({
    ...workout,
    exerciseIds: JSON.parse(exerciseIdsJson),
  }));
}

/** Newest first, from after the cursor. */
export function readJournalPage(
  sql: Sql,
  { from = "0000-01-01", to = "9999-12-31" }: Partial<DateRange>,
  after: JournalCursor | null,
  pageSize: number = PAGE_SIZE,
): Promise<JournalEntry[]> {
  return readJournalEntries(
    sql,
    `INDEXED BY workouts_in_order
     WHERE state = 'completed' AND ${IN_DATE_RANGE} AND (startedAt < ?4 OR id < ?5)`,
    [...getDateRangeParams({ from, to }, after?.startedAt), after?.id ?? ""],
    pageSize,
  );
}

/** Reads the latest completed workout that did not start after `now`. */
export async function readLatestWorkout(
  sql: Sql,
  now: Instant,
): Promise<JournalEntry | null> {
  const cursor = { startedAt: now + 1, id: "" };
  const [entry] = await readJournalPage(sql, {}, cursor, 1);
  return entry ?? null;
}

/** The days of the first and the latest workout. Null with an empty journal. */
export async function readJournalDateRange(
  sql: Sql,
): Promise<DateRange | null> {
  const [dateRange] = await sql.all<DateRange>(
    `SELECT (SELECT min(localDay) FROM workouts WHERE state = 'completed') AS "from",
            (SELECT max(localDay) FROM workouts WHERE state = 'completed') AS "to"`,
  );
  return dateRange?.from ? dateRange : null;
}

export async function readWorkoutsPerDay(
  sql: Sql,
  { from, to }: DateRange,
): Promise<Record<LocalDay, number>> {
  const rows = await sql.all<{ localDay: LocalDay; count: number }>(
    `SELECT localDay, count(*) AS count FROM workouts
     WHERE state = 'completed' AND localDay BETWEEN ? AND ? GROUP BY localDay`,
    [from, to],
  );
  return Object.fromEntries(rows.map((row) => [row.localDay, row.count]));
}

export interface Consistency {
  workoutsThisWeek: number;
  streakWeeks: number;
}

/** A week that is still running adds to the streak once it has a workout, and never breaks it. */
export async function readConsistency(
  sql: Sql,
  thisWeek: LocalDay,
): Promise<Consistency> {
  const [row] = await sql.all<{ count: number; weeksBefore: number }>(
    `WITH RECURSIVE run (week) AS (
       SELECT ?1
       UNION ALL
       SELECT date(week, '-7 days') FROM run WHERE EXISTS (
         SELECT 1 FROM workouts WHERE ${IS_TRAINED}
           AND localDay >= date(week, '-7 days') AND localDay < week))
     SELECT (SELECT count(*) - 1 FROM run) AS weeksBefore, count(*) AS count
     FROM workouts WHERE ${IS_TRAINED} AND localDay BETWEEN ?1 AND ?2`,
    [thisWeek, addDays(thisWeek, 6)],
  );
  const { count = 0, weeksBefore = 0 } = row ?? {};
  return {
    workoutsThisWeek: count,
    streakWeeks: weeksBefore + Math.sign(count),
  };
}
