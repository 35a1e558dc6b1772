import {
  readBodyWeightDateRange,
  readBodyWeights,
} from "../../db/history/bodyWeights";
import {
  readLongestStreak,
  readPeriodTotals,
  readRecap,
  type RecapReport,
  type RecapRequest,
} from "../../db/history/recaps";
import { readStrengthTrend } from "../../db/history/strength";
import type { PeriodTotals } from "../../training/history/recap";
import type { StrengthTrend } from "../../training/history/strength";
import type { DateRange } from "../../training/history/trends";
import type { BodyWeightEntry } from "../../training/profile/bodyWeight";
import type { LocalDay } from "../../training/types";
import { reading, reads } from "../reads";

const providesTags = ["History"] as const;

export const {
  useStrengthTrendQuery,
  useRecapQuery,
  usePeriodTotalsQuery,
  useLongestStreakQuery,
  useBodyWeightsQuery,
  useBodyWeightDateRangeQuery,
} = reads.injectEndpoints({
  endpoints: (build) => ({
    strengthTrend: build.query<StrengthTrend & DateRange, DateRange>({
      queryFn: reading(readStrengthTrend),
      providesTags,
    }),
    recap: build.query<RecapReport, RecapRequest>({
      queryFn: reading(readRecap),
      providesTags,
    }),
    periodTotals: build.query<PeriodTotals, DateRange>({
      queryFn: reading(readPeriodTotals),
      providesTags,
    }),
    longestStreak: build.query<number, LocalDay>({
      queryFn: reading(readLongestStreak),
      providesTags,
    }),
    bodyWeights: build.query<BodyWeightEntry[], DateRange>({
      queryFn: reading(readBodyWeights),
      providesTags,
    }),
    bodyWeightDateRange: build.query<DateRange | null, void>({
      queryFn: reading(readBodyWeightDateRange),
      providesTags,
    }),
  }),
});
