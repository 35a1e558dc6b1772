import type { Instant, LiveWorkout } from "../training/types";
import { endOf } from "../training/workoutLife";
import { changeWorkoutSets } from "./changeSets";
import { creditChallenge } from "./enrollments";
import { deletePlanPosition } from "./plans";
import type { Sql } from "./sql";
import { releasePlannedWeights } from "./templates";
import { updateWorkout } from "./workouts";

export interface Completion {
  now: Instant;
  healthSync: boolean;
  keepDayOpen: boolean;
}

/** Its sets are deleted, so that nothing can count them afterwards. */
export async function markDiscarded(
  sql: Sql,
  workoutId: string,
  now: Instant,
): Promise<void> {
  await deletePlanPosition(sql, workoutId);
  await updateWorkout(sql, workoutId, { state: "discarded", note: "" });
  await changeWorkoutSets(sql, { workoutId, remove: "all" }, now);
}

export async function markCompleted(
  sql: Sql,
  { workout, plan, sets }: LiveWorkout,
  { now, healthSync, keepDayOpen }: Completion,
): Promise<void> {
  await deletePlanPosition(sql, workout.id);
  await updateWorkout(sql, workout.id, {
    state: "completed",
    endedAt: endOf(workout, sets),
    healthSyncState: healthSync ? "pending" : "off",
  });
  const completed = await changeWorkoutSets(
    sql,
    { workoutId: workout.id },
    now,
    "completion",
  );
  await creditChallenge(sql, completed, keepDayOpen);
  // A repeat has the template's id but not its weights, so those still apply next time.
  const isRepeat = plan.items.some(({ advice }) => advice === "repeat");
  if (workout.templateId !== null && !isRepeat) {
    await releasePlannedWeights(
      sql,
      workout.templateId,
      sets.map((set) => set.exerciseId),
    );
  }
}
