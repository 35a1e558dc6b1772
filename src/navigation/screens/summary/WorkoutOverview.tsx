import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { muscleIntensity } from "../../../catalog/muscles";
import { Card, Text } from "../../../components";
import { MuscleFigure } from "../../../components/exercise";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import type { WorkoutWithSets } from "../../../db/storedTotals";
import { WorkoutStats } from "./WorkoutStats";

const FIGURE_WIDTH = 176;

// Memoized because the Summary re-renders on every keystroke in its note.
const MusclesWorked = memo(function MusclesWorked({
  sets,
}: Pick<WorkoutWithSets, "sets">): ReactElement {
  const { t } = useTranslation();
  const getExercise = useAppSelector(selectExerciseOf);
  const exercises = sets.map((set) => getExercise(set.exerciseId));
  const primaryMuscles = new Set(
    exercises.flatMap((exercise) => exercise.primaryMuscles),
  );
  return (
    <View style={styles.muscles}>
      <MuscleFigure
        intensity={muscleIntensity(exercises)}
        width={FIGURE_WIDTH}
      />
      <Text
        aria-hidden
        variant="caption"
        tone="muted"
        align="center"
        numberOfLines={2}
      >
        {[...primaryMuscles].map((muscle) => t(`muscle.${muscle}`)).join(", ")}
      </Text>
    </View>
  );
});

/** A workout's totals beside the muscles that it worked. */
export function WorkoutOverview({
  workout,
  sets,
}: WorkoutWithSets): ReactElement {
  return (
    <Card testID="workout-totals" style={styles.card}>
      <WorkoutStats workout={workout} />
      <MusclesWorked sets={sets} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
  },
  muscles: { width: FIGURE_WIDTH },
});
