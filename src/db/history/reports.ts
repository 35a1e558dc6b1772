import { countRecords } from "../../training/history/records";
import type { LocalDay, NewRecord, PersonalRecord } from "../../training/types";
import { readNewRecords, RECORD_COLUMNS } from "./records";
import { readSets } from "./sets";
import { IN_LIST, type Sql } from "../sql";
import type { WorkoutWithSets } from "./storedTotals";
import { readWorkout } from "./workouts";

/** A record's date is its workout's day, wherever the phone is now. */
export interface DatedRecord extends PersonalRecord {
  localDay: LocalDay;
}

const DATED_RECORDS = `SELECT ${RECORD_COLUMNS.join()}, localDay
  FROM records AS r CROSS JOIN workouts AS w ON w.id = r.workoutId`;

/** In the order of `findExerciseRecords`. */
export function readExerciseRecords(
  sql: Sql,
  exerciseId: string,
): Promise<DatedRecord[]> {
  return sql.all(
    `${DATED_RECORDS} WHERE r.exerciseId = ? ORDER BY r.position`,
    [exerciseId],
  );
}

/** Each exercise's first record in the order of `findExerciseRecords`, the newest first. */
export function readHeadlineRecords(
  sql: Sql,
  exerciseIds?: readonly string[],
): Promise<DatedRecord[]> {
  return sql.all(
    `${DATED_RECORDS}
     WHERE r.position = 0 ${exerciseIds ? `AND r.exerciseId ${IN_LIST}` : ""}
     ORDER BY w.localDay DESC, r.achievedAt, r.exerciseId`,
    exerciseIds ? [JSON.stringify(exerciseIds)] : [],
  );
}

export async function readWorkoutWithSets(
  sql: Sql,
  workoutId: string,
): Promise<WorkoutWithSets | null> {
  const [workout, sets] = await Promise.all([
    readWorkout(sql, workoutId),
    readSets(sql, [workoutId]),
  ]);
  return workout && { workout, sets };
}

export interface WorkoutReport extends WorkoutWithSets {
  newRecords: (NewRecord & DatedRecord)[];
  /** What Share offers: the new records, or with none the exercises' standing ones. */
  toShare: DatedRecord[];
}

export async function readWorkoutReport(
  sql: Sql,
  workoutId: string,
): Promise<WorkoutReport | null> {
  const stored = await readWorkoutWithSets(sql, workoutId);
  if (!stored || stored.workout.state === "discarded") return null;
  const { workout, sets } = stored;
  const exerciseIds = [...new Set(sets.map((set) => set.exerciseId))];
  const newRecords = (await readNewRecords(sql, workout, sets)).map(
    (record) => ({
      ...record,
      localDay: workout.localDay,
    }),
  );
  return {
    workout,
    sets,
    newRecords,
    toShare:
      newRecords.length > 0
        ? newRecords
        : await readHeadlineRecords(sql, exerciseIds),
  };
}

/** The number of exercises in which the workout broke a record, or 0 if it no longer exists. */
export async function readNewRecordCount(
  sql: Sql,
  workoutId: string,
): Promise<number> {
  const stored = await readWorkoutWithSets(sql, workoutId);
  if (!stored) return 0;
  return countRecords(await readNewRecords(sql, stored.workout, stored.sets));
}
