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

export interface JournalTexts {
  /** Each distinct `TITLE_KEY`. */
  titleKeys: string[];
  /** Each distinct folded word in the notes of workouts and of their sets. */
  noteWords: string[];
}

/** A workout matches if it has any one of these. */
export interface JournalMatches {
  titleKeys: string[];
  exerciseIds: string[];
  /** Its `note_words` row contains a substring from each list. */
  noteSubstrings: string[][];
}

/** Titles come from a loose index scan, and the notes' words as one value. */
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
  const [notes] = await sql.all<{ words: string | null }>(
    "SELECT group_concat(words, '') AS words FROM note_words",
  );
  return {
    titleKeys: titles.map(({ titleKey }) => titleKey),
    noteWords: [...new Set(notes?.words?.trim().split(" "))],
  };
}

/** Scans from `cursor` toward older notes, and stops after one page of matches. */
async function readMatchingNoteIds(
  sql: Sql,
  substringLists: string[][],
  cursor: JournalCursor,
): Promise<{ id: string }[]> {
  if (substringLists.some(({ length }) => length === 0)) return [];
  return sql.all(
    `WITH lists AS MATERIALIZED (SELECT key AS listIndex, value AS list FROM json_each(?3)),
       substrings AS MATERIALIZED (SELECT listIndex, value AS substring FROM lists, json_each(list))
     SELECT workoutId AS id FROM note_words
     WHERE (startedAt, workoutId) < (?1, ?2) AND NOT EXISTS (
       SELECT 1 FROM lists WHERE NOT EXISTS (
         SELECT 1 FROM substrings
         WHERE substrings.listIndex = lists.listIndex AND instr(words, substring)))
     ORDER BY startedAt DESC, workoutId DESC LIMIT ${PAGE_SIZE}`,
    [cursor.startedAt, cursor.id, JSON.stringify(substringLists)],
  );
}

/** Newest first, from after the cursor. It reads at most one page per title and per exercise. */
export async function readMatchingPage(
  sql: Sql,
  { titleKeys, exerciseIds, noteSubstrings }: JournalMatches,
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
  const noted = await readMatchingNoteIds(sql, noteSubstrings, cursor);
  const workoutIds = [...indexed, ...noted].map(({ id }) => id);
  return readJournalEntries(
    sql,
    `WHERE id ${IN_LIST}`,
    [JSON.stringify(workoutIds)],
    PAGE_SIZE,
  );
}
