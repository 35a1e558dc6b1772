import { useTranslation } from "react-i18next";
import { workoutName } from "../catalog/workouts";
import type { Workout } from "../training/types";
import { useFormat } from "./useFormat";

type Named = Pick<
  Workout,
  "name" | "templateId" | "challengeDay" | "muscleGroup"
>;

/** Names a workout in the app's language. One with no name goes by its muscle group. */
export function useWorkoutName(): (workout: Named) => string {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (workout) =>
    workoutName(workout, language) ?? t(`muscleGroup.${workout.muscleGroup}`);
}
