import {
  hasHalvableSets,
  readHalvableSets,
  readUncheckedLifts,
  type ImportedSet,
} from "../../db/history/importedWeights";
import {
  readExerciseSummary,
  type ExerciseSummary,
} from "../../db/history/mergeExercises";
import type { UncheckedLift } from "../../training/history/pairSums";
import type { LocalDay } from "../../training/types";
import { reading, reads } from "../reads";

export const {
  useHasHalvableSetsQuery,
  useHalvableSetsQuery,
  useUncheckedLiftsQuery,
  useMergeSummaryQuery,
} = reads.injectEndpoints({
  endpoints: (build) => ({
    hasHalvableSets: build.query<boolean, readonly string[]>({
      queryFn: reading(hasHalvableSets),
      providesTags: ["History"],
    }),
    halvableSets: build.query<ImportedSet[], readonly string[]>({
      queryFn: reading(readHalvableSets),
      providesTags: ["History"],
    }),
    uncheckedLifts: build.query<UncheckedLift[], LocalDay>({
      queryFn: reading(readUncheckedLifts),
      providesTags: ["History"],
    }),
    mergeSummary: build.query<ExerciseSummary, string>({
      queryFn: reading(readExerciseSummary),
      providesTags: ["History"],
    }),
  }),
});
