import {
  PAGE_SIZE,
  readConsistency,
  readJournalPage,
  readJournalDateRange,
  readLatestWorkout,
  readWorkoutsPerDay,
  type JournalCursor,
  type JournalEntry,
} from "../../db/history/journal";
import {
  readJournalTexts,
  readMatchingPage,
  type JournalMatches,
  type JournalTexts,
} from "../../db/history/journalSearch";
import {
  readExerciseRecords,
  readHeadlineRecords,
  readNewRecordCount,
  readWorkoutReport,
  type DatedRecord,
  type WorkoutReport,
} from "../../db/history/reports";
import type { Sql } from "../../db/sql";
import {
  readExerciseActivity,
  readExerciseOverview,
  readExerciseDateRange,
  readExerciseTrend,
  readVolumeTrend,
} from "../../db/history/trends";
import type { DateRange } from "../../training/history/trends";
import { waitForRecentTraining } from "../home/reads";
import { reading, reads } from "../reads";
import type { AppThunk, StoreContext } from "../types";

function getNextCursor(page: JournalEntry[]): JournalCursor | undefined {
  const last = page[PAGE_SIZE - 1];
  return last && { startedAt: last.startedAt, id: last.id };
}

const progressReads = reads.injectEndpoints({
  endpoints: (build) => {
    const following = <Result, Argument = void>(
      tag: "History" | "Records",
      read: (sql: Sql, argument: Argument) => Promise<Result>,
    ): ReturnType<typeof build.query<Result, Argument>> =>
      build.query<Result, Argument>({
        queryFn: reading(read),
        providesTags: [tag],
      });

    return {
      journal: build.infiniteQuery<
        JournalEntry[],
        Partial<DateRange> | { matches: JournalMatches },
        JournalCursor | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: getNextCursor,
        },
        queryFn: reading((sql, { queryArg, pageParam }) =>
          "matches" in queryArg
            ? readMatchingPage(sql, queryArg.matches, pageParam)
            : readJournalPage(sql, queryArg, pageParam),
        ),
        providesTags: ["History", "Notes"],
        keepUnusedDataFor: 0,
      }),
      journalTexts: build.query<JournalTexts, void>({
        queryFn: reading(readJournalTexts),
        providesTags: ["History", "Notes"],
      }),
      latestWorkout: build.query<JournalEntry | null, void>({
        queryFn: (_argument, api) =>
          reading(readLatestWorkout)(
            (api.extra as StoreContext).services.now(),
            api,
          ),
        providesTags: ["History", "Notes"],
      }),
      workoutReport: build.query<WorkoutReport | null, string>({
        queryFn: reading(readWorkoutReport),
        providesTags: ["Records", "Health", "Notes"],
      }),
      journalDateRange: following<DateRange | null>(
        "History",
        readJournalDateRange,
      ),
      workoutsPerDay: following("History", readWorkoutsPerDay),
      newRecordCount: following("History", readNewRecordCount),
      consistency: following("History", readConsistency),
      volumeTrend: following("History", readVolumeTrend),
      exerciseTrend: following("History", readExerciseTrend),
      exerciseActivity: following("History", readExerciseActivity),
      exerciseDateRange: following("History", readExerciseDateRange),
      exerciseOverview: following("History", readExerciseOverview),
      exerciseRecords: following("Records", readExerciseRecords),
      headlineRecords: following<DatedRecord[]>("Records", (sql) =>
        readHeadlineRecords(sql),
      ),
    };
  },
});

/** Fills the cache of `useWorkoutReportQuery`. A failed read becomes that query's error state. */
export function loadWorkoutReport(workoutId: string): AppThunk {
  return async (dispatch) => {
    await dispatch(
      progressReads.endpoints.workoutReport.initiate(workoutId, {
        subscribe: false,
      }),
    );
  };
}

/** Subscribes for the store's lifetime, and resolves after the first read. */
export function subscribeToLatestWorkouts(): AppThunk {
  const { journalDateRange, latestWorkout } = progressReads.endpoints;
  return async (dispatch) => {
    await Promise.all([
      dispatch(journalDateRange.initiate()),
      dispatch(latestWorkout.initiate()),
    ]);
  };
}

/** Resolves once the queries that lay out Home are not fetching. */
export function waitForLatestWorkouts(): AppThunk {
  return async (dispatch) => {
    await dispatch(
      progressReads.util.getRunningQueryThunk("latestWorkout", undefined),
    );
    await dispatch(waitForRecentTraining());
  };
}

export const {
  useJournalInfiniteQuery,
  useJournalTextsQuery,
  useLatestWorkoutQuery,
  useJournalDateRangeQuery,
  useWorkoutsPerDayQuery,
  useWorkoutReportQuery,
  useNewRecordCountQuery,
  useConsistencyQuery,
  useVolumeTrendQuery,
  useExerciseTrendQuery,
  useExerciseActivityQuery,
  useExerciseDateRangeQuery,
  useExerciseOverviewQuery,
  useExerciseRecordsQuery,
  useHeadlineRecordsQuery,
} = progressReads;
