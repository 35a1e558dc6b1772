import { isAnyOf } from "@reduxjs/toolkit";
import { reads } from "../reads";
import type { Listen } from "../types";
import { setCorrected, setLogged, setUndone } from "./slice";

/** A live set changes records only, so the other reads need not run again on each tap. */
export function refreshRecordReads(listen: Listen): void {
  listen({
    matcher: isAnyOf(setLogged, setCorrected, setUndone),
    effect: (_action, { dispatch }) => {
      dispatch(reads.util.invalidateTags(["Records"]));
    },
  });
}
