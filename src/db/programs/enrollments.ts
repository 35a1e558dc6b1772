import { isDayOpen, isFinalDay } from "../../training/programs/enrollment";
import type {
  DoneDay,
  Enrollment,
  StoredEnrollment,
} from "../../training/programs/types";
import type { Workout } from "../../training/types";
import { insertRows, upsertRows, type Sql } from "../sql";

const ENROLLMENTS_TABLE = {
  key: ["id"],
  columns: ["id", "programId", "status", "startedAt", "resumedAt"],
} as const;

function readDoneDays(sql: Sql, enrollmentId: string): Promise<DoneDay[]> {
  return sql.all(
    `SELECT day, templateId FROM done_days JOIN workouts ON workouts.id = workoutId
     WHERE done_days.enrollmentId = ? ORDER BY day`,
    [enrollmentId],
  );
}

/** Reads each program's latest enrollment, unless it was abandoned. */
export async function readCurrentEnrollments(sql: Sql): Promise<Enrollment[]> {
  const rows = await sql.all<Omit<Enrollment, "doneDays">>(
    `SELECT *, (SELECT max(endedAt) FROM workouts
       WHERE enrollmentId = enrollments.id AND state = 'completed') AS lastWorkoutAt
     FROM enrollments
     WHERE status <> 'abandoned'
       AND rowid IN (SELECT max(rowid) FROM enrollments GROUP BY programId)
     ORDER BY rowid`,
  );
  return Promise.all(
    rows.map(async (row) => ({
      ...row,
      doneDays: await readDoneDays(sql, row.id),
    })),
  );
}

export function writeEnrollment(
  sql: Sql,
  enrollment: StoredEnrollment,
): Promise<void> {
  return upsertRows(sql, "enrollments", ENROLLMENTS_TABLE, [enrollment]);
}

export function pauseActiveEnrollment(sql: Sql): Promise<void> {
  return sql.run(
    "UPDATE enrollments SET status = 'paused' WHERE status = 'active'",
  );
}

export function abandonEnrollment(sql: Sql, programId: string): Promise<void> {
  return sql.run(
    `UPDATE enrollments SET status = 'abandoned'
     WHERE programId = ? AND status IN ('active', 'paused')`,
    [programId],
  );
}

/** Makes a completed workout the result of its program day, if that day is open. */
export async function completeProgramDay(
  sql: Sql,
  { id: workoutId, enrollmentId, programDay: day }: Workout,
): Promise<void> {
  if (enrollmentId === null || day === null) return;
  const enrollments = await readCurrentEnrollments(sql);
  const enrollment = enrollments.find(({ id }) => id === enrollmentId);
  if (!enrollment || !isDayOpen(enrollment, day)) return;

  await insertRows(
    sql,
    "done_days",
    ["enrollmentId", "day", "workoutId"],
    [{ enrollmentId, day, workoutId }],
  );
  if (isFinalDay(enrollment.programId, day))
    await writeEnrollment(sql, { ...enrollment, status: "completed" });
}
