import { findBundledMetadata } from "../../catalog/exercises";
import { findCatalogDay } from "../../catalog/programs";
import { countRecords, isHeldBy } from "../../training/history/records";
import {
  compareLifts,
  findBestSets,
  haveSameSets,
  type LiftComparison,
} from "../../training/programs/finish";
import type { LocalDay, LoggedSet, Workout } from "../../training/types";
import { groupBy, sumBy } from "../../utils/collections";
import { readExerciseMetadata } from "../history/exerciseMetadata";
import { readNewRecords } from "../history/records";
import { readSets } from "../history/sets";
import type { Sql } from "../sql";

export interface CompletedEnrollment {
  enrollmentId: string;
  /** Of its last remaining workout. */
  localDay: LocalDay;
}

export interface ProgramReport {
  workoutCount: number;
  volumeKg: number;
  /** The sum of the record counts that its workouts show in the Journal. */
  recordCount: number;
  lifts: LiftComparison[];
  /** Null unless the first and last workouts have the same sets. */
  dayVolume: { firstKg: number; lastKg: number } | null;
  /** The best set of each exercise, where that set broke a record. */
  bestSets: LoggedSet[];
}

/** Reads the workouts that completed the enrollment's days, oldest first. */
export function readDayWorkouts(
  sql: Sql,
  enrollmentId: string,
): Promise<Workout[]> {
  return sql.all(
    `SELECT workouts.* FROM done_days JOIN workouts ON workouts.id = workoutId
     WHERE done_days.enrollmentId = ? ORDER BY startedAt, id`,
    [enrollmentId],
  );
}

/** Reads the program's completed enrollments that still have a workout, newest first. */
export function readCompletedEnrollments(
  sql: Sql,
  programId: string,
): Promise<CompletedEnrollment[]> {
  return sql.all(
    `SELECT enrollments.id AS enrollmentId, max(localDay) AS localDay
     FROM enrollments JOIN done_days ON done_days.enrollmentId = enrollments.id
       JOIN workouts ON workouts.id = workoutId
     WHERE enrollments.programId = ? AND status = 'completed'
     GROUP BY enrollments.id ORDER BY enrollments.rowid DESC`,
    [programId],
  );
}

/** False for warm-up moves and stretches. A custom exercise is a lift. */
function isLift({ exerciseId }: LoggedSet): boolean {
  return (
    (findBundledMetadata(exerciseId)?.category ?? "strength") === "strength"
  );
}

export async function readProgramReport(
  sql: Sql,
  enrollmentId: string,
): Promise<ProgramReport> {
  const workouts = await readDayWorkouts(sql, enrollmentId);
  const sets = await readSets(
    sql,
    workouts.map(({ id }) => id),
  );
  const setsByWorkoutId = groupBy(sets, (set) => set.workoutId);
  const getSets = ({ id }: Workout): LoggedSet[] =>
    setsByWorkoutId.get(id) ?? [];
  const getExercise = await readExerciseMetadata(
    sql,
    sets.map((set) => set.exerciseId),
  );
  const recordsByWorkout = await Promise.all(
    workouts.map((workout) => readNewRecords(sql, workout, getSets(workout))),
  );
  const records = recordsByWorkout.flat();
  // An easy day is light on purpose, so it says nothing about strength.
  const fullWorkouts = workouts.filter(
    ({ programId, programDay }) =>
      !findCatalogDay(programId, programDay)?.isEasy,
  );
  const [first, ...laterWorkouts] = fullWorkouts;
  const last = laterWorkouts.at(-1);

  return {
    workoutCount: workouts.length,
    volumeKg: sumBy(workouts, (workout) => workout.volumeKg),
    recordCount: sumBy(recordsByWorkout, countRecords),
    lifts: compareLifts(
      fullWorkouts.map((workout) => getSets(workout).filter(isLift)),
      getExercise,
    ),
    dayVolume:
      first && last && haveSameSets(getSets(first), getSets(last))
        ? { firstKg: first.volumeKg, lastKg: last.volumeKg }
        : null,
    bestSets: findBestSets(
      workouts.flatMap(getSets).filter(isLift),
      getExercise,
    ).filter((set) => records.some((record) => isHeldBy(record, set))),
  };
}
