import { readLatestExerciseSessions } from "../../db/history/exerciseSessions";
import type { ExerciseSession, Instant } from "../../training/types";
import { reading, reads } from "../reads";

export const { useLatestExerciseSessionsQuery } = reads.injectEndpoints({
  endpoints: (build) => ({
    latestExerciseSessions: build.query<
      Record<string, ExerciseSession[]>,
      { exerciseIds: string[]; before: Instant }
    >({
      queryFn: reading((sql, { exerciseIds, before }) =>
        readLatestExerciseSessions(sql, exerciseIds, before),
      ),
      providesTags: ["History"],
    }),
  }),
});
