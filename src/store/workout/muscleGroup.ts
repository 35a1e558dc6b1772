import type { MuscleGroup } from "../../catalog/types";
import { commonGroup } from "../../training/pastWorkouts";
import { wasStartedEmpty } from "../../training/plan";
import type { Workout } from "../../training/types";
import { selectExerciseOf } from "../setup/selectors";
import type { RootState } from "../types";

/** A workout that was started empty takes the common group of `entries`, its sets or plan items. */
export function selectMuscleGroup(
  state: RootState,
  workout: Workout,
  entries: readonly { exerciseId: string }[],
): MuscleGroup {
  if (!wasStartedEmpty(workout)) return workout.muscleGroup;
  const exerciseOf = selectExerciseOf(state);
  return commonGroup(
    entries.map(({ exerciseId }) => exerciseOf(exerciseId).muscleGroup),
  );
}
