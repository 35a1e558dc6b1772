import { getWorkoutName, type NamedWorkout } from "../i18n/workoutName";
import { useFormat } from "./useFormat";

/** Names a workout in the app's language. */
export function useWorkoutName(): (workout: NamedWorkout) => string {
  const { language } = useFormat();
  return (workout) => getWorkoutName(workout, language);
}
