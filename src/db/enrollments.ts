import {
  bestLifts,
  dayState,
  withActivity,
  withDayDone,
} from "../training/challenge";
import type { Enrollment } from "../training/types";
import { durationSec, endOf } from "../training/workoutLife";
import { insertRows, upsertRows, type Sql } from "./sql";
import type { WorkoutWithSets } from "./storedTotals";

const ENROLLMENTS_TABLE = {
  key: ["id"],
  columns: ["id", "startedAt", "currentDay", "status", "lastActiveAt"],
} as const;

/** The enrollment made last, in whatever status. */
export async function readLatestEnrollment(
  sql: Sql,
): Promise<Enrollment | null> {
  const [enrollment] = await sql.all<Enrollment>(
    "SELECT * FROM enrollments ORDER BY rowid DESC LIMIT 1",
  );
  return enrollment ?? null;
}

export function writeEnrollment(
  sql: Sql,
  enrollment: Enrollment,
): Promise<void> {
  return upsertRows(sql, "enrollments", ENROLLMENTS_TABLE, [enrollment]);
}

async function insertResult(
  sql: Sql,
  key: { enrollmentId: string; day: number },
  { workout, sets }: WorkoutWithSets,
): Promise<void> {
  await insertRows(
    sql,
    "challenge_results",
    [
      "enrollmentId",
      "day",
      "workoutId",
      "localDay",
      "durationSec",
      "setCount",
      "volumeKg",
    ],
    [
      {
        ...workout,
        ...key,
        workoutId: workout.id,
        durationSec: durationSec(workout),
      },
    ],
  );
  await insertRows(
    sql,
    "challenge_lifts",
    ["enrollmentId", "day", "position", "exerciseId", "reps", "weightKg"],
    bestLifts(sets).map((lift, position) => ({ ...lift, ...key, position })),
  );
}

/** Keeps a done day's result true to its edited workout. Emptying it changes nothing. */
export async function refreshChallengeResult(
  sql: Sql,
  edited: WorkoutWithSets,
): Promise<void> {
  if (edited.sets.length === 0) return;
  const [key] = await sql.all<{ enrollmentId: string; day: number }>(
    "SELECT enrollmentId, day FROM challenge_results WHERE workoutId = ?",
    [edited.workout.id],
  );
  if (!key) return;
  await sql.run("DELETE FROM challenge_results WHERE workoutId = ?", [
    edited.workout.id,
  ]);
  await insertResult(sql, key, edited);
}

/** Counts a completed workout towards its enrollment. Only the available day moves it on. */
export async function creditChallenge(
  sql: Sql,
  completed: WorkoutWithSets,
  keepDayOpen: boolean,
): Promise<void> {
  const { enrollmentId, challengeDay: day } = completed.workout;
  if (enrollmentId === null || day === null) return;
  const latest = await readLatestEnrollment(sql);
  if (latest?.id !== enrollmentId) return;

  const enrollment = withActivity(
    latest,
    endOf(completed.workout, completed.sets),
  );
  const isDone = !keepDayOpen && dayState(enrollment, day) === "available";
  await writeEnrollment(sql, isDone ? withDayDone(enrollment) : enrollment);
  if (isDone) await insertResult(sql, { enrollmentId, day }, completed);
}
