import { readLatestImportedWorkouts } from "../../db/history/importedWorkouts";
import type { PastWorkout } from "../../training/routines/findRoutines";
import type { LocalDay } from "../../training/types";
import { reading, reads } from "../reads";

export const { useLatestImportedWorkoutsQuery } = reads.injectEndpoints({
  endpoints: (build) => ({
    latestImportedWorkouts: build.query<PastWorkout[], LocalDay>({
      queryFn: reading(readLatestImportedWorkouts),
      providesTags: ["History"],
    }),
  }),
});
