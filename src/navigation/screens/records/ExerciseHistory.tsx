import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Deferred, Screen } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { useExerciseRecordsQuery } from "../../../store/progress/reads";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { ExerciseTitle } from "../library/ExerciseTitle";
import { ExerciseProgress } from "../progress/ExerciseProgress";
import { ExerciseRecords } from "./ExerciseRecords";

/** A screen, not a sheet: on iOS the system share sheet would open underneath a nested sheet. */
export function ExerciseHistory({
  route,
}: StaticScreenProps<{ exerciseId: string }>): ReactElement {
  const exercise = useAppSelector(selectExerciseOf)(route.params.exerciseId);
  const hasLoadedRecords = !useExerciseRecordsQuery(exercise.id).isLoading;
  return (
    <Screen testID="exercise-history">
      <ExerciseTitle exercise={exercise} />
      <ExerciseRecords exerciseId={exercise.id} />
      {hasLoadedRecords && (
        <Deferred>
          <ExerciseProgress exerciseId={exercise.id} />
        </Deferred>
      )}
    </Screen>
  );
}
