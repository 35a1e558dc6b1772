import type { MuscleGroup } from "../catalog/types";
import type { Instant, LiveWorkout, Workout } from "../training/types";
import { endOf } from "../training/workoutLife";
import { changeWorkoutSets } from "./changeSets";
import { creditChallenge } from "./enrollments";
import { deletePlanPosition } from "./plans";
import type { Sql } from "./sql";
import { updateWorkout } from "./workouts";

export interface Completion {
  now: Instant;
  muscleGroup: MuscleGroup;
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
  { workout, sets }: LiveWorkout,
  { now, muscleGroup, healthSync, keepDayOpen }: Completion,
): Promise<void> {
  await deletePlanPosition(sql, workout.id);
  const patch: Partial<Workout> = {
    state: "completed",
    muscleGroup,
    endedAt: endOf(workout, sets),
    healthSyncState: healthSync ? "pending" : "off",
  };
  await updateWorkout(sql, workout.id, patch);
  const completed = await changeWorkoutSets(
    sql,
    {
      workoutId: workout.id,
      stored: { workout: { ...workout, ...patch }, sets },
    },
    now,
    "completion",
  );
  await creditChallenge(sql, completed, keepDayOpen);
}
