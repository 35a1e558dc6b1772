import {
  PAGE_SIZE,
  readConsistency,
  readJournalPage,
  readJournalSpan,
  readWorkoutsPerDay,
  type JournalCursor,
  type JournalEntry,
} from "../../db/journal";
import {
  readExerciseRecords,
  readHeadlineRecords,
  readNewRecordCount,
  readWorkoutReport,
  type DatedRecord,
  type WorkoutReport,
} from "../../db/reports";
import type { Sql } from "../../db/sql";
import {
  readExerciseActivity,
  readExerciseOverview,
  readExerciseSpan,
  readExerciseTrend,
  readVolumeTrend,
} from "../../db/trends";
import type { DaySpan } from "../../training/trends";
import { reading, reads } from "../reads";
import type { AppThunk } from "../types";

function cursorAfter(page: JournalEntry[]): JournalCursor | undefined {
  const last = page[PAGE_SIZE - 1];
  return (
    last && { localDay: last.localDay, startedAt: last.startedAt, id: last.id }
  );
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
        Partial<DaySpan>,
        JournalCursor | null
      >({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: cursorAfter,
        },
        queryFn: reading((sql, { queryArg, pageParam }) =>
          readJournalPage(sql, queryArg, pageParam),
        ),
        providesTags: ["History"],
        keepUnusedDataFor: 0,
      }),
      workoutReport: build.query<WorkoutReport | null, string>({
        queryFn: reading(readWorkoutReport),
        providesTags: ["Records", "Health"],
      }),
      journalSpan: following<DaySpan | null>("History", readJournalSpan),
      workoutsPerDay: following("History", readWorkoutsPerDay),
      newRecordCount: following("History", readNewRecordCount),
      consistency: following("History", readConsistency),
      volumeTrend: following("History", readVolumeTrend),
      exerciseTrend: following("History", readExerciseTrend),
      exerciseActivity: following("History", readExerciseActivity),
      exerciseSpan: following("History", readExerciseSpan),
      exerciseOverview: following("History", readExerciseOverview),
      exerciseRecords: following("Records", readExerciseRecords),
      headlineRecords: following<DatedRecord[]>("Records", (sql) =>
        readHeadlineRecords(sql),
      ),
    };
  },
});

/** Fills the cache of `useWorkoutReportQuery`. A failed read becomes that query's error state. */
export function loadWorkoutReport(
  workoutId: string,
  { forceRefetch = false }: { forceRefetch?: boolean } = {},
): AppThunk {
  return async (dispatch) => {
    await dispatch(
      progressReads.endpoints.workoutReport.initiate(workoutId, {
        subscribe: false,
        forceRefetch,
      }),
    );
  };
}

/** Subscribes for the store's lifetime, and resolves after the first read. */
export function subscribeToLatestWorkouts(): AppThunk {
  const { journalSpan, journal } = progressReads.endpoints;
  return async (dispatch) => {
    await Promise.all([
      dispatch(journalSpan.initiate()),
      dispatch(journal.initiate({})),
    ]);
  };
}

/** Resolves once the query for the latest workouts is not fetching. */
export function waitForLatestWorkouts(): AppThunk {
  return async (dispatch) => {
    await dispatch(progressReads.util.getRunningQueryThunk("journal", {}));
  };
}

export const {
  useJournalInfiniteQuery,
  useJournalSpanQuery,
  useWorkoutsPerDayQuery,
  useWorkoutReportQuery,
  useNewRecordCountQuery,
  useConsistencyQuery,
  useVolumeTrendQuery,
  useExerciseTrendQuery,
  useExerciseActivityQuery,
  useExerciseSpanQuery,
  useExerciseOverviewQuery,
  useExerciseRecordsQuery,
  useHeadlineRecordsQuery,
} = progressReads;
