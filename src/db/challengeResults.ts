import { CHALLENGE_LENGTH } from "../training/challenge";
import type {
  ChallengeLift,
  ChallengeResult,
  LocalDay,
  NewRecord,
} from "../training/types";
import { groupBy } from "../utils/collections";
import { readNewRecords } from "./records";
import { readSets } from "./sets";
import type { Sql } from "./sql";
import { readWorkouts } from "./workouts";

export interface FinishedChallenge {
  enrollmentId: string;
  localDay: LocalDay;
}

export interface ChallengeReport {
  results: ChallengeResult[];
  records: NewRecord[];
}

export async function readChallengeResults(
  sql: Sql,
  enrollmentId: string,
): Promise<ChallengeResult[]> {
  const results = await sql.all<Omit<ChallengeResult, "lifts">>(
    "SELECT * FROM challenge_results WHERE enrollmentId = ? ORDER BY day",
    [enrollmentId],
  );
  const lifts = await sql.all<ChallengeLift & { day: number }>(
    `SELECT day, exerciseId, reps, weightKg FROM challenge_lifts
     WHERE enrollmentId = ? ORDER BY day, position`,
    [enrollmentId],
  );
  const liftsByDay = groupBy(lifts, (lift) => lift.day);
  return results.map((result) => ({
    ...result,
    lifts: liftsByDay.get(result.day) ?? [],
  }));
}

export function readFinishedChallenges(sql: Sql): Promise<FinishedChallenge[]> {
  return sql.all(
    "SELECT enrollmentId, localDay FROM challenge_results WHERE day = ? ORDER BY localDay DESC",
    [CHALLENGE_LENGTH],
  );
}

/** The six weeks are judged as one long workout, so each record appears once, at its final value. */
export async function readChallengeReport(
  sql: Sql,
  enrollmentId: string,
): Promise<ChallengeReport> {
  const results = await readChallengeResults(sql, enrollmentId);
  const workoutIds = results.flatMap((result) => result.workoutId ?? []);
  const [first] = await readWorkouts(sql, workoutIds.slice(0, 1));
  const sets = (await readSets(sql, workoutIds)).sort(
    (a, b) => a.completedAt - b.completedAt,
  );
  return {
    results,
    records: first ? await readNewRecords(sql, first, sets) : [],
  };
}
