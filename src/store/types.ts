import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { Database } from "../db/database";
import type { Services } from "../services/types";
import type { Queue } from "../utils/queue";
import type { rootReducer } from "./rootReducer";

/** What thunks, queries and listeners are handed. */
export interface StoreContext {
  db: Database;
  services: Services;
  /** Orders the live workout's steps, so that each sees the one before it. */
  runExclusive: Queue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

/** Its promise rejects when the write fails, and then nothing has changed. */
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  StoreContext,
  UnknownAction
>;

export type Listen = TypedStartListening<RootState, AppDispatch, StoreContext>;
