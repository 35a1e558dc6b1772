import type { MuscleGroup } from "../../catalog/types";
import type { Instant, ActiveWorkout, Workout } from "../../training/types";
import { getEndTime } from "../../training/workout/lifecycle";
import { changeWorkoutSets } from "../history/changeSets";
import { completeProgramDay } from "../programs/enrollments";
import { deleteDrafts } from "./drafts";
import { clearProvisionalMarks } from "./provisionalSets";
import { deleteRestState } from "./rests";
import type { Sql } from "../sql";
import { updateWorkout } from "../history/workouts";

export interface Completion {
  now: Instant;
  muscleGroup: MuscleGroup;
  healthSync: boolean;
  keepDayOpen: boolean;
}

async function deleteActiveState(sql: Sql, workoutId: string): Promise<void> {
  await deleteRestState(sql, workoutId);
  await deleteDrafts(sql);
  await clearProvisionalMarks(sql);
}

/** Its sets are deleted, so that nothing can count them afterwards. */
export async function markDiscarded(
  sql: Sql,
  workoutId: string,
  now: Instant,
): Promise<void> {
  await deleteActiveState(sql, workoutId);
  await updateWorkout(sql, workoutId, { state: "discarded", note: "" });
  await changeWorkoutSets(sql, { workoutId, remove: "all" }, now);
}

export async function markCompleted(
  sql: Sql,
  { workout, sets }: ActiveWorkout,
  { now, muscleGroup, healthSync, keepDayOpen }: Completion,
): Promise<void> {
  await deleteActiveState(sql, workout.id);
  const patch: Partial<Workout> = {
    state: "completed",
    muscleGroup,
    endedAt: getEndTime(workout, sets),
    healthSyncState: healthSync ? "pending" : "off",
  };
  await updateWorkout(sql, workout.id, patch);
  await changeWorkoutSets(
    sql,
    {
      workoutId: workout.id,
      stored: { workout: { ...workout, ...patch }, sets },
    },
    now,
    "completion",
  );
  if (!keepDayOpen) await completeProgramDay(sql, workout);
}
