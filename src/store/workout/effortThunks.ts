import { changeWorkoutSets } from "../../db/history/changeSets";
import { EFFORT_RPE, type Effort } from "../../training/progression/effort";
import { writeConfirmation } from "../followAlong/confirmation";
import type { AppThunk } from "../types";
import { planChanged } from "./slice";
import { runTransaction } from "./transaction";

/** A rating also confirms the sets that were paced. */
export function rateSet(setId: string, effort: Effort): AppThunk {
  return runTransaction(async (transaction) => {
    const { sql, activeWorkout, now } = transaction;
    const set = activeWorkout.sets.find(({ id }) => id === setId);
    if (!set) return [];
    const rpe = EFFORT_RPE[effort];
    const stored = await changeWorkoutSets(
      sql,
      { workoutId: set.workoutId, put: [{ ...set, rpe }] },
      now,
    );
    return [
      planChanged({ activeWorkout: { ...activeWorkout, ...stored } }),
      ...(await writeConfirmation(transaction)),
    ];
  });
}
