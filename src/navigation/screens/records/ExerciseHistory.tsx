import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { useExerciseRecordsQuery } from "../../../store/history/reads";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { ExerciseTitle } from "../library/ExerciseTitle";
import { ExerciseProgress } from "../progress/ExerciseProgress";
import { ExerciseRecords } from "./ExerciseRecords";

/** A screen, not a sheet: on iOS the system share sheet would open underneath a nested sheet. */
export function ExerciseHistory({
  route,
}: StaticScreenProps<{ exerciseId: string }>): ReactElement {
  const exercise = useAppSelector(selectExerciseGetter)(
    route.params.exerciseId,
  );
  const hasLoadedRecords = !useExerciseRecordsQuery(exercise.id).isLoading;
  return (
    <Screen testID="exercise-history">
      <ExerciseTitle exercise={exercise} />
      <ExerciseRecords exerciseId={exercise.id} />
      {hasLoadedRecords && <ExerciseProgress exerciseId={exercise.id} />}
    </Screen>
  );
}
