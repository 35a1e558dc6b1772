import { readLatestOutings } from "../../db/outings";
import { readLastTrainingDay } from "../../db/workouts";
import type { LocalDay, Outing } from "../../training/types";
import { reading, reads } from "../reads";

export const { useLatestOutingsQuery, useLastTrainingDayQuery } =
  reads.injectEndpoints({
    endpoints: (build) => ({
      lastTrainingDay: build.query<LocalDay | null, void>({
        queryFn: reading(readLastTrainingDay),
        providesTags: ["History"],
      }),
      latestOutings: build.query<Record<string, Outing[]>, string[]>({
        queryFn: reading(readLatestOutings),
        providesTags: ["History"],
      }),
    }),
  });
