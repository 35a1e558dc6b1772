import {
  miniSerializeError,
  type SerializedError,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
import type { Database } from "../db/database";
import type { Sql } from "../db/sql";
import type { Services } from "../services/types";

/**
 * "History" tags data derived from completed workouts. "Records" also covers the
 * workout in progress. Queries refetch in this order, so after Save the
 * queries of Home run before those of the closing Summary. "Notes" tags
 * the queries that hold a workout's note.
 */
const TAGS = ["History", "Records", "Health", "Notes"] as const;

/** Cached database reads. Each area adds its own with `injectEndpoints`. */
export const reads = createApi({
  reducerPath: "reads",
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: TAGS,
  endpoints: () => ({}),
});

/** Dispatched after a completed workout is added, edited or deleted. */
export function historyChanged(): ReturnType<typeof reads.util.invalidateTags> {
  return reads.util.invalidateTags([...TAGS]);
}

export function isHistoryChange(action: UnknownAction): boolean {
  return (
    reads.util.invalidateTags.match(action) &&
    action.payload.includes("History")
  );
}

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: { extra: unknown },
) => Promise<{ data: Result } | { error: SerializedError }>;

/** Makes an endpoint's `queryFn` from a function in `db/`. */
export function reading<Argument, Result>(
  read: (sql: Sql, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra }) => {
    const { db, services } = extra as { db: Database; services: Services };
    try {
      return { data: await db.read((sql) => read(sql, argument)) };
    } catch (error) {
      services.logger.logError("read", error);
      return { error: miniSerializeError(error) };
    }
  };
}
