import { useCallback } from "react";
import { useAppDispatch } from "../store/hooks";
import type { AppThunk } from "../store/types";
import { useAttempt } from "./useAttempt";

/** Dispatches a write. If it fails, the user is told and the result is false. */
export function useWrite(): (write: AppThunk<unknown>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  return useCallback((write) => attempt(dispatch(write)), [attempt, dispatch]);
}
