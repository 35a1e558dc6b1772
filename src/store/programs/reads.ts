import {
  readCompletedEnrollments,
  readDayWorkouts,
  readProgramReport,
  type CompletedEnrollment,
  type ProgramReport,
} from "../../db/programs/results";
import type { Workout } from "../../training/types";
import { reading, reads } from "../reads";

export const {
  useDayWorkoutsQuery,
  useProgramReportQuery,
  useCompletedEnrollmentsQuery,
} = reads.injectEndpoints({
  endpoints: (build) => ({
    dayWorkouts: build.query<Workout[], string>({
      queryFn: reading(readDayWorkouts),
      providesTags: ["History"],
    }),
    programReport: build.query<ProgramReport, string>({
      queryFn: reading(readProgramReport),
      providesTags: ["History"],
    }),
    completedEnrollments: build.query<CompletedEnrollment[], string>({
      queryFn: reading(readCompletedEnrollments),
      providesTags: ["History"],
    }),
  }),
});
