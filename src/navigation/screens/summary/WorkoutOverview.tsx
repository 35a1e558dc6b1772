import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getMuscleIntensity } from "../../../catalog/muscles";
import { Card, Text } from "../../../components";
import { MuscleFigure } from "../../../components/exercise";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import type { WorkoutWithSets } from "../../../db/history/storedTotals";
import { LIMITED_FONT_SCALE } from "../../../theme";
import { WorkoutStats } from "./WorkoutStats";

const FIGURE_WIDTH = 160;
/** With more muscles, the caption lists muscle groups instead. */
const MAX_MUSCLE_LABELS = 4;

// Memoized because the Summary re-renders on every keystroke in its note.
const MusclesWorked = memo(function MusclesWorked({
  sets,
}: Pick<WorkoutWithSets, "sets">): ReactElement {
  const { t } = useTranslation();
  const getExercise = useAppSelector(selectExerciseGetter);
  const exercises = sets.map((set) => getExercise(set.exerciseId));
  const primaryMuscles = new Set(
    exercises.flatMap((exercise) => exercise.primaryMuscles),
  );
  const muscleGroups = new Set(
    exercises.map((exercise) => exercise.muscleGroup),
  );
  const labels =
    primaryMuscles.size > MAX_MUSCLE_LABELS
      ? [...muscleGroups].map((group) => t(`muscleGroup.${group}`))
      : [...primaryMuscles].map((muscle) => t(`muscle.${muscle}`));
  return (
    <View style={styles.muscles}>
      <MuscleFigure
        intensity={getMuscleIntensity(exercises)}
        width={FIGURE_WIDTH}
      />
      <Text
        aria-hidden
        variant="caption"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {labels.join(", ")}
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
