import {
  readChallengeReport,
  readChallengeResults,
  readFinishedChallenges,
  type ChallengeReport,
  type FinishedChallenge,
} from "../../db/challengeResults";
import type { ChallengeResult } from "../../training/types";
import { reading, reads } from "../reads";

export const {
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
    finishedChallenges: build.query<FinishedChallenge[], void>({
      queryFn: reading(readFinishedChallenges),
      providesTags: ["History"],
    }),
  }),
});
