import {
  readChallengeReport,
  readChallengeResults,
  readFinishedChallenges,
  type ChallengeReport,
  type FinishedChallenge,
} from "../../db/challengeResults";
import { readNewRecordCount } from "../../db/reports";
import type { Sql } from "../../db/sql";
import type { ChallengeResult } from "../../training/types";
import { reading, reads } from "../reads";

/** The sum of the record counts that the challenge's workouts show in the Journal. */
export async function readChallengeRecordCount(
  sql: Sql,
  enrollmentId: string,
): Promise<number> {
  let recordCount = 0;
  for (const { workoutId } of await readChallengeResults(sql, enrollmentId)) {
    if (workoutId) recordCount += await readNewRecordCount(sql, workoutId);
  }
  return recordCount;
}

export const {
  useChallengeRecordCountQuery,
  useChallengeResultsQuery,
  useChallengeReportQuery,
  useFinishedChallengesQuery,
} = reads.injectEndpoints({
  endpoints: (build) => ({
    challengeResults: build.query<ChallengeResult[], string>({
      queryFn: reading(readChallengeResults),
      providesTags: ["History"],
    }),
    challengeReport: build.query<ChallengeReport, string>({
      queryFn: reading(readChallengeReport),
      providesTags: ["History"],
    }),
    challengeRecordCount: build.query<number, string>({
      queryFn: reading(readChallengeRecordCount),
      providesTags: ["History"],
    }),
    finishedChallenges: build.query<FinishedChallenge[], void>({
      queryFn: reading(readFinishedChallenges),
      providesTags: ["History"],
    }),
  }),
});
