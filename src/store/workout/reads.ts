import { readLatestOutings } from "../../db/outings";
import type { Outing } from "../../training/types";
import { reading, reads } from "../reads";

export const { useLatestOutingsQuery } = reads.injectEndpoints({
  endpoints: (build) => ({
    latestOutings: build.query<Record<string, Outing[]>, string[]>({
      queryFn: reading(readLatestOutings),
      providesTags: ["History"],
    }),
  }),
});
