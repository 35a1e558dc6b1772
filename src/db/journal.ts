import { addDays } from "../training/dates";
import type { DaySpan } from "../training/trends";
import type { LocalDay, Workout } from "../training/types";
import type { Sql } from "./sql";

export const PAGE_SIZE = 20;

export type JournalCursor = Pick<Workout, "localDay" | "startedAt" | "id">;

export interface JournalEntry extends Workout {
  /** In the order of each exercise's first set. */
  exerciseIds: string[];
}

/** Newest first, from after the cursor. */
export async function readJournalPage(
  sql: Sql,
  { from, to }: Partial<DaySpan>,
  after: JournalCursor | null,
): Promise<JournalEntry[]> {
  const rows = await sql.all<Workout & { exerciseIdsJson: string }>(
    `SELECT *, (SELECT json_group_array(exerciseId ORDER BY sequence) FROM sets
                WHERE workoutId = workouts.id AND setNo = 1) AS exerciseIdsJson
     FROM workouts
     WHERE state = 'completed' AND localDay BETWEEN ?1 AND ?2
       AND (localDay < ?2 OR (startedAt, id) < (?3, ?4))
     ORDER BY localDay DESC, startedAt DESC, id DESC LIMIT ?5`,
    [
      from ?? "",
      after?.localDay ?? to ?? "9999-12-31",
      after?.startedAt ?? Number.MAX_SAFE_INTEGER,
      after?.id ?? "",
      PAGE_SIZE,
    ],
  );
  return rows.map(({ exerciseIdsJson, ...workout }) => ({
    ...workout,
    exerciseIds: JSON.parse(exerciseIdsJson),
  }));
}

/** The days of the first and the latest workout. Null with an empty journal. */
export async function readJournalSpan(sql: Sql): Promise<DaySpan | null> {
  const [span] = await sql.all<DaySpan>(
    `SELECT (SELECT min(localDay) FROM workouts WHERE state = 'completed') AS "from",
            (SELECT max(localDay) FROM workouts WHERE state = 'completed') AS "to"`,
  );
  return span?.from ? span : null;
}

export async function readWorkoutsPerDay(
  sql: Sql,
  { from, to }: DaySpan,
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
         SELECT 1 FROM workouts WHERE state = 'completed'
           AND localDay >= date(week, '-7 days') AND localDay < week))
     SELECT (SELECT count(*) - 1 FROM run) AS weeksBefore, count(*) AS count
     FROM workouts WHERE state = 'completed' AND localDay BETWEEN ?1 AND ?2`,
    [thisWeek, addDays(thisWeek, 6)],
  );
  const { count = 0, weeksBefore = 0 } = row ?? {};
  return {
    workoutsThisWeek: count,
    streakWeeks: weeksBefore + Math.sign(count),
  };
}
