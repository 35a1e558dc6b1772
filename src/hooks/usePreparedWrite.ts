import { useEffect } from "react";
import { useAppDispatch } from "../store/hooks";
import type { AppThunk } from "../store/types";

/** Leaves the JavaScript thread to the caller's own render. */
const PREPARE_DELAY_MS = 150;

/** Dispatches `prepare`, which compiles the SQL of a write that the next tap is likely to make. */
export function usePreparedWrite(prepare: AppThunk | null): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!prepare) return;
    // The write itself reports a database error.
    const timer = setTimeout(
      () => void dispatch(prepare).catch(() => undefined),
      PREPARE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, prepare]);
}
