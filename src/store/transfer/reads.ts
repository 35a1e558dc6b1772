import { readPastImports, type PastImport } from "../../db/history/imports";
import { reading, reads } from "../reads";

export const { usePastImportsQuery } = reads.injectEndpoints({
  endpoints: (build) => ({
    pastImports: build.query<PastImport[], void>({
      queryFn: reading(readPastImports),
      providesTags: ["History"],
    }),
  }),
});
