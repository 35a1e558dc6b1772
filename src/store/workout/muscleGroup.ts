import type { MuscleGroup } from "../../catalog/types";
import { getCommonGroup } from "../../training/history/pastWorkouts";
import { wasStartedEmpty } from "../../training/workout/plan";
import type { Workout } from "../../training/types";
import { selectExerciseGetter } from "../profile/selectors";
import type { RootState } from "../types";

/** A workout that was started empty takes the common group of `entries`, its sets or plan items. */
export function selectMuscleGroup(
  state: RootState,
  workout: Workout,
  entries: readonly { exerciseId: string }[],
): MuscleGroup {
  if (!wasStartedEmpty(workout)) return workout.muscleGroup;
  const getExercise = selectExerciseGetter(state);
  return getCommonGroup(
    entries.map(({ exerciseId }) => getExercise(exerciseId).muscleGroup),
  );
}
