import type { Workout } from "../../training/types";
import { IN_LIST, type Sql } from "../sql";
import {
  PAGE_SIZE,
  readJournalEntries,
  type JournalCursor,
  type JournalEntry,
} from "./journal";

/** The fields that name a workout, as JSON. It must equal the expression of the index `workouts_by_title`. */
const TITLE_KEY = `json_object('name', name, 'muscleGroup', muscleGroup, 'templateId', templateId,
  'programId', programId, 'programDay', iif(templateId IS NULL, programDay, NULL))`;

export interface JournalNote extends JournalCursor, Pick<Workout, "note"> {}

export interface JournalTexts {
  /** Each distinct `TITLE_KEY`. */
  titleKeys: string[];
  /** The notes of workouts and of their sets, newest first. */
  notes: JournalNote[];
}

/** A workout matches if it has any one of these. */
export interface JournalMatches {
  titleKeys: string[];
  exerciseIds: string[];
  /** Newest first. */
  notedWorkouts: JournalCursor[];
}

/** Reads only indexes: it hops from one title to the next, and skips what has no note. */
export async function readJournalTexts(sql: Sql): Promise<JournalTexts> {
  const titles = await sql.all<{ titleKey: string }>(
    `WITH RECURSIVE titles (titleKey) AS (
       SELECT ''
       UNION ALL
       SELECT (SELECT ${TITLE_KEY} FROM workouts INDEXED BY workouts_by_title
               WHERE state = 'completed' AND ${TITLE_KEY} > titleKey ORDER BY 1 LIMIT 1)
       FROM titles WHERE titleKey IS NOT NULL)
     SELECT titleKey FROM titles WHERE titleKey <> ''`,
  );
  const notes = await sql.all<JournalNote>(
    `SELECT id, startedAt, group_concat(note, ' ') AS note FROM (
       SELECT id, startedAt, note FROM workouts INDEXED BY workouts_with_note
       WHERE state = 'completed' AND note <> ''
       UNION ALL
       SELECT workoutId, workoutStartedAt, note FROM sets INDEXED BY sets_with_note WHERE note <> '')
     GROUP BY startedAt, id ORDER BY startedAt DESC, id DESC`,
  );
  return { titleKeys: titles.map(({ titleKey }) => titleKey), notes };
}

/** Newest first, from after the cursor. It reads at most one page per title and per exercise. */
export async function readMatchingPage(
  sql: Sql,
  { titleKeys, exerciseIds, notedWorkouts }: JournalMatches,
  after: JournalCursor | null,
): Promise<JournalEntry[]> {
  const cursor = after ?? { startedAt: Number.MAX_SAFE_INTEGER, id: "" };
  const indexed = await sql.all<JournalCursor>(
    `SELECT w.startedAt, w.id FROM json_each(?3) AS title CROSS JOIN workouts AS w ON w.id IN (
       SELECT id FROM workouts INDEXED BY workouts_by_title
       WHERE state = 'completed' AND ${TITLE_KEY} = title.value AND (startedAt, id) < (?1, ?2)
       ORDER BY startedAt DESC, id DESC LIMIT ${PAGE_SIZE})
     UNION
     SELECT w.startedAt, w.id FROM json_each(?4) AS exercise CROSS JOIN workouts AS w ON w.id IN (
       SELECT workoutId FROM exercise_totals
       WHERE exerciseId = exercise.value AND (startedAt, workoutId) < (?1, ?2)
       ORDER BY startedAt DESC, workoutId DESC LIMIT ${PAGE_SIZE})
     ORDER BY 1 DESC, 2 DESC LIMIT ${PAGE_SIZE}`,
    [
      cursor.startedAt,
      cursor.id,
      JSON.stringify(titleKeys),
      JSON.stringify(exerciseIds),
    ],
  );
  const noted = notedWorkouts
    .filter(
      ({ startedAt, id }) =>
        startedAt < cursor.startedAt ||
        (startedAt === cursor.startedAt && id < cursor.id),
    )
    .slice(0, PAGE_SIZE);
  const workoutIds = [...indexed, ...noted].map(({ id }) => id);
  return readJournalEntries(
    sql,
    `WHERE id ${IN_LIST}`,
    [JSON.stringify(workoutIds)],
    PAGE_SIZE,
  );
}
